import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Fill } from './Fill';
import { FittedFigure } from './FittedFigure';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { getCardSurface } from './surfaces';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  value: string;
  icon?: IconName;
  tone?: Tone;
  layout?: 'stacked' | 'inline';
  footer?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
  accessibilityHint?: string;
  testID?: string;
};

export function StatTile({
  label,
  value,
  icon,
  tone,
  layout = 'stacked',
  footer,
  isSelected,
  onPress,
  accessibilityHint,
  testID,
}: Props) {
  const theme = useTheme();
  const Container = onPress ? Touchable : View;
  const labelText = (
    <AppText variant="caption" color="secondary" style={styles.label}>
      {label}
    </AppText>
  );
  const valueText = <FittedFigure text={value} />;

  return (
    <Container
      accessible
      testID={testID}
      accessibilityHint={accessibilityHint}
      {...(onPress && { onPress, isSelected })}
      style={[
        getCardSurface(theme),
        styles.tile,
        isSelected && {
          borderColor: theme.colors.selection,
          boxShadow: `0 0 0 1px ${theme.colors.selection}`,
        },
      ]}
    >
      {layout === 'inline' ? (
        <Row gap="md">
          {icon && <IconTile icon={icon} tone={tone} />}
          <Fill>
            {valueText}
            {labelText}
          </Fill>
        </Row>
      ) : (
        <>
          <Row style={icon && styles.iconRow}>
            {icon && <IconTile icon={icon} tone={tone} size={30} />}
            {labelText}
          </Row>
          {valueText}
        </>
      )}
      {footer}
    </Container>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: spacing.md },
  label: { flexShrink: 1 },
  iconRow: { marginBottom: spacing.sm },
});

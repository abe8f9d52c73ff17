import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Fill } from './Fill';
import { Icon } from './Icon';
import { Row } from './Row';
import { SplitRow } from './SplitRow';
import type { TextColor } from './textColor';
import { Touchable } from './Touchable';

export type ListRowProps = {
  title: string;
  titleColor?: TextColor;
  titleLines?: number;
  subtitle?: string;
  /** Under the subtitle. */
  footer?: ReactNode;
  leading?: ReactNode;
  /** Figures or a badge. Like `value`, they move below the title at large text sizes. */
  trailing?: ReactNode;
  value?: string;
  /** A switch or an icon button, which always stays on the right. */
  control?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  disabled?: boolean;
};

export function ListRow({
  title,
  titleColor,
  titleLines = 2,
  subtitle,
  footer,
  leading,
  trailing,
  value,
  control,
  onPress,
  hasChevron = onPress !== undefined,
  disabled,
}: ListRowProps) {
  const Container = onPress ? Touchable : View;
  const figures = (value !== undefined || trailing) && (
    <Row gap="md" style={styles.figures}>
      {value !== undefined && (
        <AppText variant="label" weight="semibold" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </Row>
  );
  return (
    <Container {...(onPress && { onPress: () => onPress(), disabled })} style={styles.row}>
      {leading}
      <Fill>
        <SplitRow trailing={figures}>
          <AppText weight="semibold" color={titleColor} numberOfLines={titleLines}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondary">
              {subtitle}
            </AppText>
          ) : null}
          {footer}
        </SplitRow>
      </Fill>
      {control}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
  figures: { maxWidth: '100%' },
  value: { flexShrink: 1 },
});

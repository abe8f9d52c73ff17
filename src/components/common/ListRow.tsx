import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Fill } from './Fill';
import { Icon } from './Icon';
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
  trailing?: ReactNode;
  value?: string;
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
  onPress,
  hasChevron = onPress !== undefined,
  disabled,
}: ListRowProps) {
  const Container = onPress ? Touchable : View;
  return (
    <Container {...(onPress && { onPress: () => onPress(), disabled })} style={styles.row}>
      {leading}
      <Fill>
        <SplitRow
          trailing={
            value !== undefined && (
              <AppText variant="label" weight="semibold" align="right">
                {value}
              </AppText>
            )
          }
        >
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
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
});

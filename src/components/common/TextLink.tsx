import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { TextColor } from './textColor';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  hasChevron?: boolean;
  color?: TextColor;
  disabled?: boolean;
  accessibilityLabel?: string;
};

export function TextLink({
  label,
  onPress,
  hasChevron = false,
  color = 'accent',
  disabled,
  accessibilityLabel,
}: Props) {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.link}
    >
      <AppText variant="label" weight="semibold" color={color} style={styles.label}>
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-forward" size={14} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep a full touch target from displacing the label.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
    marginVertical: -spacing.md,
    marginHorizontal: -spacing.sm,
  },
  label: { flexShrink: 1 },
});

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
  // The negative margin keeps a full touch target from making the enclosing row taller.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
  },
  label: { flexShrink: 1 },
});

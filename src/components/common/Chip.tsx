import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: Tone;
  disabled?: boolean;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  tone,
  disabled,
  accessibilityLabel,
}: Props) {
  const { colors } = useTheme();
  const fill = isSelected ? colors.selection : tone && colors.tones[tone].tint;
  const color = isSelected ? 'onSelection' : (tone ?? 'brand');
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      isSelected={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: fill ?? colors.card, borderColor: fill ?? colors.border },
        ]}
      >
        {icon && <Icon name={icon} size={14} color={color} />}
        <AppText
          variant="caption"
          weight={fill ? 'semibold' : 'medium'}
          color={color}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={13} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    marginVertical: -spacing.xs,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});

import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { resolveTextColor } from './textColor';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'brand',
  ghost: 'brand',
  dangerGhost: 'negative',
  danger: 'onAccent',
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel,
}: Props) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], styles[size]]}
    >
      {isLoading ? (
        <ActivityIndicator color={resolveTextColor(color, colors)} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText
        variant={size === 'small' ? 'label' : 'subheading'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
      borderRadius: radius.control,
    },
    regular: { minHeight: 52, paddingHorizontal: spacing.xl },
    small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
    primary: { backgroundColor: colors.accentText },
    secondary: { borderWidth: 1, borderColor: colors.selection },
    ghost: {},
    dangerGhost: {},
    danger: { backgroundColor: colors.tones.negative.text },
    label: { flexShrink: 1 },
  });

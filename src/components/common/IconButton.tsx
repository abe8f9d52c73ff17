import { StyleSheet, View } from 'react-native';

import { brandColors, type Tone } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radius } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'tinted' | 'header';
  tone?: Tone;
  hasDot?: boolean;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'brand',
  hasDot = false,
  disabled,
}: Props) {
  const { colors } = useTheme();
  const backgrounds = {
    plain: colors.transparent,
    tinted: colors.tones[tone].tint,
    header: colors.headerControl,
  };
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: backgrounds[variant] }]}
    >
      <Icon name={icon} size={21} color={variant === 'header' ? 'onHeader' : tone} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: brandColors.logo,
  },
});

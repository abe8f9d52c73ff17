import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { Tone } from '@/constants/colors';
import { radius } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

const LARGE_SIZE = 48;

type Props = { name: string; tone?: Tone; size?: number };

/** The first letters of up to two words of `name`. */
export function Avatar({ name, tone = 'brand', size = 40 }: Props) {
  const { colors } = useTheme();
  const initials = name
    .split(/[\s&+-]+/, 2)
    .map((word) => Array.from(word)[0] ?? '')
    .join('');
  const backgroundColor = colors.tones[tone].tint;

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant={size >= LARGE_SIZE ? 'heading' : 'body'}
        weight="semibold"
        color={tone}
        maxFontSizeMultiplier={1.2}
      >
        {initials.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

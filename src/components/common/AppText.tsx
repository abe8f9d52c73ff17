import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  fontFamilies,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
} from '@/constants/fonts';
import { useTheme } from '@/hooks/useTheme';

import { resolveTextColor, type TextColor } from './textColor';

type Props = TextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
};

export function AppText({
  variant = 'body',
  weight,
  color = 'primary',
  align,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        weight && { fontFamily: fontFamilies[weight] },
        { color: resolveTextColor(color, colors), textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ text: { includeFontPadding: false } });

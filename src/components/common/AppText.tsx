import { PixelRatio, StyleSheet, Text, type TextProps } from 'react-native';

import {
  fontFamilies,
  type FontWeight,
  MAX_FONT_SCALE,
  MAX_FONT_SCALES_BY_VARIANT,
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
  /** The level of a text whose role is `heading`. */
  headingLevel?: number;
};

export function AppText({
  variant = 'body',
  weight,
  color = 'primary',
  align,
  headingLevel = 2,
  style,
  numberOfLines,
  maxFontSizeMultiplier = MAX_FONT_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  // Larger text gets more lines, so that it is truncated no earlier.
  const lineFactor = Math.round(Math.min(PixelRatio.getFontScale(), maxFontSizeMultiplier));
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      numberOfLines={numberOfLines && numberOfLines * lineFactor}
      {...(textProps.role === 'heading' && { 'aria-level': headingLevel })}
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

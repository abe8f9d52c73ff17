import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';

export const fontAssets = {
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  Poppins_700Bold,
};

export const fontFamilies = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} satisfies Record<string, keyof typeof fontAssets>;

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  hero: { fontSize: 34, lineHeight: 44, fontFamily: fontFamilies.bold },
  title: { fontSize: 24, lineHeight: 32, fontFamily: fontFamilies.bold },
  heading: { fontSize: 18, lineHeight: 26, fontFamily: fontFamilies.semibold },
  subheading: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.semibold },
  body: { fontSize: 14, lineHeight: 21, fontFamily: fontFamilies.regular },
  label: { fontSize: 13, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 18, fontFamily: fontFamilies.regular },
  micro: { fontSize: 11, lineHeight: 16, fontFamily: fontFamilies.regular },
};

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
/** Limit for text in fixed-height chrome: headers, segments, labels inside a chart. */
export const MAX_CHROME_FONT_SCALE = 1.3;
/** Large figures grow less, so that an amount such as $1,234,567.89 stays on one line. */
export const MAX_FONT_SCALES_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  title: 1.6,
};
/** From this system text size, rows of text become columns. */
export const LARGE_FONT_SCALE = 1.5;

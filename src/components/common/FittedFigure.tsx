import { sum } from 'd3-array';
import { useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, typography } from '@/constants/fonts';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';

import { AppText } from './AppText';

/** Approximate advances of bold Poppins, as shares of the font size. */
const NARROW_ADVANCE = 0.34;
const NORMAL_ADVANCE = 0.67;
const NARROW_CHARACTER = /[\s.,1]/;

/** A figure at the heading size, smaller only as far as it needs to stay on one line. */
export function FittedFigure({ text }: { text: string }) {
  const { fontScale } = useWindowDimensions();
  const [width, handleLayout] = useLayoutWidth(Infinity);
  const advance = sum(text, (character) =>
    NARROW_CHARACTER.test(character) ? NARROW_ADVANCE : NORMAL_ADVANCE,
  );
  // `adjustsFontSizeToFit` would do this on phones only.
  const fittingSize = Math.floor(width / (advance * Math.min(fontScale, MAX_FONT_SCALE)));
  const fontSize = Math.max(
    typography.label.fontSize,
    Math.min(fittingSize, typography.heading.fontSize),
  );
  return (
    <View onLayout={handleLayout}>
      <AppText variant="heading" weight="bold" style={{ fontSize }}>
        {text}
      </AppText>
    </View>
  );
}

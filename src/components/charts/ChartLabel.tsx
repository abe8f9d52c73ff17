import { Text as SvgText } from 'react-native-svg';

import type { Tone } from '@/constants/colors';
import { fontFamilies, typography } from '@/constants/fonts';
import { useTheme } from '@/hooks/useTheme';

import { CHARACTER_WIDTH } from './chartLayout';

type Props = {
  x: number;
  y: number;
  text: string;
  /** The label moves horizontally to stay between these coordinates. */
  bounds: { left: number; right: number };
  fontScale: number;
  anchor?: 'start' | 'middle';
  tone?: Tone;
};

export function ChartLabel({ x, y, text, bounds, fontScale, anchor = 'middle', tone }: Props) {
  const { colors } = useTheme();
  const textWidth = text.length * CHARACTER_WIDTH * fontScale;
  const start = anchor === 'middle' ? x - textWidth / 2 : x;
  let position: { x: number; textAnchor: 'start' | 'middle' | 'end' } = { x, textAnchor: anchor };
  if (start < bounds.left) position = { x: bounds.left, textAnchor: 'start' };
  else if (start + textWidth > bounds.right) position = { x: bounds.right, textAnchor: 'end' };

  return (
    <SvgText
      {...position}
      y={y}
      fontSize={typography.micro.fontSize * fontScale}
      fontFamily={tone ? fontFamilies.semibold : fontFamilies.regular}
      fill={tone ? colors.tones[tone].text : colors.textSecondary}
    >
      {text}
    </SvgText>
  );
}

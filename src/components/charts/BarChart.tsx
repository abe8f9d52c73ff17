import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Rect } from 'react-native-svg';

import type { Tone } from '@/constants/colors';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { useTheme } from '@/hooks/useTheme';

import { ChartAxes } from './ChartAxes';
import { ChartFrame } from './ChartFrame';
import { computeChartLayout, selectTickIndexes } from './chartLayout';

const MAX_BAR_WIDTH = 36;

type Props = {
  /** A null `value` is unknown, and is drawn as a faint full-height column. */
  bars: readonly { key: string; label: string; value: number | null; tone?: Tone }[];
  formatY: (y: number) => string;
  formatReadout: (index: number) => string;
  summary: string;
  height?: number;
  hasIntegerValues?: boolean;
  /** Called when a tap or a drag ends on a bar. */
  onSelect?: (index: number) => void;
};

export function BarChart({
  bars,
  formatY,
  formatReadout,
  summary,
  height = 180,
  hasIntegerValues = true,
  onSelect,
}: Props) {
  const { tones, track } = useTheme().colors;
  const { fontScale } = useWindowDimensions();
  const [width, handleLayout] = useLayoutWidth(320);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const activeIndex = selectedIndex !== null && selectedIndex < bars.length ? selectedIndex : null;

  const layout = computeChartLayout({
    width,
    height,
    fontScale,
    values: bars.flatMap(({ value }) => value ?? []),
    formatY,
    hasIntegerValues,
  });
  const plotWidth = layout.right - layout.left;
  const step = plotWidth / Math.max(1, bars.length);
  const barWidth = Math.min(MAX_BAR_WIDTH, step * 0.66);
  const getCenter = (index: number) => layout.left + step * (index + 0.5);
  const tickIndexes = selectTickIndexes(bars.length, layout, bars.at(-1)?.label.length ?? 0);

  return (
    <ChartFrame
      layout={layout}
      onLayout={handleLayout}
      summary={summary}
      positions={bars.map((_, index) => getCenter(index))}
      activeIndex={activeIndex}
      onActiveIndexChange={setSelectedIndex}
      onSelect={onSelect}
      readout={activeIndex === null ? undefined : formatReadout(activeIndex)}
    >
      <ChartAxes
        layout={layout}
        xLabels={tickIndexes.map((index) => ({
          position: getCenter(index),
          label: bars[index]?.label ?? '',
        }))}
      />
      {bars.map(({ key, value, tone }, index) => {
        const [top, bottom] =
          value === null
            ? [layout.top, layout.bottom]
            : [layout.yScale(Math.max(0, value)), layout.yScale(Math.min(0, value))];
        return (
          <Rect
            key={key}
            x={getCenter(index) - barWidth / 2}
            y={top}
            width={barWidth}
            height={bottom - top}
            rx={Math.min(4, barWidth / 3)}
            fill={
              value === null ? track : tones[tone ?? (value < 0 ? 'negative' : 'brand')].graphic
            }
            opacity={activeIndex === null || activeIndex === index ? 1 : 0.45}
          />
        );
      })}
    </ChartFrame>
  );
}

import { area } from 'd3-shape';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { MAX_CHROME_FONT_SCALE } from '@/constants/fonts';
import { useTheme } from '@/hooks/useTheme';

import { ChartLabel } from './ChartLabel';
import type { ChartLayout, Scale } from './chartLayout';
import type { BandPoint, ChartAnnotations } from './chartTypes';

type Props = ChartAnnotations & { layout: ChartLayout; xScale: Scale };

/** A label inside the plot grows less than the axes, or it would cover the series. */
function getLabelProps(layout: ChartLayout) {
  return { bounds: layout, fontScale: Math.min(layout.fontScale, MAX_CHROME_FONT_SCALE) };
}

/** Spans, bands and reference lines, drawn under the series. */
export function BackgroundAnnotations({
  spans = [],
  bands = [],
  referenceLines = [],
  layout,
  xScale,
}: Props) {
  const { tones } = useTheme().colors;
  const { left, right, top, bottom, yScale } = layout;
  const clampedXScale = xScale.copy().clamp(true);
  const createBandPath = area<BandPoint>(
    (point) => xScale(point.x),
    (point) => yScale(point.low),
    (point) => yScale(point.high),
  );

  return (
    <G>
      {spans.map(({ key, from, to, label, tone = 'negative' }) => {
        const [start, end] = [clampedXScale(from), clampedXScale(to)];
        return (
          <G key={key}>
            <Rect
              x={start}
              y={top}
              width={Math.max(2, end - start)}
              height={bottom - top}
              fill={tones[tone].graphic}
              opacity={0.14}
            />
            {label !== undefined && (
              <ChartLabel
                x={(start + end) / 2}
                y={top - 8}
                text={label}
                tone={tone}
                {...getLabelProps(layout)}
              />
            )}
          </G>
        );
      })}
      {bands.map(({ key, points, tone = 'brand' }) => (
        <Path
          key={key}
          d={createBandPath(points) ?? ''}
          fill={tones[tone].graphic}
          opacity={0.16}
        />
      ))}
      {referenceLines.map(({ key, y, label, tone = 'neutral' }) => (
        <G key={key}>
          <Line
            x1={left}
            x2={right}
            y1={yScale(y)}
            y2={yScale(y)}
            stroke={tones[tone].graphic}
            strokeWidth={1.5}
            strokeDasharray="6 4"
          />
          {label !== undefined && (
            <ChartLabel
              x={right}
              y={yScale(y) - 6}
              text={label}
              tone={tone}
              {...getLabelProps(layout)}
            />
          )}
        </G>
      ))}
    </G>
  );
}

export function Markers({ markers = [], layout, xScale }: Props) {
  const { colors } = useTheme();
  return (
    <G>
      {markers.map(({ key, x, y, label, tone = 'brand', isLabelOnly = false }) => (
        <G key={key}>
          {!isLabelOnly && (
            <Circle
              cx={xScale(x)}
              cy={layout.yScale(y)}
              r={4.5}
              fill={colors.card}
              stroke={colors.tones[tone].text}
              strokeWidth={2.5}
            />
          )}
          {label !== undefined && (
            <ChartLabel
              x={xScale(x) + 12}
              y={layout.yScale(y) + (isLabelOnly ? 4 : -8)}
              text={label}
              tone={tone}
              anchor="start"
              {...getLabelProps(layout)}
            />
          )}
        </G>
      ))}
    </G>
  );
}

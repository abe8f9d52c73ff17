import { G, Line } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { ChartLabel } from './ChartLabel';
import {
  type AxisLabel,
  type ChartLayout,
  getXLabelBounds,
  omitOverlappingLabels,
} from './chartLayout';

type Props = { layout: ChartLayout; xLabels: AxisLabel[] };

export function ChartAxes({ layout, xLabels }: Props) {
  const { colors } = useTheme();
  const { left, right, height, fontScale, yScale, yTicks } = layout;
  return (
    <G>
      {yTicks.map(({ value, label }) => (
        <G key={value}>
          <Line
            x1={left}
            x2={right}
            y1={yScale(value)}
            y2={yScale(value)}
            stroke={colors.border}
            strokeDasharray="4 4"
          />
          <ChartLabel
            x={0}
            y={yScale(value) + 4 * fontScale}
            fontScale={fontScale}
            text={label}
            anchor="start"
            bounds={{ left: 0, right }}
          />
        </G>
      ))}
      {omitOverlappingLabels(xLabels, layout).map(({ position, label }, index) => (
        <ChartLabel
          key={index}
          x={position}
          y={height - 4 * fontScale}
          fontScale={fontScale}
          text={label}
          bounds={getXLabelBounds(layout)}
        />
      ))}
    </G>
  );
}

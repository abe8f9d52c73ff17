import { G, Line } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { ChartLabel } from './ChartLabel';
import type { ChartLayout } from './chartLayout';

type Props = { layout: ChartLayout; xLabels: { position: number; label: string }[] };

export function ChartAxes({ layout, xLabels }: Props) {
  const { colors } = useTheme();
  const { left, right, width, height, yScale, yTicks } = layout;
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
            y={yScale(value) + 4}
            text={label}
            anchor="start"
            bounds={{ left: 0, right }}
          />
        </G>
      ))}
      {xLabels.map(({ position, label }, index) => (
        <ChartLabel
          key={index}
          x={position}
          y={height - 4}
          text={label}
          bounds={{ left: left - 8, right: width }}
        />
      ))}
    </G>
  );
}

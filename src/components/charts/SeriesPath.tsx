import { area, curveLinear, curveMonotoneX, curveStepAfter, line } from 'd3-shape';
import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import type { Scale } from './chartLayout';
import type { ChartPoint, ChartSeries } from './chartTypes';

// A monotone curve never overshoots the data, so it shows no value that did not occur.
const CURVES = { smooth: curveMonotoneX, linear: curveLinear, step: curveStepAfter };
const DENSE_POINT_COUNT = 90;

type Props = { series: ChartSeries; xScale: Scale; yScale: Scale };

export function SeriesPath({ series, xScale, yScale }: Props) {
  const { points, tone = 'brand', isDashed = false, hasFill = false, curve = 'smooth' } = series;
  const color = useTheme().colors.tones[tone].graphic;
  const gradientId = `fill${useId().replace(/\W/g, '')}`;

  const getX = (point: ChartPoint) => xScale(point.x);
  const getY = (point: ChartPoint) => yScale(point.y ?? 0);
  const isDefined = (point: ChartPoint | undefined) => point !== undefined && point.y !== null;
  const baseline = yScale.copy().clamp(true)(0);
  const isolatedPoints = points.filter(
    (point, index) =>
      isDefined(point) && !isDefined(points[index - 1]) && !isDefined(points[index + 1]),
  );

  return (
    <G>
      {hasFill && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.2} />
              <Stop offset="1" stopColor={color} stopOpacity={0.01} />
            </LinearGradient>
          </Defs>
          <Path
            d={area(getX, baseline, getY).defined(isDefined).curve(CURVES[curve])(points) ?? ''}
            fill={`url(#${gradientId})`}
          />
        </>
      )}
      <Path
        d={line(getX, getY).defined(isDefined).curve(CURVES[curve])(points) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={(isDashed ? 2 : 2.5) * (points.length > DENSE_POINT_COUNT ? 0.5 : 1)}
        strokeDasharray={isDashed ? '2 5' : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {isolatedPoints.map((point) => (
        <Circle key={point.x} cx={getX(point)} cy={getY(point)} r={3} fill={color} />
      ))}
    </G>
  );
}

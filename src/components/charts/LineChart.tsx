import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Line } from 'react-native-svg';

import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { useTheme } from '@/hooks/useTheme';

import { BackgroundAnnotations, Markers } from './AnnotationLayers';
import { ChartAxes } from './ChartAxes';
import { ChartFrame } from './ChartFrame';
import { computeChartLayout, READOUT_HEIGHT, selectTickIndexes } from './chartLayout';
import type { ChartAnnotations, ChartSeries } from './chartTypes';
import { SeriesPath } from './SeriesPath';

type Props = ChartAnnotations & {
  /** The first series is drawn on top, and the read-out snaps to its points. */
  series: readonly ChartSeries[];
  formatX: (x: number) => string;
  formatY: (y: number) => string;
  formatReadout: (x: number) => string;
  summary: string;
  height?: number;
  xTicks?: readonly number[];
  /** Where the read-out rests until the user moves it. */
  defaultReadoutX?: number;
  includesZero?: boolean;
  hasIntegerValues?: boolean;
};

function collectYValues({ series, bands = [], referenceLines = [] }: Props): number[] {
  return [
    ...series.flatMap(({ points }) => points.flatMap(({ y }) => y ?? [])),
    ...bands.flatMap(({ points }) => points.flatMap(({ low, high }) => [low, high])),
    ...referenceLines.map(({ y }) => y),
  ];
}

export function LineChart(props: Props) {
  const {
    series,
    formatX,
    formatY,
    formatReadout,
    summary,
    height = 180,
    defaultReadoutX,
    includesZero,
    hasIntegerValues,
    markers = [],
  } = props;
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [width, handleLayout] = useLayoutWidth(320);
  const [selectedX, setSelectedX] = useState<number>();

  const layout = computeChartLayout({
    width,
    height,
    fontScale,
    values: collectYValues(props),
    formatY,
    includesZero,
    hasIntegerValues,
  });
  const [minX = 0, maxX = 0] = extent(series.flatMap(({ points }) => points.map(({ x }) => x)));
  const xScale = scaleLinear([minX, maxX], [layout.left, layout.right]);
  const xTicks =
    props.xTicks ??
    selectTickIndexes(Math.floor(maxX - minX) + 1, layout, formatX(maxX).length).map(
      (index) => minX + index,
    );

  const points = series[0]?.points ?? [];
  const activePoint =
    points.find(({ x }) => x === selectedX) ?? points.find(({ x }) => x === defaultReadoutX);
  const activeMarkers =
    activePoint && activePoint.y !== null
      ? [{ key: 'readout', x: activePoint.x, y: activePoint.y, tone: series[0]?.tone }]
      : [];

  return (
    <ChartFrame
      layout={layout}
      onLayout={handleLayout}
      summary={summary}
      positions={points.map(({ x }) => xScale(x))}
      activeIndex={activePoint ? points.indexOf(activePoint) : null}
      onActiveIndexChange={(index) => setSelectedX(index === null ? undefined : points[index]?.x)}
      readout={activePoint && formatReadout(activePoint.x)}
    >
      <ChartAxes
        layout={layout}
        xLabels={
          series.some((item) => item.points.length > 0)
            ? xTicks.map((x) => ({ position: xScale(x), label: formatX(x) }))
            : []
        }
      />
      <BackgroundAnnotations {...props} layout={layout} xScale={xScale} />
      {activePoint && (
        <Line
          x1={xScale(activePoint.x)}
          x2={xScale(activePoint.x)}
          y1={READOUT_HEIGHT}
          y2={layout.bottom}
          stroke={colors.selection}
          opacity={0.3}
        />
      )}
      {[...series].reverse().map((item) => (
        <SeriesPath key={item.key} series={item} xScale={xScale} yScale={layout.yScale} />
      ))}
      <Markers markers={[...markers, ...activeMarkers]} layout={layout} xScale={xScale} />
    </ChartFrame>
  );
}

import { extent, range } from 'd3-array';
import { type ScaleLinear, scaleLinear } from 'd3-scale';

/** Approximate advance of one character at the axis font size. */
export const CHARACTER_WIDTH = 6.6;
export const READOUT_HEIGHT = 26;
const MARGINS = { top: READOUT_HEIGHT + 8, right: 6, bottom: 22 };
const X_LABEL_WIDTH = 44;

export type Scale = ScaleLinear<number, number>;

export type ChartLayout = {
  width: number;
  height: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  yScale: Scale;
  yTicks: { value: number; label: string }[];
};

type LayoutOptions = {
  width: number;
  height: number;
  values: number[];
  formatY: (value: number) => string;
  includesZero?: boolean;
  hasIntegerValues?: boolean;
};

function getDomain(values: number[], includesZero: boolean): [number, number] {
  const [min = 0, max = 0] = extent(includesZero ? [0, ...values] : values);
  if (min !== max) return [min, max];
  const padding = Math.abs(min) * 0.1;
  return min === 0 ? [0, 1] : [min - padding, max + padding];
}

export function computeChartLayout({
  width,
  height,
  values,
  formatY,
  includesZero = true,
  hasIntegerValues = false,
}: LayoutOptions): ChartLayout {
  const tickCount = height >= 260 ? 4 : 3;
  const bottom = height - MARGINS.bottom;
  const yScale = scaleLinear(getDomain(values, includesZero), [bottom, MARGINS.top]).nice(
    tickCount,
  );
  const yTicks = yScale
    .ticks(tickCount)
    .filter((value) => !hasIntegerValues || Number.isInteger(value))
    // Without data above zero, the scale's upper end is arbitrary.
    .filter((value) => value === 0 || values.some(Boolean))
    .map((value) => ({ value, label: formatY(value) }))
    .filter(({ label }, index, ticks) => label !== ticks[index - 1]?.label);
  const left = Math.max(0, ...yTicks.map(({ label }) => label.length)) * CHARACTER_WIDTH + 10;
  return {
    width,
    height,
    left,
    right: width - MARGINS.right,
    top: MARGINS.top,
    bottom,
    yScale,
    yTicks,
  };
}

/** Evenly spaced indexes of the items whose axis labels fit into `plotWidth`. */
export function selectTickIndexes(
  itemCount: number,
  plotWidth: number,
  labelLength: number,
): number[] {
  const labelWidth =
    labelLength <= 3
      ? X_LABEL_WIDTH * 0.75
      : Math.max(X_LABEL_WIDTH, labelLength * CHARACTER_WIDTH * 1.7);
  const maxTickCount = Math.max(2, Math.min(10, Math.floor(plotWidth / labelWidth)));
  return range(0, itemCount, Math.max(1, Math.ceil(itemCount / maxTickCount)));
}

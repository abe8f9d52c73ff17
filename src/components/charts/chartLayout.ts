import { extent, range } from 'd3-array';
import { type ScaleLinear, scaleLinear } from 'd3-scale';

import { MAX_CHROME_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/fonts';

/** Approximate advance of one character at the unscaled axis font size. */
export const CHARACTER_WIDTH = 6.6;
export const READOUT_HEIGHT = 26;
const MARGINS = { top: READOUT_HEIGHT + 8, right: 6, bottom: 22 };
/** The share of the text's growth by which the chart's height grows. */
const HEIGHT_GROWTH = 0.5;
const MIN_LABEL_GAP = 6;
const X_LABEL_WIDTH = 44;

export type Scale = ScaleLinear<number, number>;

export type ChartLayout = {
  width: number;
  height: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  fontScale: number;
  yScale: Scale;
  yTicks: { value: number; label: string }[];
};

type LayoutOptions = {
  width: number;
  height: number;
  /** The system's text size. Labels in an SVG do not follow it by themselves. */
  fontScale: number;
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
  height: unscaledHeight,
  fontScale: systemFontScale,
  values,
  formatY,
  includesZero = true,
  hasIntegerValues = false,
}: LayoutOptions): ChartLayout {
  const fontScale = Math.max(1, Math.min(systemFontScale, MAX_FONT_SCALE));
  const tickCount = unscaledHeight >= 260 ? 4 : 3;
  const plotHeight =
    (unscaledHeight - MARGINS.top - MARGINS.bottom) * (1 + (fontScale - 1) * HEIGHT_GROWTH);
  const top = MARGINS.top * Math.min(fontScale, MAX_CHROME_FONT_SCALE);
  const bottom = top + plotHeight;
  const yScale = scaleLinear(getDomain(values, includesZero), [bottom, top]).nice(tickCount);
  const yTicks = yScale
    .ticks(tickCount)
    .filter((value) => !hasIntegerValues || Number.isInteger(value))
    // Without data above zero, the scale's upper end is arbitrary.
    .filter((value) => value === 0 || values.some(Boolean))
    .map((value) => ({ value, label: formatY(value) }))
    .filter(({ label }, index, ticks) => label !== ticks[index - 1]?.label);
  const left =
    Math.max(0, ...yTicks.map(({ label }) => label.length)) * CHARACTER_WIDTH * fontScale + 10;
  return {
    width,
    height: bottom + MARGINS.bottom * fontScale,
    left,
    right: width - MARGINS.right,
    top,
    bottom,
    fontScale,
    yScale,
    yTicks,
  };
}

/** Evenly spaced indexes of the items whose axis labels fit under the plot. */
export function selectTickIndexes(
  itemCount: number,
  { left, right, fontScale }: ChartLayout,
  labelLength: number,
): number[] {
  const labelWidth =
    labelLength <= 3
      ? X_LABEL_WIDTH * 0.75
      : Math.max(X_LABEL_WIDTH, labelLength * CHARACTER_WIDTH * 1.7);
  const maxTickCount = Math.max(
    2,
    Math.min(10, Math.floor((right - left) / (labelWidth * fontScale))),
  );
  return range(0, itemCount, Math.max(1, Math.ceil(itemCount / maxTickCount)));
}

export type AxisLabel = { position: number; label: string };

/** The horizontal range that the x axis's labels stay in. */
export function getXLabelBounds({ left, width }: ChartLayout) {
  return { left: left - 8, right: width };
}

/** Leaves out each label that would touch the one before it. `labels` are in ascending order. */
export function omitOverlappingLabels(labels: AxisLabel[], layout: ChartLayout): AxisLabel[] {
  const bounds = getXLabelBounds(layout);
  let previousEnd = -Infinity;
  return labels.filter(({ position, label }) => {
    const width = label.length * CHARACTER_WIDTH * layout.fontScale;
    const start = Math.max(bounds.left, Math.min(position - width / 2, bounds.right - width));
    if (start < previousEnd + MIN_LABEL_GAP) return false;
    previousEnd = start + width;
    return true;
  });
}

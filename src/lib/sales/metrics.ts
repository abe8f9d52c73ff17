import { type Change, computeChange, computePointChange } from '@/lib/format/change';
import {
  divideOrNull,
  formatCompactNumber,
  formatInteger,
  formatPercent,
  markEstimate,
  UNKNOWN_VALUE,
} from '@/lib/format/numbers';
import { formatCompactMoney, formatMoney } from '@/lib/money/format';

import type { SalesReport } from './salesReport';
import type { Sums } from './totals';

export const METRIC_UNITS = {
  profit: 'money',
  sales: 'money',
  revenue: 'money',
  margin: 'ratio',
  orders: 'count',
  units: 'count',
  refunds: 'money',
} as const;

export type Metric = keyof typeof METRIC_UNITS;
export const METRICS = Object.keys(METRIC_UNITS) as Metric[];

function isProfitKnown(sums: Sums): boolean {
  return sums.covered_revenue_amount !== 0 || sums.revenue_amount === 0;
}

/** The metric's value in minor units, a count or a ratio. Null when it is unknown. */
export function getMetricValue(
  metric: Metric,
  sums: Sums | null | undefined,
  { isUploadOnly }: Pick<SalesReport, 'isUploadOnly'>,
): number | null {
  if (!sums) return null;
  switch (metric) {
    case 'profit':
      return !isUploadOnly && isProfitKnown(sums) ? sums.profit_amount : null;
    case 'sales':
      return sums.sales_amount;
    case 'revenue':
      return sums.revenue_amount;
    case 'margin':
      return divideOrNull(sums.profit_amount, sums.covered_revenue_amount);
    case 'orders':
      return sums.order_count;
    case 'units':
      return sums.unit_count;
    case 'refunds':
      return isUploadOnly ? null : sums.refund_amount;
  }
}

/** Profit leads, unless it is unknown while sales are known. */
export function getHeroMetric(report: SalesReport): Metric {
  const { sums } = report.current;
  const isProfitUnknown = sums !== null && getMetricValue('profit', sums, report) === null;
  return report.isUploadOnly || isProfitUnknown ? 'sales' : 'profit';
}

export function isMetricEstimated(metric: Metric, sums: Sums | null): boolean {
  if (!sums) return false;
  const hasEstimatedPrices = sums.estimated_price_line_count > 0;
  if (metric === 'profit' || metric === 'margin')
    return hasEstimatedPrices || sums.estimated_fee_amount !== 0;
  return (metric === 'sales' || metric === 'revenue') && hasEstimatedPrices;
}

export function getMetricChange(metric: Metric, report: SalesReport): Change | null {
  const current = getMetricValue(metric, report.current.sums, report);
  const previous = getMetricValue(metric, report.comparison?.sums, report);
  return METRIC_UNITS[metric] === 'ratio'
    ? computePointChange(current, previous)
    : computeChange(current, previous);
}

type Precision = 'exact' | 'rounded' | 'compact';

/** In minor units. `rounded` amounts keep their decimals below the first, and are compact from the second. */
const ROUNDING_THRESHOLDS = { whole: 10_000, compact: 100_000_000 };

export function formatMetricValue(
  metric: Metric,
  value: number | null,
  currency: string,
  precision: Precision = 'exact',
): string {
  if (value === null) return UNKNOWN_VALUE;
  const unit = METRIC_UNITS[metric];
  if (unit === 'ratio') return formatPercent(value, precision === 'compact' ? 0 : 1);
  if (unit === 'count')
    return precision === 'compact' ? formatCompactNumber(value) : formatInteger(value);
  if (precision === 'exact') return formatMoney(value, currency);
  if (precision === 'compact' || Math.abs(value) >= ROUNDING_THRESHOLDS.compact)
    return formatCompactMoney(value, currency);
  return formatMoney(value, currency, { isWhole: Math.abs(value) >= ROUNDING_THRESHOLDS.whole });
}

/** The metric's figure for the report's current period, marked when it is an estimate. */
export function formatMetricFigure(
  metric: Metric,
  report: SalesReport,
  precision?: Precision,
): string {
  const value = getMetricValue(metric, report.current.sums, report);
  return markEstimate(
    formatMetricValue(metric, value, report.currency, precision),
    value !== null && isMetricEstimated(metric, report.current.sums),
  );
}

/** The share of revenue, rounded down to a percent, that has costs or fees. Null when nothing is missing. */
export function getPartialCoverage(sums: Sums | null, kind: 'costs' | 'fees'): number | null {
  if (!sums || sums.revenue_amount <= 0) return null;
  const coveredAmount =
    kind === 'costs' ? sums.costed_revenue_amount : sums.known_fee_revenue_amount;
  return coveredAmount >= sums.revenue_amount
    ? null
    : Math.floor((coveredAmount * 100) / sums.revenue_amount) / 100;
}

import type { SalesReport } from '@/lib/sales/salesReport';
import type { RankingDimension, RankingRow, SalesFigures } from '@/lib/api/generated';
import { type Change, computeChange } from '@/lib/format/change';
import {
  divideOrNull,
  formatCompactNumber,
  formatInteger,
  formatPercent,
  markEstimate,
  UNKNOWN_VALUE,
} from '@/lib/format/numbers';
import { formatMetricValue } from '@/lib/sales/metrics';
import { i18n } from '@/locales';

export const RANKING_METRICS = ['revenue', 'units', 'profit'] as const;
export type RankingMetric = (typeof RANKING_METRICS)[number];

/** Uploads have no fees, so profit is unknown in every row. */
export function listRankingMetrics({
  isUploadOnly,
}: SalesReport): readonly [RankingMetric, ...RankingMetric[]] {
  return isUploadOnly ? ['revenue', 'units'] : RANKING_METRICS;
}

/** The key of the row for sales without a brand, supplier or buyer key. */
export const UNKNOWN_KEY = '';
const CUSTOMER_CODE_LENGTH = 6;
/** A loss of this many times the revenue has a margin too long for its column. */
const COMPACT_MARGIN_RATIO = 10;

const FIELD_NAMES = {
  revenue: 'revenue_amount',
  units: 'unit_count',
  profit: 'profit_amount',
} as const;

export function getFigure(figures: SalesFigures, metric: RankingMetric): number | null {
  return figures[FIELD_NAMES[metric]];
}

export function formatFigure(figures: SalesFigures, metric: RankingMetric, currency: string) {
  const value = getFigure(figures, metric);
  if (value === null) return UNKNOWN_VALUE;
  const isEstimate = {
    revenue: figures.is_revenue_estimated,
    units: false,
    profit: figures.is_profit_estimated,
  }[metric];
  return markEstimate(formatMetricValue(metric, value, currency, 'rounded'), isEstimate);
}

export function formatMargin({ profit_amount, covered_revenue_amount }: SalesFigures): string {
  const margin = divideOrNull(profit_amount ?? 0, covered_revenue_amount);
  if (margin === null || margin > -COMPACT_MARGIN_RATIO) return formatPercent(margin);
  return `${formatCompactNumber(margin * 100)}%`;
}

export function getRowChange(
  { current, previous }: RankingRow,
  metric: RankingMetric,
): Change | null {
  return previous && computeChange(getFigure(current, metric), getFigure(previous, metric));
}

export function formatUnitCount(count: number): string {
  return i18n.t('analytics:unitCount', { count, value: formatInteger(count) });
}

export function formatRowName(row: RankingRow, dimension: RankingDimension): string {
  if (row.product) return row.product.title || row.product.sku;
  if (row.key === UNKNOWN_KEY) return i18n.t('analytics:unknown');
  if (dimension !== 'customer') return row.name ?? row.key;
  return i18n.t('analytics:customerName', {
    code: row.key.slice(0, CUSTOMER_CODE_LENGTH).toUpperCase(),
  });
}

/** The SKU, the order count, or what the "Unknown" row stands for. */
export function formatRowDetail(row: RankingRow, dimension: RankingDimension): string | undefined {
  if (dimension === 'product') return row.product?.sku;
  if (row.key === UNKNOWN_KEY) return i18n.t(`analytics:unknownDetail.${dimension}`);
  if (row.order_count === null) return undefined;
  return i18n.t('analytics:orderCount', {
    count: row.order_count,
    value: formatInteger(row.order_count),
  });
}

/** The metrics other than `metric`, for a phone row. */
export function formatOtherFigures(
  figures: SalesFigures,
  metric: RankingMetric,
  report: SalesReport,
) {
  return listRankingMetrics(report)
    .filter((other) => other !== metric)
    .map((other) => {
      if (other === 'units') return formatUnitCount(figures.unit_count);
      if (getFigure(figures, other) === null) return i18n.t('analytics:profitUnknown');
      return i18n.t(`analytics:amounts.${other}`, {
        // A non-breaking space keeps the estimate mark with its amount.
        amount: formatFigure(figures, other, report.currency).replace(' ', '\u00a0'),
      });
    })
    .join(' · ');
}

import type { Tone } from '@/constants/colors';
import type { AdComparison, AdFigures, AdPeriod } from '@/lib/api/generated';
import type { DateRange } from '@/lib/dates/periods';
import { type Change, computeChange, computePointChange } from '@/lib/format/change';
import {
  formatCompactNumber,
  formatInteger,
  formatPercent,
  UNKNOWN_VALUE,
} from '@/lib/format/numbers';
import { formatCompactMoney, formatMoney } from '@/lib/money/format';
import { i18n } from '@/locales';

/** The metrics that a list sorts by and that the chart shows. */
export const MAIN_AD_METRICS = ['spend', 'sales', 'acos', 'clicks'] as const;
export type MainAdMetric = (typeof MAIN_AD_METRICS)[number];
export type AdMetric = MainAdMetric | 'clickCost' | 'share';

type Figures = AdFigures & { spend_share?: number | null };

const RATIO_METRICS: readonly AdMetric[] = ['acos', 'share'];

function divideKnown(numerator: number | null, denominator: number | null): number | null {
  return numerator !== null && denominator ? numerator / denominator : null;
}

export function getPeriodFigures({ totals, spend_share }: AdPeriod): Figures {
  return { ...totals, spend_share };
}

export function getPeriodRange(period: AdPeriod): DateRange {
  return { start: period.start_date, end: period.end_date };
}

export function getAdMetricValue(metric: AdMetric, figures: Figures): number | null {
  switch (metric) {
    case 'spend':
      return figures.spend_amount;
    case 'sales':
      return figures.sales_amount;
    case 'clicks':
      return figures.click_count;
    case 'acos':
      return divideKnown(figures.spend_amount, figures.sales_amount);
    case 'clickCost':
      return divideKnown(figures.spend_amount, figures.click_count);
    case 'share':
      return figures.spend_share ?? null;
  }
}

export function hasSpendWithoutSales(figures: AdFigures): boolean {
  return Boolean(figures.spend_amount) && figures.sales_amount === 0;
}

export function formatAdMetric(metric: AdMetric, figures: Figures, currency: string): string {
  if (metric === 'acos' && hasSpendWithoutSales(figures)) return i18n.t('ads:noSales');
  const value = getAdMetricValue(metric, figures);
  if (value === null) return UNKNOWN_VALUE;
  if (RATIO_METRICS.includes(metric)) return formatPercent(value);
  return metric === 'clicks' ? formatInteger(value) : formatMoney(Math.round(value), currency);
}

export function formatAdAxisValue(metric: MainAdMetric, value: number, currency: string): string {
  if (metric === 'acos') return formatPercent(value, 0);
  return metric === 'clicks' ? formatCompactNumber(value) : formatCompactMoney(value, currency);
}

export function getAdMetricChange(metric: AdMetric, comparison: AdComparison): Change | null {
  const compare = RATIO_METRICS.includes(metric) ? computePointChange : computeChange;
  return compare(
    getAdMetricValue(metric, getPeriodFigures(comparison.current)),
    getAdMetricValue(metric, getPeriodFigures(comparison.previous)),
  );
}

export function getAcosTone(figures: AdFigures, breakEvenAcos: number | null): Tone {
  if (hasSpendWithoutSales(figures)) return 'negative';
  const acos = getAdMetricValue('acos', figures);
  if (acos === null || breakEvenAcos === null) return 'neutral';
  return acos > breakEvenAcos ? 'warning' : 'positive';
}

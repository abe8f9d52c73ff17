import type { KeyValueRowProps } from '@/components/common/KeyValueRow';
import type { AdFigures, AdPeriod } from '@/lib/api/generated';
import { divideOrNull, formatInteger, formatPercent } from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';
import { i18n } from '@/locales';

import { type AdMetric, formatAdMetric } from './adMetrics';

const t = i18n.getFixedT(null, 'ads');

const OPERANDS: Record<AdMetric, AdMetric[]> = {
  spend: ['clicks', 'clickCost'],
  sales: ['spend', 'acos'],
  clicks: [],
  clickCost: ['spend', 'clicks'],
  acos: ['spend', 'sales'],
  share: ['spend'],
};

export function createMetricRows(
  metrics: AdMetric[],
  figures: AdFigures,
  currency: string,
): KeyValueRowProps[] {
  return metrics.map((metric) => ({
    label: t(`metrics.${metric}`),
    value: formatAdMetric(metric, figures, currency),
  }));
}

/** The figures from which `metric` follows. */
export function explainAdMetric(
  metric: AdMetric,
  figures: AdFigures,
  currency: string,
): KeyValueRowProps[] {
  const { click_count: clickCount, impression_count: impressionCount } = figures;
  if (metric !== 'clicks' || clickCount === null || impressionCount === null) {
    return createMetricRows(OPERANDS[metric], figures, currency);
  }
  return [
    { label: t('explanations.impressions'), value: formatInteger(impressionCount) },
    {
      label: t('explanations.clickRate'),
      value: formatPercent(divideOrNull(clickCount, impressionCount), 2),
    },
  ];
}

/** The spend and the store's sales, over the days of `period` that both cover. */
export function explainSpendShare(period: AdPeriod, currency: string): KeyValueRowProps[] {
  const { spend_share_operands: operands } = period;
  if (!operands) return explainAdMetric('share', period.totals, currency);
  const isPartial = operands.spend_amount !== period.totals.spend_amount;
  return [
    {
      label: t(isPartial ? 'explanations.coveredSpend' : 'metrics.spend'),
      value: formatMoney(operands.spend_amount, currency),
    },
    {
      label: t('explanations.storeSales'),
      value: formatMoney(operands.store_sales_amount, currency),
    },
  ];
}

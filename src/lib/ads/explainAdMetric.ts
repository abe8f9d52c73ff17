import type { KeyValueRowProps } from '@/components/common/KeyValueRow';
import type { AdFigures } from '@/lib/api/generated';
import { divideOrNull, formatInteger, formatPercent } from '@/lib/format/numbers';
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

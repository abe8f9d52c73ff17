import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import type { LostSalesPage, LostSalesPeriod } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';
import { UNKNOWN_VALUE } from '@/lib/format/numbers';
import { formatRoundedAmount, getCountValues } from '@/lib/inventory/format';
import { formatCompactMoney } from '@/lib/money/format';

import { Headline } from './Headline';
import { useCurrencyChoice } from './useCurrencyChoice';

type Props = { page: LostSalesPage; dayCount: LostSalesPeriod };

export function LostSalesCard({ page, dayCount }: Props) {
  const { t } = useTranslation('inventory', { keyPrefix: 'lost' });
  const { entry: total, chips } = useCurrencyChoice(page.totals);
  const amount = total ? formatRoundedAmount(total, true) : UNKNOWN_VALUE;
  const counts = [t('stockouts', getCountValues(page.stockout_count))];
  if (page.open_count > 0) counts.push(t('open', getCountValues(page.open_count)));
  if (total?.amount === 0) counts.push(t('countsFromTomorrow'));

  const formatReadout = (index: number) => {
    const bucket = total?.buckets[index];
    if (!total || !bucket) return '';
    const date = formatDate(bucket.start_date, dayCount === 365 ? 'month' : 'short');
    return t('readout', {
      date: dayCount === 90 ? t('weekOf', { date }) : date,
      amount:
        bucket.amount === null
          ? t('unknown')
          : formatRoundedAmount({ amount: bucket.amount, currency: total.currency }, true),
    });
  };

  return (
    <Card>
      {chips}
      <Headline label={t('lead')} value={amount} detail={counts.join(' · ')} />
      {total && total.amount > 0 && (
        <>
          <BarChart
            height={150}
            bars={total.buckets.map((bucket) => ({
              key: bucket.start_date,
              label: formatDate(bucket.start_date, dayCount === 365 ? 'monthOnly' : 'short'),
              value: bucket.amount,
              tone: 'negative',
            }))}
            formatY={(value) => formatCompactMoney(value, total.currency)}
            formatReadout={formatReadout}
            summary={t('summary', { amount })}
          />
          {total.buckets.some((bucket) => bucket.amount === null) && (
            <AppText variant="caption" color="secondary">
              {t('unknownNote')}
            </AppText>
          )}
        </>
      )}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Grid } from '@/components/common/Grid';
import type { LostSalesPage, LostSalesPeriod } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';
import { UNKNOWN_VALUE } from '@/lib/format/numbers';
import { formatRoundedAmount, getCountValues } from '@/lib/inventory/format';
import { formatCompactMoney } from '@/lib/money/format';

import { Headline } from './Headline';

type Props = { page: LostSalesPage; dayCount: LostSalesPeriod };

type CardProps = Pick<Props, 'dayCount'> & {
  label: string;
  details: string[];
  total: LostSalesPage['totals'][number] | undefined;
};

/** One card for each currency. A stock-out can span currencies, so its count stands once. */
export function LostSalesCards({ page, dayCount }: Props) {
  const { t } = useTranslation('inventory', { keyPrefix: 'lost' });
  const counts = [t('stockouts', getCountValues(page.stockout_count))];
  if (page.open_count > 0) counts.push(t('open', getCountValues(page.open_count)));

  if (page.totals.length < 2) {
    return (
      <LostSalesCard
        label={t('lead')}
        details={counts}
        total={page.totals[0]}
        dayCount={dayCount}
      />
    );
  }
  return (
    <>
      <AppText variant="caption" color="secondary">
        {counts.join(' · ')}
      </AppText>
      <Grid minItemWidth={400} maxColumns={2} gap="md">
        {page.totals.map((total) => (
          <LostSalesCard
            key={total.currency}
            label={`${t('lead')} · ${total.currency}`}
            details={[]}
            total={total}
            dayCount={dayCount}
          />
        ))}
      </Grid>
    </>
  );
}

function LostSalesCard({ label, details, total, dayCount }: CardProps) {
  const { t } = useTranslation('inventory', { keyPrefix: 'lost' });
  const amount = total ? formatRoundedAmount(total, true) : UNKNOWN_VALUE;
  const detailParts = total?.amount === 0 ? [...details, t('countsFromTomorrow')] : details;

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
    <Card style={{ flexGrow: 1 }}>
      <Headline label={label} value={amount} detail={detailParts.join(' · ')} />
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

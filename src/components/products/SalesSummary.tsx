import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Fill } from '@/components/common/Fill';
import { Grid } from '@/components/common/Grid';
import { Row } from '@/components/common/Row';
import { StatTile } from '@/components/common/StatTile';
import { useServerToday } from '@/hooks/useServerToday';
import type { ProductSalesSeries } from '@/lib/api/generated';
import { formatDate, formatDateRange } from '@/lib/dates/format';
import {
  divideOrNull,
  formatCompactNumber,
  formatPercent,
  UNKNOWN_VALUE,
} from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';
import { summarizeSales } from '@/lib/products/salesWindow';

type Props = {
  series: ProductSalesSeries;
  dayCount: number;
  bucketLength: number;
  showsCurrency: boolean;
};

export function SalesSummary({ series, dayCount, bucketLength, showsCurrency }: Props) {
  const { t } = useTranslation('products');
  const today = useServerToday();
  const { currency } = series;
  const { range, buckets, totals } = summarizeSales(series, dayCount, bucketLength);
  const units = t('unitCount', { count: totals.unit_count });
  const period = formatDateRange(range, today);
  const isCovered = totals.covered_revenue_amount > 0;
  const isEstimate = totals.estimated_fee_amount !== 0;

  const formatReadout = (index: number) => {
    const bucket = buckets[index];
    if (!bucket) return '';
    return [
      formatDateRange(bucket.range, today),
      t('unitCount', { count: bucket.unit_count }),
      formatMoney(bucket.revenue_amount, currency),
    ].join(' · ');
  };

  return (
    <>
      <Card>
        <Row>
          <Fill>
            <AppText variant="caption" color="secondary">
              {t(bucketLength === 1 ? 'sales.byDay' : 'sales.byWeek')}
            </AppText>
            <AppText variant="title" weight="bold">
              {units}
            </AppText>
            <AppText variant="caption" color="secondary">
              {period}
            </AppText>
          </Fill>
          {showsCurrency && <Badge label={currency} tone="brand" />}
        </Row>
        <BarChart
          bars={buckets.map((bucket) => ({
            key: bucket.range.start,
            label: formatDate(bucket.range.start),
            value: bucket.unit_count,
          }))}
          formatY={formatCompactNumber}
          formatReadout={formatReadout}
          summary={t('sales.summary', { units, period })}
        />
      </Card>
      <Grid minItemWidth={140} maxColumns={4}>
        <StatTile
          icon="cash-outline"
          label={t('sales.revenue')}
          value={formatMoney(totals.revenue_amount, currency)}
        />
        <StatTile
          icon="wallet-outline"
          tone="positive"
          label={t('sales.profit')}
          value={
            isCovered ? formatMoney(totals.profit_amount, currency, { isEstimate }) : UNKNOWN_VALUE
          }
        />
        <StatTile
          icon="pie-chart-outline"
          tone="violet"
          label={t('sales.margin')}
          value={formatPercent(divideOrNull(totals.profit_amount, totals.covered_revenue_amount))}
        />
        <StatTile
          icon="return-down-back-outline"
          tone="negative"
          label={t('sales.refunds')}
          value={formatMoney(totals.refund_amount, currency)}
        />
      </Grid>
      {totals.covered_revenue_amount < totals.revenue_amount && (
        <Banner message={t(isCovered ? 'sales.partlyCovered' : 'sales.uncovered')} />
      )}
    </>
  );
}

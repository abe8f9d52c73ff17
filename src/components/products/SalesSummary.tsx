import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Fill } from '@/components/common/Fill';
import { Row } from '@/components/common/Row';
import { useServerToday } from '@/hooks/useServerToday';
import type { ProductSalesSeries } from '@/lib/api/generated';
import { formatDate, formatDateRange } from '@/lib/dates/format';
import { formatCompactNumber } from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';
import { summarizeSales } from '@/lib/products/salesWindow';

import { SalesTiles } from './SalesTiles';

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
      <SalesTiles totals={totals} currency={currency} period={period} />
    </>
  );
}

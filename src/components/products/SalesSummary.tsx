import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { HistoryNotice } from '@/components/dashboard/HistoryNotice';
import { UploadOnlyNotice } from '@/components/dashboard/UploadOnlyNotice';
import { Headline } from '@/components/inventory/Headline';
import { useSync } from '@/hooks/useAccount';
import { useIsWide } from '@/hooks/useIsWide';
import { useServerToday } from '@/hooks/useServerToday';
import type { ProductSalesSeries } from '@/lib/api/generated';
import { formatDate, formatDateRange } from '@/lib/dates/format';
import { formatCompactNumber } from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';
import { summarizeSales } from '@/lib/products/salesWindow';
import { findGap, getHistory } from '@/lib/sales/history';
import { isFedOnlyByUploads } from '@/lib/sales/salesReport';

import { CoverageBanner } from './CoverageBanner';
import { SalesTiles } from './SalesTiles';

type Props = {
  series: ProductSalesSeries;
  dayCount: number;
  bucketLength: number;
  showsCurrency: boolean;
  isCostMissing: boolean;
};

export function SalesSummary(props: Props) {
  const { series, dayCount, bucketLength, showsCurrency, isCostMissing } = props;
  const { t } = useTranslation('products');
  const today = useServerToday();
  const { currency } = series;
  const isWide = useIsWide();
  const sync = useSync();
  const marketplaces = sync.marketplaces.filter((entry) => entry.currency === currency);
  const history = getHistory(marketplaces);
  const isUploadOnly = marketplaces.every((entry) => isFedOnlyByUploads(sync, entry));
  const { range, buckets, totals } = summarizeSales(series, history, dayCount, bucketLength);
  const units = t('unitCount', { count: totals.unit_count });
  const period = formatDateRange(range, today);

  const formatReadout = (index: number) => {
    const bucket = buckets[index];
    if (!bucket) return '';
    const dates = formatDateRange(bucket.range, today);
    if (!bucket.isKnown) return `${dates} · ${t('sales.unknown')}`;
    return [
      dates,
      t('unitCount', { count: bucket.unit_count }),
      formatMoney(bucket.revenue_amount, currency),
    ].join(' · ');
  };

  return (
    <>
      <Card>
        <Headline
          label={t(bucketLength === 1 ? 'sales.byDay' : 'sales.byWeek')}
          value={units}
          detail={period}
          badge={showsCurrency && <Badge label={currency} tone="brand" />}
        />
        <BarChart
          height={isWide ? 300 : undefined}
          bars={buckets.map((bucket) => ({
            key: bucket.range.start,
            label: formatDate(bucket.range.start),
            value: bucket.isKnown ? bucket.unit_count : null,
          }))}
          formatY={formatCompactNumber}
          formatReadout={formatReadout}
          summary={t('sales.summary', { units, period })}
        />
      </Card>
      {findGap(history, range) && (
        <HistoryNotice history={history} range={range} canUpload={isUploadOnly} />
      )}
      <SalesTiles totals={totals} currency={currency} period={period} isUploadOnly={isUploadOnly} />
      {isUploadOnly ? (
        <UploadOnlyNotice />
      ) : (
        <CoverageBanner totals={totals} isCostMissing={isCostMissing} />
      )}
    </>
  );
}

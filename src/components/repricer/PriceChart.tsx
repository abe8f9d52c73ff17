import { useTranslation } from 'react-i18next';

import { ChartLegend } from '@/components/charts/ChartLegend';
import { LineChart } from '@/components/charts/LineChart';
import { useAccount, useSync } from '@/hooks/useAccount';
import type { ListingPricing } from '@/lib/api/generated';
import { getZonedDate } from '@/lib/dates/calendar';
import { formatDate, formatDateTime, formatTime } from '@/lib/dates/format';
import { formatMoney } from '@/lib/money/format';
import { formatPrice } from '@/lib/repricer/text';

const DAY_MILLISECONDS = 86_400_000;

/** The prices that did not fail, between the limits. Renders nothing before the first one. */
export function PriceChart({ pricing }: { pricing: ListingPricing }) {
  const { t } = useTranslation('repricer', { keyPrefix: 'panel' });
  const serverTime = Date.parse(useSync().server_time);
  const marketplace = useAccount().marketplaces.find(({ id }) => id === pricing.marketplace_id);
  const changes = pricing.changes.filter(({ result }) => result !== 'failed').reverse();
  const [firstChange] = changes;
  if (!firstChange || !marketplace) return null;

  const timeZone = marketplace.time_zone;
  const times = changes.map(({ created_at: createdAt }) => Date.parse(createdAt));
  const endTime = Math.max(serverTime, ...times);
  const firstTime = Date.parse(firstChange.created_at);
  // The margin before the first change shows the price that it replaced.
  const startTime = firstTime - Math.max((endTime - firstTime) / 20, DAY_MILLISECONDS / 24);
  const createPoints = (field: 'new_price' | 'competitor_amount') =>
    changes.map((change) => ({ x: Date.parse(change.created_at), y: change[field] }));
  const ownPoints = [
    { x: startTime, y: firstChange.old_price },
    ...createPoints('new_price'),
    { x: endTime, y: pricing.price },
  ];
  // A line that matches every price would be hidden behind the seller's own.
  const hasCompetitorLine = changes.some((row) => row.competitor_amount !== row.new_price);
  const hasLimit = pricing.min_price !== null || pricing.max_price !== null;
  const legendItems = [
    { label: t('you'), tone: 'brand', isShown: true },
    { label: t('competitor'), tone: 'accent', isShown: hasCompetitorLine },
    { label: t('limitLines'), tone: 'neutral', isShown: hasLimit },
  ] as const;
  const formatAxisTime = (time: number) => {
    const instant = new Date(time).toISOString();
    if (endTime - startTime < DAY_MILLISECONDS) return formatTime(instant, timeZone);
    return formatDate(getZonedDate(instant, timeZone), 'short');
  };

  // Two ticks on one day would have the same label.
  const tickTimes = [startTime, (startTime + endTime) / 2, endTime];
  const hasDistinctLabels = new Set(tickTimes.map(formatAxisTime)).size === tickTimes.length;

  return (
    <>
      <LineChart
        includesZero={false}
        series={[
          { key: 'own', points: ownPoints, curve: 'step' },
          {
            key: 'competitor',
            points: hasCompetitorLine ? createPoints('competitor_amount') : [],
            curve: 'step',
            tone: 'accent',
            isDashed: true,
          },
        ]}
        referenceLines={(['min', 'max'] as const).flatMap((limit) => {
          const y = pricing[`${limit}_price`];
          return y === null ? [] : [{ key: limit, y, tone: 'neutral' }];
        })}
        xTicks={hasDistinctLabels ? tickTimes : [startTime, endTime]}
        formatX={formatAxisTime}
        formatY={(amount) => formatMoney(amount, pricing.currency)}
        formatReadout={(time) => {
          const price = ownPoints.findLast(({ x }) => x === time)?.y ?? null;
          const timeText = formatDateTime(new Date(time).toISOString(), timeZone);
          return `${timeText} · ${formatPrice(price, pricing.currency)}`;
        }}
        summary={t('chartSummary', { count: changes.length })}
      />
      <ChartLegend items={legendItems.filter(({ isShown }) => isShown)} />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { LineChart } from '@/components/charts/LineChart';
import { AppText } from '@/components/common/AppText';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Stack } from '@/components/common/Stack';
import type { ScoutPrice } from '@/lib/api/generated';
import { addDays, countDays } from '@/lib/dates/calendar';
import { formatDate } from '@/lib/dates/format';
import { formatMoney } from '@/lib/money/format';

const MAX_TICK_COUNT = 3;

export function PriceHistory({ points, currency }: { points: ScoutPrice[]; currency: string }) {
  const { t } = useTranslation('scout', { keyPrefix: 'history' });
  const startDate = points[0]?.date;
  if (startDate === undefined) return null;

  const chartPoints = points.map(({ date, price }) => ({
    x: countDays(startDate, date),
    y: price,
  }));
  const lastDayIndex = chartPoints.at(-1)?.x ?? 0;
  const ticks = Array.from({ length: MAX_TICK_COUNT }, (_, index) =>
    Math.round((lastDayIndex * index) / (MAX_TICK_COUNT - 1)),
  );
  const prices = points.map(({ price }) => price);
  const formatDay = (dayIndex: number) => formatDate(addDays(startDate, dayIndex), 'short');
  const formatReadout = (dayIndex: number) => {
    const point = chartPoints.find(({ x }) => x === dayIndex);
    return point ? `${formatDay(dayIndex)} · ${formatMoney(point.y, currency)}` : '';
  };

  return (
    <Stack gap="sm">
      <SectionHeader title={t('title')} detail={t('since', { date: formatDay(0) })} />
      {points.length === 1 ? (
        <AppText variant="label" color="secondary">
          {t('firstPrice')}
        </AppText>
      ) : (
        <LineChart
          series={[{ key: 'price', points: chartPoints, hasFill: true, curve: 'smooth' }]}
          height={150}
          includesZero={false}
          hasIntegerValues
          xTicks={[...new Set(ticks)]}
          formatX={formatDay}
          formatY={(amount) => formatMoney(amount, currency)}
          formatReadout={formatReadout}
          summary={t('summary', {
            low: formatMoney(Math.min(...prices), currency),
            high: formatMoney(Math.max(...prices), currency),
          })}
        />
      )}
    </Stack>
  );
}

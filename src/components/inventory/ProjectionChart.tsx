import { useTranslation } from 'react-i18next';

import { ChartLegend } from '@/components/charts/ChartLegend';
import type { ChartAnnotations, ChartSeries } from '@/components/charts/chartTypes';
import { LineChart } from '@/components/charts/LineChart';
import { useIsWide } from '@/hooks/useIsWide';
import type { PoolForecast, ProjectedDay } from '@/lib/api/generated';
import { addDays, countDays } from '@/lib/dates/calendar';
import { formatDate } from '@/lib/dates/format';
import { formatCompactNumber, formatInteger } from '@/lib/format/numbers';
import { formatCount } from '@/lib/inventory/format';

const X_TICKS = [0, 20, 40, 60];
// A later arrival leaves no room for a label on its right, so a legend names the lines instead.
const MAX_LABELED_ARRIVAL_X = 25;
const LABEL_OFFSET_X = 2;

/** Projected stock by day, where x is the number of days from today. */
export function ProjectionChart({ forecast }: { forecast: PoolForecast }) {
  const { t } = useTranslation('inventory');
  const isWide = useIsWide();
  const { projection, projection_with_order: orderDays, shortage, run_out_date } = forecast;
  const [firstDay] = projection;
  const lastDay = projection.at(-1);
  if (!firstDay || !lastDay) return null;

  const getX = (date: string) => countDays(firstDay.date, date);
  const toPoint = (day: ProjectedDay) => ({ x: getX(day.date), y: day.expected });
  const toBandPoint = ({ date, low, high }: ProjectedDay) => ({ x: getX(date), low, high });
  const findPoints = (date: string | null) =>
    projection.filter((day) => day.date === date).map(toPoint);
  const formatX = (x: number) => (x === 0 ? t('today') : formatDate(addDays(firstDay.date, x)));

  const series: ChartSeries[] = [
    { key: 'stock', curve: 'linear', points: projection.map(toPoint) },
  ];
  const bands: NonNullable<ChartAnnotations['bands']>[number][] = [
    { key: 'stock', points: projection.map(toBandPoint) },
  ];
  const markers: NonNullable<ChartAnnotations['markers']>[number][] = [
    ...forecast.arrivals.flatMap(({ date }, index) =>
      findPoints(date).map((point) => ({
        ...point,
        key: `arrival-${index}`,
        tone: 'positive' as const,
      })),
    ),
    ...findPoints(run_out_date).map((point) => ({
      ...point,
      key: 'run-out',
      tone: 'negative' as const,
    })),
  ];
  const [orderDay] = orderDays;
  const orderLabel = t('forecast.ifOrderedToday');
  const hasLegend = orderDay !== undefined && getX(orderDay.date) > MAX_LABELED_ARRIVAL_X;
  if (orderDay) {
    const points = [...findPoints(orderDay.date), ...orderDays.map(toPoint)];
    series.push({ key: 'order', tone: 'accent', curve: 'linear', isDashed: true, points });
    bands.push({ key: 'order', tone: 'accent', points: orderDays.map(toBandPoint) });
  }
  if (orderDay && !hasLegend) {
    const { x, y } = toPoint(orderDay);
    markers.push({
      key: 'order',
      x: x + LABEL_OFFSET_X,
      y,
      tone: 'accent',
      isLabelOnly: true,
      label: orderLabel,
    });
  }

  const formatReadout = (x: number) => {
    const { expected, low, high } = projection[x] ?? lastDay;
    return t('forecast.readout', {
      date: formatX(x),
      expected: formatInteger(Math.round(expected)),
      low: formatInteger(Math.round(low)),
      high: formatInteger(Math.round(high)),
    });
  };

  return (
    <>
      <LineChart
        height={isWide ? 300 : 190}
        series={series}
        bands={bands}
        markers={markers}
        spans={
          shortage && shortage.start_date < lastDay.date
            ? [
                {
                  key: 'shortage',
                  from: getX(shortage.start_date),
                  to: getX(shortage.end_date),
                  label: t('forecast.daysOut', { days: formatCount('days', shortage.day_count) }),
                },
              ]
            : []
        }
        xTicks={X_TICKS}
        hasIntegerValues
        formatX={formatX}
        formatY={formatCompactNumber}
        formatReadout={formatReadout}
        summary={t('forecast.summary', {
          start: formatCount('units', Math.round(firstDay.expected)),
          end: formatCount('units', Math.round(lastDay.expected)),
          date: formatDate(lastDay.date),
        })}
      />
      {hasLegend && (
        <ChartLegend
          items={[
            { label: t('forecast.withoutOrder'), tone: 'brand' },
            { label: orderLabel, tone: 'accent' },
          ]}
        />
      )}
    </>
  );
}

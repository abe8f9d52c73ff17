import { useTranslation } from 'react-i18next';

import { ChartLegend } from '@/components/charts/ChartLegend';
import type { ChartAnnotations, ChartSeries } from '@/components/charts/chartTypes';
import { LineChart } from '@/components/charts/LineChart';
import { useIsWide } from '@/hooks/useIsWide';
import type { PoolForecast } from '@/lib/api/generated';
import { addDays, countDays } from '@/lib/dates/calendar';
import { formatDate } from '@/lib/dates/format';
import { formatCompactNumber, formatInteger } from '@/lib/format/numbers';
import { formatCount } from '@/lib/inventory/format';
import { listProjectionPoints } from '@/lib/inventory/projectionPoints';

const X_TICKS = [0, 20, 40, 60];
// A later arrival leaves no room for a label on its right, so a legend names the lines instead.
const MAX_LABELED_ARRIVAL_X = 25;
const LABEL_OFFSET_X = 2;

type Marker = NonNullable<ChartAnnotations['markers']>[number];

/** Projected stock by day, where x is the number of days from today. */
export function ProjectionChart({ forecast }: { forecast: PoolForecast }) {
  const { t } = useTranslation('inventory');
  const isWide = useIsWide();
  const { projection, projection_with_order: orderDays, arrivals, shortage, stock } = forecast;
  const [firstDay] = projection;
  const lastDay = projection.at(-1);
  if (!firstDay || !lastDay) return null;

  const today = firstDay.date;
  const getX = (date: string) => countDays(today, date);
  const formatX = (x: number) => (x === 0 ? t('today') : formatDate(addDays(today, x)));
  const stockPoints = listProjectionPoints(projection, arrivals, today);
  const createMarkers = (key: string, date: string | null, tone: Marker['tone']): Marker[] =>
    projection
      .filter((day) => day.date === date)
      .map((day) => ({ key, x: getX(day.date), y: day.expected, tone }));

  const series: ChartSeries[] = [{ key: 'stock', curve: 'linear', points: stockPoints }];
  const markers = [
    ...arrivals.flatMap(({ date }, index) => createMarkers(`arrival-${index}`, date, 'positive')),
    ...createMarkers('run-out', forecast.run_out_date, 'negative'),
  ];
  const [orderDay] = orderDays;
  const order = orderDay ? [{ date: orderDay.date, quantity: stock.restock_quantity }] : [];
  const orderPoints = listProjectionPoints(orderDays, [...arrivals, ...order], today);
  const orderLabel = t('forecast.ifOrderedToday');
  // Arrivals raise the stock line into the label's area.
  const hasLegend =
    arrivals.length > 0 || (orderDay !== undefined && getX(orderDay.date) > MAX_LABELED_ARRIVAL_X);
  if (orderDay) {
    series.push({
      key: 'order',
      tone: 'accent',
      curve: 'linear',
      isDashed: true,
      points: orderPoints,
    });
  }
  if (orderDay && !hasLegend) {
    markers.push({
      key: 'order',
      x: getX(orderDay.date) + LABEL_OFFSET_X,
      y: orderDay.expected,
      tone: 'accent',
      isLabelOnly: true,
      label: orderLabel,
    });
  }

  const formatReadout = (x: number) => {
    const point = stockPoints.find((candidate) => candidate.x === x);
    if (!point) return '';
    const date = formatX(Math.round(x));
    if (point.arrivingQuantity) {
      return t('forecast.arrivalReadout', {
        date,
        units: formatCount('units', point.arrivingQuantity),
      });
    }
    return t('forecast.readout', {
      date,
      expected: formatInteger(Math.round(point.y)),
      low: formatInteger(Math.round(point.low)),
      high: formatInteger(Math.round(point.high)),
    });
  };

  return (
    <>
      <LineChart
        height={isWide ? 340 : 190}
        series={series}
        bands={[
          { key: 'stock', points: stockPoints },
          ...(orderDay ? [{ key: 'order', tone: 'accent' as const, points: orderPoints }] : []),
        ]}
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
          start: formatCount('units', stock.available),
          end: formatCount('units', Math.round(lastDay.expected)),
          date: formatDate(lastDay.date),
        })}
      />
      {hasLegend && (
        <ChartLegend
          items={[
            { label: t('forecast.stockLine'), tone: 'brand' },
            ...(arrivals.length > 0
              ? [{ label: t('forecast.arrival'), tone: 'positive' as const }]
              : []),
            ...(orderDay ? [{ label: orderLabel, tone: 'accent' as const }] : []),
          ]}
        />
      )}
    </>
  );
}

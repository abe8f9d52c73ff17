import { greatest } from 'd3-array';
import { useTranslation } from 'react-i18next';

import type { ChartSeries } from '@/components/charts/chartTypes';
import { LineChart } from '@/components/charts/LineChart';
import { useIsWide } from '@/hooks/useIsWide';
import { addDays, type IsoDate } from '@/lib/dates/calendar';
import { formatDate, formatDateRange, formatHour } from '@/lib/dates/format';
import { appendZoneName } from '@/lib/dates/zoneName';
import {
  formatMetricFigure,
  formatMetricValue,
  getMetricValue,
  type Metric,
  METRIC_UNITS,
} from '@/lib/sales/metrics';
import type { PeriodReport, SalesReport } from '@/lib/sales/salesReport';
import { i18n } from '@/locales';

const WEEK_LENGTH = 7;
const YEAR_LENGTH = 366;

/** Marketplaces that share a currency but not a time zone each count their own hours. */
function formatZonedHour(hour: number, date: IsoDate, marketplaces: SalesReport['marketplaces']) {
  const [timeZone] = marketplaces.map((marketplace) => marketplace.time_zone);
  const offsets = new Set(marketplaces.map((marketplace) => marketplace.utc_offset_minutes));
  if (offsets.size > 1) return i18n.t('dashboard:chart.localHour', { hour: formatHour(hour) });
  return appendZoneName(formatHour(hour), `${date}T12:00:00Z`, timeZone);
}

function formatBucket(
  { bucketUnit, current, marketplaces }: SalesReport,
  index: number,
  isAxisLabel: boolean,
): string {
  if (bucketUnit === 'hour') {
    return isAxisLabel
      ? formatHour(index)
      : formatZonedHour(index, current.range.start, marketplaces);
  }
  const date = addDays(current.range.start, index);
  const dayCount = current.buckets.length;
  if (dayCount > YEAR_LENGTH) return formatDate(date, isAxisLabel ? 'month' : 'medium');
  if (dayCount === WEEK_LENGTH) return formatDate(date, 'weekdayOnly');
  return formatDate(date, isAxisLabel ? 'short' : 'weekday');
}

export function MetricChart({ metric, report }: { metric: Metric; report: SalesReport }) {
  const { t } = useTranslation('dashboard');
  const isWide = useIsWide();
  const { current, comparison, currency } = report;

  const listPoints = (period: PeriodReport | null) =>
    period?.buckets.map((sums, x) => ({ x, y: getMetricValue(metric, sums, report) })) ?? [];
  const points = listPoints(current);
  const comparisonPoints = listPoints(comparison);
  const series: ChartSeries[] = [
    { key: 'current', points, hasFill: true },
    { key: 'comparison', points: comparisonPoints, tone: 'accent', isDashed: true },
  ];
  const peak = greatest(points, ({ y }) => y ?? undefined);

  const formatReadout = (index: number) => {
    const formatPoint = (value: number | null) =>
      formatMetricValue(metric, value, currency, 'rounded');
    const isToday =
      report.bucketUnit === 'day' &&
      addDays(current.range.start, index) === report.marketplaces[0]?.today;
    const values = {
      label: isToday ? t('chart.soFar') : formatBucket(report, index, false),
      value: formatPoint(points[index]?.y ?? null),
    };
    const previous = comparisonPoints[index];
    return previous
      ? t('chart.comparedReadout', { ...values, previous: formatPoint(previous.y) })
      : t('chart.readout', values);
  };
  const summary = t('chart.summary', {
    metric: t(`metrics.${metric}`),
    range: formatDateRange(current.range),
    value: formatMetricFigure(metric, report),
  });

  return (
    <LineChart
      height={isWide ? 280 : 150}
      series={series}
      hasIntegerValues={METRIC_UNITS[metric] !== 'ratio'}
      defaultReadoutX={peak?.y ? peak.x : undefined}
      formatX={(index) => formatBucket(report, index, true)}
      formatY={(value) => formatMetricValue(metric, value, currency, 'compact')}
      formatReadout={formatReadout}
      summary={peak ? `${summary} ${t('chart.peak', { readout: formatReadout(peak.x) })}` : summary}
    />
  );
}

import { FigureGrid } from '@/components/sales/FigureGrid';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/components/charts/LineChart';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ChangeIndicator } from '@/components/common/ChangeIndicator';
import { StatTile } from '@/components/common/StatTile';
import {
  formatFigure,
  formatMargin,
  getFigure,
  getRowChange,
  listRankingMetrics,
  type RankingMetric,
} from '@/lib/analytics/rankingText';
import type { RankingDetail } from '@/lib/api/generated';
import { addDays } from '@/lib/dates/calendar';
import { formatDate, formatDateRange } from '@/lib/dates/format';
import { listDates } from '@/lib/dates/periods';
import { isDateKnown } from '@/lib/sales/history';
import { formatMetricValue } from '@/lib/sales/metrics';
import type { SalesReport } from '@/lib/sales/salesReport';

type Props = { detail: RankingDetail; report: SalesReport };

/** One ranking row's figures. The selected figure is charted by day. */
export function RowOverview({ detail: { row, days }, report }: Props) {
  const { t } = useTranslation(['analytics', 'dashboard']);
  const [metric, setMetric] = useState<RankingMetric>('revenue');
  const { currency, current, history } = report;
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const points = listDates(current.range).map((date, x) => {
    const day = daysByDate.get(date);
    if (day) return { x, y: getFigure(day, metric) };
    const isKnown = isDateKnown(history, date);
    return { x, y: isKnown && getFigure(row.current, metric) !== null ? 0 : null };
  });
  const metrics = listRankingMetrics(report);
  const hasChart = points.length > 1 && days.length > 0;
  const formatDay = (index: number) => formatDate(addDays(current.range.start, index));
  const metricName = t(`dashboard:metrics.${metric}`);

  return (
    <>
      <FigureGrid figures={metrics.map((entry) => formatFigure(row.current, entry, currency))}>
        {metrics.map((tileMetric) => (
          <StatTile
            key={tileMetric}
            label={t(`dashboard:metrics.${tileMetric}`)}
            value={formatFigure(row.current, tileMetric, currency)}
            isSelected={hasChart && tileMetric === metric}
            onPress={hasChart ? () => setMetric(tileMetric) : undefined}
            footer={
              <ChangeIndicator
                change={getRowChange(row, tileMetric)}
                currency={tileMetric === 'units' ? undefined : currency}
              />
            }
          />
        ))}
      </FigureGrid>
      {!report.isUploadOnly && row.current.covered_revenue_amount < row.current.revenue_amount && (
        <AppText variant="caption" color="secondary">
          {t('detail.partlyCovered')}
        </AppText>
      )}
      {hasChart && (
        <Card
          title={t('detail.byDay', { metric: metricName })}
          detail={
            row.current.covered_revenue_amount > 0
              ? t('detail.margin', { margin: formatMargin(row.current) })
              : undefined
          }
        >
          <LineChart
            series={[{ key: metric, points, hasFill: true }]}
            hasIntegerValues
            formatX={formatDay}
            formatY={(value) => formatMetricValue(metric, value, currency, 'compact')}
            formatReadout={(index) =>
              `${formatDay(index)} · ${formatMetricValue(metric, points[index]?.y ?? null, currency)}`
            }
            summary={t('dashboard:chart.summary', {
              metric: metricName,
              range: formatDateRange(current.range),
              value: formatFigure(row.current, metric, currency),
            })}
          />
        </Card>
      )}
    </>
  );
}

import { FigureGrid } from '@/components/sales/FigureGrid';
import { useIsWide } from '@/hooks/useIsWide';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExplanationSheet } from '@/components/common/ExplanationSheet';
import { StatTile } from '@/components/common/StatTile';
import { MetricChange } from '@/components/dashboard/MetricChange';
import { listRankingMetrics } from '@/lib/analytics/rankingText';
import { explainMetric } from '@/lib/sales/explanation';
import { formatMetricFigure, type Metric } from '@/lib/sales/metrics';
import type { SalesReport } from '@/lib/sales/salesReport';

/** The Dashboard's figures, to which the rows of every ranking sum. */
export function RankingSummary({ report }: { report: SalesReport }) {
  const { t } = useTranslation('dashboard');
  const [explainedMetric, setExplainedMetric] = useState<Metric | null>(null);
  const isWide = useIsWide();
  const metrics: Metric[] = [...listRankingMetrics(report)];
  if (report.isUploadOnly) metrics.push('orders');
  else if (isWide) metrics.push('margin');
  return (
    <>
      <FigureGrid figures={metrics.map((metric) => formatMetricFigure(metric, report, 'rounded'))}>
        {metrics.map((metric) => (
          <StatTile
            key={metric}
            label={t(`metrics.${metric}`)}
            value={formatMetricFigure(metric, report, 'rounded')}
            footer={<MetricChange metric={metric} report={report} />}
            onPress={() => setExplainedMetric(metric)}
          />
        ))}
      </FigureGrid>
      {explainedMetric && (
        <ExplanationSheet
          isOpen
          onClose={() => setExplainedMetric(null)}
          title={t(`metrics.${explainedMetric}`)}
          value={formatMetricFigure(explainedMetric, report)}
          description={t(`definitions.${explainedMetric}`)}
          {...explainMetric(explainedMetric, report, t)}
        />
      )}
    </>
  );
}

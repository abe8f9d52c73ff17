import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/common/Grid';
import { StatTile } from '@/components/common/StatTile';
import { MetricChange } from '@/components/dashboard/MetricChange';
import { RANKING_METRICS } from '@/lib/analytics/rankingText';
import { formatMetricFigure } from '@/lib/sales/metrics';
import type { SalesReport } from '@/lib/sales/salesReport';

/** The Dashboard's figures, to which the rows of every ranking sum. */
export function RankingSummary({ report }: { report: SalesReport }) {
  const { t } = useTranslation('dashboard');
  return (
    <Grid minItemWidth={104} gap="sm">
      {RANKING_METRICS.map((metric) => (
        <StatTile
          key={metric}
          label={t(`metrics.${metric}`)}
          value={formatMetricFigure(metric, report, 'rounded')}
          footer={<MetricChange metric={metric} report={report} />}
        />
      ))}
    </Grid>
  );
}

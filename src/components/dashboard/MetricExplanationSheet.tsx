import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ExplanationSheet } from '@/components/common/ExplanationSheet';
import { Stack } from '@/components/common/Stack';
import { useSalesFilters } from '@/hooks/useSalesFilters';
import { formatDateRange } from '@/lib/dates/format';
import { explainMetric } from '@/lib/sales/explanation';
import { formatMetricFigure, getMetricValue, type Metric } from '@/lib/sales/metrics';
import type { SalesReport } from '@/lib/sales/salesReport';

import { MetricSourceButton } from './MetricSourceButton';

type Props = {
  metric: Metric;
  report: SalesReport;
  onClose: () => void;
  onShowOnChart: () => void;
};

export function MetricExplanationSheet({ metric, report, onClose, onShowOnChart }: Props) {
  const { t } = useTranslation('dashboard');
  const { today, channel } = useSalesFilters();
  const isKnown = getMetricValue(metric, report.current.sums, report) !== null;
  return (
    <ExplanationSheet
      isOpen
      onClose={onClose}
      title={t(`metrics.${metric}`)}
      subtitle={`${formatDateRange(report.current.range, today)} · ${t(`channels.${channel}`)}`}
      value={formatMetricFigure(metric, report)}
      description={t(`definitions.${metric}`)}
      {...explainMetric(metric, report, t)}
      footer={
        isKnown && (
          <Stack gap="sm">
            <MetricSourceButton metric={metric} currency={report.currency} onNavigate={onClose} />
            <Button
              variant="secondary"
              icon="analytics-outline"
              label={t('chart.show')}
              onPress={onShowOnChart}
            />
          </Stack>
        )
      }
    />
  );
}

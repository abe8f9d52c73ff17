import type { ComponentProps } from 'react';

import { ChangeIndicator } from '@/components/common/ChangeIndicator';
import { getMetricChange, type Metric, METRIC_UNITS } from '@/lib/sales/metrics';
import type { SalesReport } from '@/lib/sales/salesReport';

type Props = {
  metric: Metric;
  report: SalesReport;
  variant?: ComponentProps<typeof ChangeIndicator>['variant'];
};

export function MetricChange({ metric, report, variant }: Props) {
  return (
    <ChangeIndicator
      change={getMetricChange(metric, report)}
      currency={METRIC_UNITS[metric] === 'money' ? report.currency : undefined}
      isInverted={metric === 'refunds'}
      variant={variant}
    />
  );
}

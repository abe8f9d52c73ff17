import { ChangeIndicator } from '@/components/common/ChangeIndicator';
import { type AdMetric, getAdMetricChange } from '@/lib/ads/adMetrics';
import type { AdComparison } from '@/lib/api/generated';

type Props = {
  metric: AdMetric;
  comparison: AdComparison | null;
  currency: string;
  variant?: 'text' | 'header';
};

export function AdChange({ metric, comparison, currency, variant }: Props) {
  return (
    <ChangeIndicator
      change={comparison && getAdMetricChange(metric, comparison)}
      currency={metric === 'clicks' ? undefined : currency}
      isInverted={metric !== 'sales' && metric !== 'clicks'}
      variant={variant}
    />
  );
}

import { FigureGrid } from '@/components/sales/FigureGrid';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import type { IconName } from '@/components/common/Icon';
import { StatTile } from '@/components/common/StatTile';
import { PendingMark } from '@/components/offline/PendingMark';
import type { Tone } from '@/constants/colors';
import { useIsWide } from '@/hooks/useIsWide';
import {
  formatMetricFigure,
  getMetricValue,
  getPartialCoverage,
  type Metric,
} from '@/lib/sales/metrics';
import type { SalesReport } from '@/lib/sales/salesReport';

import { MetricChange } from './MetricChange';

const METRIC_ICONS: Record<Metric, { icon: IconName; tone: Tone }> = {
  profit: { icon: 'wallet-outline', tone: 'positive' },
  sales: { icon: 'cart-outline', tone: 'info' },
  revenue: { icon: 'cash-outline', tone: 'brand' },
  margin: { icon: 'pie-chart-outline', tone: 'violet' },
  orders: { icon: 'receipt-outline', tone: 'accent' },
  units: { icon: 'cube-outline', tone: 'warning' },
  refunds: { icon: 'return-down-back-outline', tone: 'negative' },
};

function getUnknownReason({ current: { sums }, isUploadOnly }: SalesReport) {
  if (!sums) return 'noData';
  if (isUploadOnly) return 'notInUploads';
  if (sums.revenue_amount === 0) return 'noSales';
  return getPartialCoverage(sums, 'costs') === null ? 'noFees' : 'noCosts';
}

type Props = {
  metrics: readonly Metric[];
  report: SalesReport;
  onExplain: (metric: Metric) => void;
};

export function MetricTiles({ metrics, report, onExplain }: Props) {
  const { t } = useTranslation('dashboard');
  const isWide = useIsWide();
  return (
    <FigureGrid figures={metrics.map((metric) => formatMetricFigure(metric, report, 'rounded'))}>
      {metrics.map((metric) => (
        <StatTile
          key={metric}
          testID={`${metric}-${report.currency}`}
          {...(isWide && METRIC_ICONS[metric])}
          label={t(`metrics.${metric}`)}
          value={formatMetricFigure(metric, report, 'rounded')}
          accessibilityHint={t('explainHint')}
          onPress={() => onExplain(metric)}
          footer={
            <>
              {getMetricValue(metric, report.current.sums, report) === null ? (
                <AppText variant="micro" color="secondary">
                  {t(`unknown.${getUnknownReason(report)}`)}
                </AppText>
              ) : (
                <MetricChange metric={metric} report={report} />
              )}
              {metric === 'profit' && <PendingMark figure="profit" />}
            </>
          }
        />
      ))}
    </FigureGrid>
  );
}

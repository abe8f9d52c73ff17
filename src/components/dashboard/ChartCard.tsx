import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { OptionSheet } from '@/components/common/OptionSheet';
import { Row } from '@/components/common/Row';
import { Switch } from '@/components/common/Switch';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/spacing';
import { useSalesFilters } from '@/hooks/useSalesFilters';
import { formatMetricFigure, getMetricValue, type Metric, METRICS } from '@/lib/sales/metrics';
import type { SalesReport } from '@/lib/sales/salesReport';

import { ComparisonLegend } from './ComparisonLegend';
import { EmptyChart } from './EmptyChart';
import { MetricChart } from './MetricChart';

type Props = { report: SalesReport; metric: Metric; onMetricChange: (metric: Metric) => void };

export function ChartCard({ report, metric, onMetricChange }: Props) {
  const { t } = useTranslation('dashboard');
  const { isComparing, updateFilters } = useSalesFilters();
  const [isChoosing, setIsChoosing] = useState(false);
  const metricName = t(`metrics.${metric}`);
  const isKnown = getMetricValue(metric, report.current.sums, report) !== null;
  const hasPoints = [...report.current.buckets, ...(report.comparison?.buckets ?? [])].some(
    (sums) => getMetricValue(metric, sums, report),
  );

  return (
    <Card style={styles.card}>
      <Row wrap justify="between">
        <Touchable
          aria-label={t('chart.choose', { metric: metricName })}
          onPress={() => setIsChoosing(true)}
          style={styles.title}
        >
          <AppText variant="subheading">{metricName}</AppText>
          <Icon name="chevron-down" size={16} />
        </Touchable>
        <Row>
          <AppText aria-hidden variant="caption" color="secondary">
            {t('comparison.toggle')}
          </AppText>
          <Switch
            label={t('comparison.toggle')}
            value={isComparing}
            onChange={(value) => updateFilters({ isComparing: value })}
          />
        </Row>
      </Row>
      {isKnown && (hasPoints || report.current.sums?.order_count !== 0) ? (
        <MetricChart metric={metric} report={report} />
      ) : (
        <EmptyChart report={report} />
      )}
      <ComparisonLegend report={report} />
      <OptionSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('chart.title')}
        options={METRICS.map((value) => ({
          value,
          label: t(`metrics.${value}`),
          description: formatMetricFigure(value, report),
        }))}
        value={metric}
        onChange={onMetricChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.md },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
  },
});

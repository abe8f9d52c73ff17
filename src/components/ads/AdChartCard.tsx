import { SplitRow } from '@/components/common/SplitRow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChartLegend } from '@/components/charts/ChartLegend';
import { LineChart } from '@/components/charts/LineChart';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Switch } from '@/components/common/Switch';
import { spacing } from '@/constants/spacing';
import { useIsWide } from '@/hooks/useIsWide';
import { useSalesFilters } from '@/hooks/useSalesFilters';
import {
  formatAdAxisValue,
  formatAdMetric,
  getAdMetricValue,
  getPeriodRange,
  MAIN_AD_METRICS,
  type MainAdMetric,
} from '@/lib/ads/adMetrics';
import type { AdPeriod, AdSummary } from '@/lib/api/generated';
import { addDays } from '@/lib/dates/calendar';
import { formatDate, formatDateRange } from '@/lib/dates/format';

type Props = { summary: AdSummary; period: AdPeriod; currency: string };

export function AdChartCard({ summary, period, currency }: Props) {
  const { t } = useTranslation(['ads', 'dashboard']);
  const { isComparing, today, updateFilters } = useSalesFilters();
  const isWide = useIsWide();
  const [metric, setMetric] = useState<MainAdMetric>('spend');
  const { break_even_acos: breakEvenAcos } = summary;
  const hasBreakEvenLine = metric === 'acos' && breakEvenAcos !== null && breakEvenAcos > 0;
  const previous = summary.comparison?.previous;
  const lastIndex = period.days.length - 1;
  // Today's figures are incomplete, which would otherwise read as a drop.
  const todaySpan = {
    key: 'today',
    from: lastIndex - 1,
    to: lastIndex,
    label: t('chart.incomplete'),
    tone: 'neutral',
  } as const;
  const rangeLabel = formatDateRange(getPeriodRange(period), today);

  const listPoints = (source: AdPeriod | undefined) =>
    source?.days.map((day, x) => ({ x, y: getAdMetricValue(metric, day) })) ?? [];
  const formatDay = (index: number) => formatDate(addDays(period.start_date, index), 'short');
  const formatReadout = (index: number) => {
    const [value, earlier] = [period.days[index], previous?.days[index]].map(
      (day) => day && formatAdMetric(metric, day, currency),
    );
    const values = { label: formatDay(index), value };
    return earlier
      ? t('dashboard:chart.comparedReadout', { ...values, previous: earlier })
      : t('dashboard:chart.readout', values);
  };

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('chart.metric')}
        options={MAIN_AD_METRICS.map((value) => ({ value, label: t(`metrics.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      <LineChart
        height={isWide ? 220 : 140}
        series={[
          { key: 'current', points: listPoints(period), hasFill: true },
          { key: 'comparison', points: listPoints(previous), tone: 'accent', isDashed: true },
        ]}
        referenceLines={hasBreakEvenLine ? [{ key: 'breakEven', y: breakEvenAcos }] : undefined}
        spans={period.end_date > today ? [todaySpan] : undefined}
        hasIntegerValues={metric !== 'acos'}
        formatX={formatDay}
        formatY={(value) => formatAdAxisValue(metric, value, currency)}
        formatReadout={formatReadout}
        summary={t('dashboard:chart.summary', {
          metric: t(`metrics.${metric}`),
          range: rangeLabel,
          value: formatAdMetric(metric, period.totals, currency),
        })}
      />
      <SplitRow
        trailing={
          <Row>
            <AppText aria-hidden variant="caption" color="secondary">
              {t('dashboard:comparison.toggle')}
            </AppText>
            <Switch
              label={t('dashboard:comparison.toggle')}
              value={isComparing}
              onChange={(value) => updateFilters({ isComparing: value })}
            />
          </Row>
        }
      >
        <ChartLegend
          items={[
            { label: rangeLabel, tone: 'brand' },
            ...(previous ? [previous] : []).map((entry) => ({
              label: formatDateRange(getPeriodRange(entry), period.start_date),
              tone: 'accent' as const,
            })),
            ...(hasBreakEvenLine
              ? [{ label: t('breakEven.label'), tone: 'neutral' as const }]
              : []),
          ]}
        />
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: spacing.sm } });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Columns } from '@/components/common/Columns';
import { Row } from '@/components/common/Row';
import { spacing } from '@/constants/spacing';
import { useIsWide } from '@/hooks/useIsWide';
import { type Metric, METRICS } from '@/lib/sales/metrics';
import type { SalesReport } from '@/lib/sales/salesReport';

import { ChartCard } from './ChartCard';
import { CoverageNote } from './CoverageNote';
import { MetricTiles } from './MetricTiles';
import { ReportNotices } from './ReportNotices';

type Props = {
  report: SalesReport;
  chartMetric: Metric;
  onChartMetricChange: (metric: Metric) => void;
  onExplain: (metric: Metric) => void;
  /** The metric that the header shows, which then has no tile. */
  heroMetric?: Metric;
  filterRow?: ReactNode;
  /** A card beside the chart on wide windows, and after the tiles on phones. */
  aside?: ReactNode;
};

/** One currency's seven figures and chart. */
export function ReportSection({
  report,
  chartMetric,
  onChartMetricChange,
  onExplain,
  heroMetric,
  filterRow,
  aside,
}: Props) {
  const isWide = useIsWide();
  const chart = (
    <ChartCard report={report} metric={chartMetric} onMetricChange={onChartMetricChange} />
  );
  const tiles = (
    <MetricTiles
      metrics={METRICS.filter((metric) => metric !== heroMetric)}
      report={report}
      onExplain={onExplain}
    />
  );

  if (isWide) {
    return (
      <>
        <View style={filterRow ? styles.overlappingTiles : undefined}>{tiles}</View>
        <Row wrap justify="between" style={styles.wideNotes}>
          <CoverageNote report={report} />
          {filterRow}
        </Row>
        <Columns weights={[2, 1]}>
          {chart}
          {aside}
        </Columns>
        <ReportNotices report={report} />
      </>
    );
  }
  return (
    <>
      {heroMetric && chart}
      {filterRow}
      {tiles}
      <CoverageNote report={report} />
      <ReportNotices report={report} />
      {!heroMetric && chart}
      {aside}
    </>
  );
}

const styles = StyleSheet.create({
  overlappingTiles: { paddingHorizontal: spacing.lg },
  wideNotes: { paddingHorizontal: spacing.lg, marginVertical: -spacing.sm },
});

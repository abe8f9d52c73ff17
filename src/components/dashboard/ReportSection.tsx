import { StyleSheet, View } from 'react-native';

import { InsightCards } from '@/components/analytics/InsightCards';
import { UpgradeCard } from '@/components/analytics/UpgradeCard';
import { AttentionCard } from '@/components/attention/AttentionCard';
import { Columns } from '@/components/common/Columns';
import { Row } from '@/components/common/Row';
import { NetProfitLink } from '@/components/profitAndLoss/NetProfitLink';
import { spacing } from '@/constants/spacing';
import { useHasAccess } from '@/hooks/useAccess';
import { useIsWide } from '@/hooks/useIsWide';
import { getHeroMetric, type Metric, METRICS } from '@/lib/sales/metrics';
import type { SalesReport } from '@/lib/sales/salesReport';

import { ChartCard } from './ChartCard';
import { CoverageNote } from './CoverageNote';
import { FilterRow } from './FilterRow';
import { MetricTiles } from './MetricTiles';
import { ReportNotices } from './ReportNotices';

type Props = {
  report: SalesReport;
  chartMetric: Metric;
  onChartMetricChange: (metric: Metric) => void;
  onExplain: (metric: Metric) => void;
  /** False for one of the groups under "All marketplaces", which share their filters. */
  isOnlyReport?: boolean;
};

/** One currency's seven figures and chart, which need no request, and the cards that do. */
export function ReportSection({
  report,
  chartMetric,
  onChartMetricChange,
  onExplain,
  isOnlyReport = false,
}: Props) {
  const isWide = useIsWide();
  const hasInsights = useHasAccess({ tier: 'starter' });
  const aside = hasInsights ? (
    <AttentionCard currency={report.currency} />
  ) : (
    <UpgradeCard isUploadOnly={report.isUploadOnly} />
  );
  const insights = hasInsights && <InsightCards report={report} />;
  const filterRow = isOnlyReport && <FilterRow />;
  // A phone shows the leading figure in the header, and with one currency the net profit too.
  const heroMetric = isWide ? undefined : getHeroMetric(report);
  const netProfit = (isWide || !isOnlyReport) && <NetProfitLink report={report} />;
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
        <View style={isOnlyReport ? styles.overlappingTiles : undefined}>{tiles}</View>
        <Row wrap justify="between" style={styles.wideNotes}>
          <Row wrap gap="lg">
            {netProfit}
            <CoverageNote report={report} />
          </Row>
          {filterRow}
        </Row>
        <ReportNotices report={report} />
        <Columns weights={[2, 1]}>
          {chart}
          {aside}
        </Columns>
        {insights}
      </>
    );
  }
  return (
    <>
      {isOnlyReport && chart}
      {filterRow}
      {tiles}
      {netProfit}
      <CoverageNote report={report} />
      <ReportNotices report={report} />
      {!isOnlyReport && chart}
      {aside}
      {insights}
    </>
  );
}

const styles = StyleSheet.create({
  overlappingTiles: { paddingHorizontal: spacing.lg },
  wideNotes: { paddingHorizontal: spacing.lg, marginVertical: -spacing.sm },
});

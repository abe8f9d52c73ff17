import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { FilterRow } from '@/components/dashboard/FilterRow';
import { ImportBanner } from '@/components/dashboard/ImportBanner';
import { MetricExplanationSheet } from '@/components/dashboard/MetricExplanationSheet';
import { MetricHero } from '@/components/dashboard/MetricHero';
import { ReportSection } from '@/components/dashboard/ReportSection';
import { SalesHeaderControls } from '@/components/sales/SalesHeaderControls';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { RefusalState } from '@/components/shell/RefusalState';
import { useAccessRefusal } from '@/hooks/useAccess';
import { useRefreshAccount, useSync } from '@/hooks/useAccount';
import { useIsWide } from '@/hooks/useIsWide';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { useSalesFilters } from '@/hooks/useSalesFilters';
import { getMarketplaceName } from '@/lib/account/marketplaceName';
import { formatLastUpdate } from '@/lib/sales/lastUpdate';
import { getMetricValue, type Metric } from '@/lib/sales/metrics';
import { buildSalesReports, type SalesReport } from '@/lib/sales/salesReport';

/** Profit leads, unless it is unknown while sales are known. */
function getHeroMetric(report: SalesReport): Metric {
  const { sums } = report.current;
  const isProfitUnknown = sums !== null && getMetricValue('profit', sums, report) === null;
  return report.isUploadOnly || isProfitUnknown ? 'sales' : 'profit';
}

export default function DashboardScreen() {
  const { t } = useTranslation('dashboard');
  const refusal = useAccessRefusal({ store: 'any' });
  const refreshAccount = useRefreshAccount();
  const isWide = useIsWide();
  const sync = useSync();
  const scope = useMarketplaceScope();
  const { period, channel, isComparing, comparisonKind } = useSalesFilters();
  const [chartMetric, setChartMetric] = useState<Metric>('revenue');
  const [explained, setExplained] = useState<{ metric: Metric; currency: string } | null>(null);

  const reports = buildSalesReports(sync, scope.marketplaces, {
    period,
    channel,
    isComparing,
    comparisonKind,
  });
  const onlyReport = reports.length === 1 ? reports[0] : undefined;
  const explainedReport = reports.find(({ currency }) => currency === explained?.currency);
  const heroMetric = onlyReport && !isWide ? getHeroMetric(onlyReport) : undefined;
  const getReportProps = (report: SalesReport) => ({
    report,
    chartMetric,
    onChartMetricChange: setChartMetric,
    onExplain: (metric: Metric) => setExplained({ metric, currency: report.currency }),
  });

  if (refusal || reports.length === 0) {
    return (
      <Screen
        level="tab"
        title={t('title')}
        isCentered
        subtitle={refusal ? t('noStore') : undefined}
        banner={<ImportBanner />}
        onRefresh={refreshAccount}
      >
        {refusal ? (
          <RefusalState refusal={refusal} />
        ) : (
          <EmptyState
            icon="hourglass-outline"
            title={t('waiting.title')}
            message={t('waiting.message')}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      level="tab"
      title={t('title')}
      subtitle={t('subtitle', {
        scope: scope.label,
        time: formatLastUpdate(sync, scope.marketplaces),
      })}
      actions={<MarketplaceButton />}
      headerContent={<SalesHeaderControls />}
      hero={
        onlyReport &&
        heroMetric && <MetricHero metric={heroMetric} {...getReportProps(onlyReport)} />
      }
      hasOverlap={onlyReport !== undefined}
      banner={<ImportBanner />}
      onRefresh={refreshAccount}
    >
      {onlyReport ? (
        <ReportSection
          {...getReportProps(onlyReport)}
          heroMetric={heroMetric}
          filterRow={<FilterRow />}
        />
      ) : (
        <>
          <FilterRow />
          {reports.map((report) => (
            <Fragment key={report.currency}>
              <SectionHeader
                title={report.marketplaces
                  .map((marketplace) => getMarketplaceName(marketplace.country_code))
                  .join(', ')}
                detail={report.currency}
              />
              <ReportSection {...getReportProps(report)} />
            </Fragment>
          ))}
        </>
      )}
      {explained && explainedReport && (
        <MetricExplanationSheet
          metric={explained.metric}
          report={explainedReport}
          onClose={() => setExplained(null)}
          onShowOnChart={() => {
            setChartMetric(explained.metric);
            setExplained(null);
          }}
        />
      )}
    </Screen>
  );
}

import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { CurrencyHero } from '@/components/dashboard/CurrencyHero';
import { FilterRow } from '@/components/dashboard/FilterRow';
import { ImportBanner } from '@/components/dashboard/ImportBanner';
import { MetricExplanationSheet } from '@/components/dashboard/MetricExplanationSheet';
import { MetricHero } from '@/components/dashboard/MetricHero';
import { ReportSection } from '@/components/dashboard/ReportSection';
import { CurrencyHeader } from '@/components/sales/CurrencyHeader';
import { SalesHeaderControls } from '@/components/sales/SalesHeaderControls';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { RefusalState } from '@/components/shell/RefusalState';
import { useAccessRefusal } from '@/hooks/useAccess';
import { useRefreshAccount, useSync } from '@/hooks/useAccount';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsWide } from '@/hooks/useIsWide';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { useSalesFilters } from '@/hooks/useSalesFilters';
import { formatAge } from '@/lib/dates/formatAge';
import { getLastUpdateTime } from '@/lib/sales/lastUpdate';
import { type Metric } from '@/lib/sales/metrics';
import { buildSalesReports, type SalesReport } from '@/lib/sales/salesReport';

export default function DashboardScreen() {
  const { t } = useTranslation('dashboard');
  const refusal = useAccessRefusal({ store: 'any' });
  const refreshAccount = useRefreshAccount();
  const isWide = useIsWide();
  const sync = useSync();
  const currentTime = useCurrentTime();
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
        age: formatAge(getLastUpdateTime(sync, scope.marketplaces), currentTime),
      })}
      actions={<MarketplaceButton />}
      headerContent={<SalesHeaderControls />}
      hero={
        onlyReport ? (
          !isWide && <MetricHero {...getReportProps(onlyReport)} />
        ) : (
          <CurrencyHero
            reports={reports}
            onExplain={(metric, currency) => setExplained({ metric, currency })}
          />
        )
      }
      hasOverlap={onlyReport !== undefined}
      banner={<ImportBanner />}
      onRefresh={refreshAccount}
    >
      {onlyReport ? (
        <ReportSection {...getReportProps(onlyReport)} isOnlyReport />
      ) : (
        <>
          <FilterRow />
          {reports.map((report) => (
            <Fragment key={report.currency}>
              <CurrencyHeader currency={report.currency} />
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

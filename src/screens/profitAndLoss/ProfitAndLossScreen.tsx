import { Columns } from '@/components/common/Columns';
import type { ScreenProps } from '@/components/common/screenTypes';
import { CardState } from '@/components/analytics/CardState';
import { CurrencyGroups } from '@/components/analytics/CurrencyGroups';
import { Card } from '@/components/common/Card';
import { MonthlyChart } from '@/components/profitAndLoss/MonthlyChart';
import { RevenueUseBar } from '@/components/profitAndLoss/RevenueUseBar';
import { useRefreshAccount } from '@/hooks/useAccount';
import { useStatements } from '@/hooks/useStatements';
import { getHistory } from '@/lib/sales/history';
import { navigationRef } from '@/navigation/navigate';
import { useTranslation } from 'react-i18next';

import { CurrencyChips } from '@/components/analytics/CurrencyChips';
import { CurrencyScope } from '@/components/analytics/CurrencyScope';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { HistoryNotice } from '@/components/dashboard/HistoryNotice';
import { ExportButton } from '@/components/exports/ExportButton';
import { MonthlyStatements } from '@/components/profitAndLoss/MonthlyStatements';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { ScreenState } from '@/components/shell/ScreenState';
import { useIsDemo } from '@/hooks/useAccess';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { useServerToday } from '@/hooks/useServerToday';
import { convertToQueryParameters } from '@/lib/analytics/periodArguments';
import { listStatementYears } from '@/lib/profitAndLoss/statementRange';
import type { SalesReport } from '@/lib/sales/salesReport';
import { useRouteParams } from '@/navigation/useRouteParams';

const RECENT_MONTHS = 'recent';

type StatementProps = { report: SalesReport; year: number | null };

export default function ProfitAndLossScreen() {
  const { t } = useTranslation('profitAndLoss');
  const params = useRouteParams('ProfitAndLoss');
  const { marketplaces, label } = useMarketplaceScope();
  const today = useServerToday();
  const refreshAccount = useRefreshAccount();
  const years = useIsDemo() ? [] : listStatementYears(getHistory(marketplaces), today);
  const year = years.find((candidate) => String(candidate) === params?.year) ?? null;

  const screenProps: ScreenProps = {
    level: 'section',
    title: t('title'),
    subtitle: label,
    headerContent: years.length > 0 && (
      <SegmentedControl
        variant="header"
        options={[
          { value: RECENT_MONTHS, label: t('lastTwelveMonths') },
          ...years.map((value) => ({ value: String(value), label: String(value) })),
        ]}
        value={String(year ?? RECENT_MONTHS)}
        onChange={(value) =>
          navigationRef.setParams({ year: value === RECENT_MONTHS ? undefined : value })
        }
      />
    ),
  };

  const renderOverview = (reports: SalesReport[]) => (
    <Screen {...screenProps} actions={<MarketplaceButton />} onRefresh={refreshAccount}>
      <CurrencyChips hasOverview value={null} />
      <CurrencyGroups reports={reports} linkLabel={t('statement')}>
        {(report) => <StatementSummary report={report} year={year} />}
      </CurrencyGroups>
    </Screen>
  );

  return (
    <CurrencyScope
      level="section"
      title={t('title')}
      currency={params?.currency}
      renderOverview={renderOverview}
    >
      {(report) => <StatementScreen report={report} year={year} screenProps={screenProps} />}
    </CurrencyScope>
  );
}

function StatementSummary({ report, year }: StatementProps) {
  const { query, range } = useStatements(report, year);
  return (
    <>
      <HistoryNotice history={report.history} range={range} canUpload={report.isUploadOnly} />
      <Card>
        <CardState query={query}>
          {(statements) => (
            <>
              <MonthlyChart statements={statements} />
              <RevenueUseBar statement={statements.total} />
            </>
          )}
        </CardState>
      </Card>
    </>
  );
}

function StatementScreen({
  report,
  year,
  screenProps,
}: StatementProps & { screenProps: ScreenProps }) {
  const { query, range, filters } = useStatements(report, year);
  return (
    <Screen
      {...screenProps}
      onRefresh={query.refetch}
      actions={
        <>
          <ExportButton
            path="/exports/profit-and-loss"
            params={convertToQueryParameters(filters)}
            fileName="profit-and-loss.csv"
          />
          <MarketplaceButton />
        </>
      }
    >
      <CurrencyChips hasOverview value={report.currency} />
      <HistoryNotice history={report.history} range={range} canUpload={report.isUploadOnly} />
      <ScreenState
        query={query}
        skeleton={
          <Columns weights={[3, 2]}>
            <SkeletonCard height={220} />
            <SkeletonCard height={360} />
          </Columns>
        }
      >
        {(statements) => <MonthlyStatements statements={statements} report={report} />}
      </ScreenState>
    </Screen>
  );
}

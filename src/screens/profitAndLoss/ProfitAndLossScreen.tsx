import { useState } from 'react';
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
import { useGetProfitAndLossQuery } from '@/lib/api/generated';
import { getStatementRange, listStatementYears } from '@/lib/profitAndLoss/statementRange';
import type { SalesReport } from '@/lib/sales/salesReport';
import { useRouteParams } from '@/navigation/useRouteParams';

const RECENT_MONTHS = 'recent';

export default function ProfitAndLossScreen() {
  const { t } = useTranslation('profitAndLoss');
  const params = useRouteParams('ProfitAndLoss');
  return (
    <CurrencyScope level="section" title={t('title')} currency={params?.currency}>
      {(report) => <ProfitAndLoss report={report} />}
    </CurrencyScope>
  );
}

function ProfitAndLoss({ report }: { report: SalesReport }) {
  const { t } = useTranslation('profitAndLoss');
  const { marketplaceId, label } = useMarketplaceScope();
  const today = useServerToday();
  const isDemo = useIsDemo();
  const [selection, setSelection] = useState(RECENT_MONTHS);
  const { currency, history } = report;
  const years = isDemo ? [] : listStatementYears(history, today);
  const year = years.find((candidate) => String(candidate) === selection) ?? null;
  const range = getStatementRange(year, history, today);
  const filters = { currency, marketplaceId, startDate: range.start, endDate: range.end };
  const query = useGetProfitAndLossQuery(filters);

  return (
    <Screen
      level="section"
      title={t('title')}
      subtitle={label}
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
      headerContent={
        years.length > 0 && (
          <SegmentedControl
            variant="header"
            options={[
              { value: RECENT_MONTHS, label: t('lastTwelveMonths') },
              ...years.map((value) => ({ value: String(value), label: String(value) })),
            ]}
            value={year === null ? RECENT_MONTHS : selection}
            onChange={setSelection}
          />
        )
      }
    >
      <CurrencyChips value={currency} />
      <HistoryNotice history={history} range={range} canUpload={report.isUploadOnly} />
      <ScreenState
        query={query}
        skeleton={
          <>
            <SkeletonCard height={220} />
            <SkeletonCard height={360} />
          </>
        }
      >
        {(statements) => <MonthlyStatements statements={statements} report={report} />}
      </ScreenState>
    </Screen>
  );
}

import { CoverageNote } from '@/components/dashboard/CoverageNote';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { DataTable } from '@/components/common/DataTable';
import { Screen } from '@/components/common/Screen';
import type { ScreenProps } from '@/components/common/screenTypes';
import { ReportHistoryNotice } from '@/components/dashboard/ReportNotices';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { useRefreshAccount } from '@/hooks/useAccount';
import { usePagedList } from '@/hooks/usePagedList';
import { usePeriodArguments } from '@/hooks/usePeriodArguments';
import { api, type RankingDimension, type RefundFigures } from '@/lib/api/generated';
import type { SalesReport } from '@/lib/sales/salesReport';

import { CardState } from './CardState';
import { CurrencyChips } from './CurrencyChips';
import { CurrencyGroups } from './CurrencyGroups';
import { CustomerSummaryTiles } from './CustomerSummaryTiles';
import { FilterBar } from './FilterBar';
import { getRankingListProps } from './rankingListProps';
import { RankingSummary } from './RankingSummary';
import { getRefundListProps } from './refundListProps';
import { RefundSheet } from './RefundSheet';
import { RefundTiles } from './RefundSummary';

const SHOWN_ROW_COUNT = 3;

function EmptyNote({ text }: { text: string }) {
  return (
    <AppText variant="label" color="secondary">
      {text}
    </AppText>
  );
}

function TopRanking({ report, dimension }: { report: SalesReport; dimension: RankingDimension }) {
  const { t } = useTranslation('analytics');
  const list = usePagedList(api.endpoints.listRanking, {
    ...usePeriodArguments(report),
    dimension,
    sort: 'revenue',
    direction: 'desc',
  });
  const customers = list.currentData?.customers;
  return (
    <>
      {dimension !== 'customer' && <RankingSummary report={report} />}
      {customers && <CustomerSummaryTiles summary={customers} />}
      <CoverageNote report={report} />
      <ReportHistoryNotice report={report} />

      <Card>
        <CardState query={list}>
          {({ items }) =>
            items.length > 0 ? (
              <DataTable
                {...getRankingListProps(dimension, report, { hasShare: true })}
                items={items.slice(0, SHOWN_ROW_COUNT)}
              />
            ) : (
              <EmptyNote text={t('empty.title')} />
            )
          }
        </CardState>
      </Card>
    </>
  );
}

function TopRefunds({ report }: { report: SalesReport }) {
  const { t } = useTranslation('analytics', { keyPrefix: 'refunds' });
  const [explained, setExplained] = useState<RefundFigures | null>(null);
  const list = usePagedList(api.endpoints.listRefundRates, {
    ...usePeriodArguments(report),
    sort: 'units',
    direction: 'desc',
  });
  const page = list.currentData;
  const { currency } = report;
  return (
    <>
      {page && page.items.length > 0 && (
        <RefundTiles page={page} currency={currency} onExplain={() => setExplained(page.totals)} />
      )}
      <Card>
        <CardState query={list}>
          {({ items }) =>
            items.length > 0 ? (
              <DataTable
                {...getRefundListProps(currency)}
                items={items.slice(0, SHOWN_ROW_COUNT)}
                onPressRow={setExplained}
              />
            ) : (
              <EmptyNote text={t(report.isUploadOnly ? 'uploadOnly.title' : 'empty.title')} />
            )
          }
        </CardState>
      </Card>
      {explained && (
        <RefundSheet figures={explained} currency={currency} onClose={() => setExplained(null)} />
      )}
    </>
  );
}

type Props = {
  tab: RankingDimension | 'refunds';
  reports: readonly SalesReport[];
  screenProps: ScreenProps;
};

/** The totals and the first rows of every currency. A complete list would hide the later groups. */
export function AnalyticsOverview({ tab, reports, screenProps }: Props) {
  const { t } = useTranslation('common');
  const refreshAccount = useRefreshAccount();
  return (
    <Screen {...screenProps} actions={<MarketplaceButton />} onRefresh={refreshAccount}>
      {reports[0] && (
        <FilterBar report={reports[0]} currencyChips={<CurrencyChips hasOverview value={null} />} />
      )}
      <CurrencyGroups reports={reports} linkLabel={t('actions.seeAll')}>
        {(report) =>
          tab === 'refunds' ? (
            <TopRefunds report={report} />
          ) : (
            <TopRanking report={report} dimension={tab} />
          )
        }
      </CurrencyGroups>
    </Screen>
  );
}

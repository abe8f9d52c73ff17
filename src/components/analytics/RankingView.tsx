import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/components/common/ListScreen';
import type { ScreenProps } from '@/components/common/screenTypes';
import { SearchField } from '@/components/common/SearchField';
import { CoverageNote } from '@/components/dashboard/CoverageNote';
import { ReportHistoryNotice } from '@/components/dashboard/ReportNotices';
import { ExportButton } from '@/components/exports/ExportButton';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePagedList } from '@/hooks/usePagedList';
import { usePeriodArguments } from '@/hooks/usePeriodArguments';
import { convertToQueryParameters } from '@/lib/analytics/periodArguments';
import { listRankingMetrics } from '@/lib/analytics/rankingText';
import { api, type RankingDimension } from '@/lib/api/generated';
import type { SalesReport } from '@/lib/sales/salesReport';

import { CurrencyChips } from './CurrencyChips';
import { CustomerSummaryTiles } from './CustomerSummaryTiles';
import { FilterBar } from './FilterBar';
import { DIMENSION_ICONS, getRankingListProps } from './rankingListProps';
import { RankingSummary } from './RankingSummary';
import { SortChip } from './SortChip';
import { UnknownRankingNotice } from './UnknownRankingNotice';
import { useListSort } from './useListSort';

type Props = { dimension: RankingDimension; report: SalesReport; screenProps: ScreenProps };

export function RankingView({ dimension, report, screenProps }: Props) {
  const { t } = useTranslation(['analytics', 'dashboard']);
  const metrics = listRankingMetrics(report);
  const { sort, sortArguments, selectKey, onSortChange } = useListSort(metrics);
  const [searchTexts, setSearchTexts] = useState<Partial<Record<RankingDimension, string>>>({});
  const setSearchText = (text: string) => setSearchTexts({ ...searchTexts, [dimension]: text });
  const search = useDebouncedValue(searchTexts)[dimension]?.trim() || undefined;
  const filters = { ...usePeriodArguments(report), dimension, search, ...sortArguments };
  const list = usePagedList(api.endpoints.listRanking, filters);
  const customers = list.currentData?.customers;

  return (
    <ListScreen
      {...screenProps}
      {...list.listProps}
      {...getRankingListProps(dimension, report, { metric: sort.key, hasShare: true })}
      // Rows of the previous filters would show under the new dimension and currency.
      items={list.currentData?.items}
      sort={sort}
      onSortChange={onSortChange}
      actions={
        <>
          <ExportButton
            path="/exports/rankings"
            params={convertToQueryParameters(filters)}
            fileName={`${dimension}-ranking.csv`}
          />
          <MarketplaceButton />
        </>
      }
      placeholder={
        <ScreenState
          query={list}
          onClearFilters={search ? () => setSearchText('') : undefined}
          empty={{
            icon: DIMENSION_ICONS[dimension].icon,
            title: t('empty.title'),
            message: t('empty.message'),
          }}
        />
      }
      listFooter={<RefreshErrorBanner query={list} />}
    >
      {dimension !== 'customer' && (
        <SearchField
          value={searchTexts[dimension] ?? ''}
          onChangeText={setSearchText}
          placeholder={t(`search.${dimension}`)}
        />
      )}
      <FilterBar
        report={report}
        currencyChips={<CurrencyChips hasOverview value={report.currency} />}
      >
        <SortChip
          options={metrics.map((value) => ({
            value,
            label: t(`dashboard:metrics.${value}`),
          }))}
          value={sort.key}
          onChange={selectKey}
        />
      </FilterBar>
      {/* These figures cover every row, and would push the matches behind the keyboard. */}
      {!search && (
        <>
          {dimension !== 'customer' && <RankingSummary report={report} />}
          {customers && <CustomerSummaryTiles summary={customers} />}
          <CoverageNote report={report} />
        </>
      )}
      <ReportHistoryNotice report={report} />
      <UnknownRankingNotice
        dimension={dimension}
        rows={list.currentData?.items ?? []}
        report={report}
      />
    </ListScreen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ChipGroup } from '@/components/common/ChipGroup';
import { ListScreen } from '@/components/common/ListScreen';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { usePagedList } from '@/hooks/usePagedList';
import { useServerSort } from '@/hooks/useServerSort';
import { useServerToday } from '@/hooks/useServerToday';
import { api, type LostSalesPeriod, type StockoutRow } from '@/lib/api/generated';
import { getCountValues, getStockKey } from '@/lib/inventory/format';

import { LostSalesCards } from './LostSalesCards';
import { STOCKOUT_SORTS, StockoutListRow, useStockoutColumns } from './StockoutRows';
import { StockoutSheet } from './StockoutSheet';
import type { InventoryViewProps } from './viewTypes';

const PERIODS: LostSalesPeriod[] = [30, 90, 365];

export function LostSalesView({ frame, marketplaceId }: InventoryViewProps) {
  const { t } = useTranslation('inventory', { keyPrefix: 'lost' });
  const today = useServerToday();
  const columns = useStockoutColumns(today);
  const [dayCount, setDayCount] = useState<LostSalesPeriod>(30);
  const [explainedRow, setExplainedRow] = useState<StockoutRow | null>(null);
  const { sortArguments, sortProps } = useServerSort(STOCKOUT_SORTS, {
    sort: 'date',
    direction: 'desc',
  });
  const list = usePagedList(api.endpoints.listLostSales, {
    marketplaceId,
    dayCount,
    ...sortArguments,
  });
  // Another period's rows would contradict the selected chip while this one loads, but rows in
  // another order stay, so that sorting keeps the scroll position.
  const scope = `${marketplaceId}:${dayCount}`;
  const [loadedScope, setLoadedScope] = useState<string>();
  if (list.currentData && loadedScope !== scope) setLoadedScope(scope);
  const page = loadedScope === scope ? list.data : undefined;
  const rows = page?.items ?? [];

  const isGrouped = sortArguments?.sort === 'date' && sortArguments.direction === 'desc';
  const groups = [
    { key: 'open', title: t('groups.open'), items: rows.filter((row) => !row.last_date) },
    { key: 'past', title: t('groups.past'), items: rows.filter((row) => row.last_date) },
  ];
  const ungroupedSection = {
    key: 'all',
    title: t('stockouts', getCountValues(page?.stockout_count ?? 0)),
    items: rows,
  };

  return (
    <>
      <ListScreen
        {...frame}
        {...list.listProps}
        {...sortProps}
        sections={isGrouped ? groups : [ungroupedSection]}
        getKey={(row) => `${getStockKey(row)}:${row.start_date}`}
        renderRow={(row) => <StockoutListRow row={row} today={today} />}
        onPressRow={setExplainedRow}
        columns={columns}
        listFooter={
          rows.length > 0 && (
            <>
              <RefreshErrorBanner query={list} />
              <AppText variant="caption" color="secondary">
                {t('note')}
              </AppText>
            </>
          )
        }
        placeholder={
          <ScreenState
            query={list}
            skeleton={<SkeletonCard height={260} />}
            empty={{
              icon: 'checkmark-circle-outline',
              tone: 'positive',
              title: t('empty.title'),
              message: t('empty.message'),
            }}
          />
        }
      >
        <ChipGroup
          options={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
          value={dayCount}
          onChange={setDayCount}
        />
        {page && rows.length > 0 && <LostSalesCards page={page} dayCount={dayCount} />}
      </ListScreen>
      {explainedRow && (
        <StockoutSheet row={explainedRow} today={today} onClose={() => setExplainedRow(null)} />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ListScreen } from '@/components/common/ListScreen';
import { SkeletonTiles } from '@/components/common/SkeletonTiles';
import type { TableSort } from '@/components/common/tableTypes';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useIsWide } from '@/hooks/useIsWide';
import { usePagedList } from '@/hooks/usePagedList';
import { api, useGetInventorySummaryQuery } from '@/lib/api/generated';
import type { StockOrder } from '@/lib/inventory/filters';
import { formatCount, getStockKey } from '@/lib/inventory/format';

import { BulkLeadTimeCard, LeadTimeBanner } from './LeadTimePrompts';
import { openForecast } from './openForecast';
import { RestockLink } from './RestockLink';
import { StockListRow } from './StockListRow';
import { StockSummaryTiles } from './StockSummaryTiles';
import { useStockColumns } from './useStockColumns';
import type { FilteredViewProps } from './viewTypes';

type Props = FilteredViewProps & { order: StockOrder; onOrderChange: (order: StockOrder) => void };

export function StockView(props: Props) {
  const { frame, criteria, filterBar, onClearFilters, order, onOrderChange } = props;
  const { t } = useTranslation('inventory');
  const isWide = useIsWide();
  const columns = useStockColumns();
  const summaryQuery = useGetInventorySummaryQuery({ marketplaceId: criteria.marketplaceId });
  const list = usePagedList(api.endpoints.listStock, { ...criteria, ...order });
  const summary = onClearFilters ? undefined : summaryQuery.currentData;
  const hasRows = list.listProps.items.length > 0;

  const restockUrgency = list.data?.urgency_counts.find(
    ({ urgency, count }) => count > 0 && (urgency === 'order_now' || urgency === 'order_soon'),
  )?.urgency;
  const groups = list.data?.urgency_counts.map(({ urgency, count }) => ({
    key: urgency,
    title: t(`status.${urgency}`),
    detail: formatCount('skus', count),
    action: urgency === restockUrgency && <RestockLink />,
    items: list.listProps.items.filter((row) => row.urgency === urgency),
  }));
  const ungroupedSection = {
    key: 'all',
    title: formatCount('skus', list.data?.sku_count ?? 0),
    action: restockUrgency && <RestockLink />,
    items: list.listProps.items,
  };
  const changeSort = ({ key, direction }: TableSort) => {
    const column = columns.find((candidate) => candidate.key === key);
    if (column) onOrderChange({ sort: column.key, direction });
  };

  return (
    <ListScreen
      {...frame}
      {...list.listProps}
      sections={order.sort === 'urgency' ? groups : [ungroupedSection]}
      getKey={getStockKey}
      renderRow={(row) => <StockListRow row={row} />}
      onPressRow={openForecast}
      columns={columns}
      sort={{ key: order.sort, direction: order.direction }}
      onSortChange={changeSort}
      onRefresh={() => Promise.all([list.refetch(), summaryQuery.refetch()])}
      listFooter={
        <>
          <RefreshErrorBanner query={list} />
          {hasRows && !isWide && (
            <AppText variant="caption" color="secondary">
              {t('stock.note')}
            </AppText>
          )}
        </>
      }
      placeholder={<ScreenState query={list} onClearFilters={onClearFilters} />}
    >
      {filterBar}
      {summaryQuery.isLoading && <SkeletonTiles tileCount={2} />}
      {summary && <StockSummaryTiles summary={summary} />}
      {summary && <LeadTimeBanner skuCount={summary.missing_lead_time_count} />}
      {criteria.isLeadTimeSet === false && hasRows && <BulkLeadTimeCard />}
    </ListScreen>
  );
}

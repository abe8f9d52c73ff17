import { useState } from 'react';

import type { TableSort } from '@/components/common/tableTypes';
import { api } from '@/lib/api/generated';
import { getOrderArguments, type OrderFilters } from '@/lib/orders/orderFilters';
import { groupOrdersByDay } from '@/lib/orders/orderSections';
import { matchesChannel } from '@/lib/sales/totals';

import { useSync } from './useAccount';
import { useIsWide } from './useIsWide';
import { useMarketplaceScope } from './useMarketplaceScope';
import { usePagedList } from './usePagedList';
import { useServerToday } from './useServerToday';

const NEWEST_FIRST: TableSort = { key: 'time', direction: 'desc' };

/** The orders that `filters` and `search` select: by day, or as one list when sorted by total. */
export function useOrderList(filters: OrderFilters, search: string) {
  const isWide = useIsWide();
  const { daily_totals: dailyTotals } = useSync();
  const { marketplaceId, currencies } = useMarketplaceScope();
  const today = useServerToday();
  const [selectedSort, setSort] = useState(NEWEST_FIRST);

  const filterArguments = getOrderArguments(filters, { search, marketplaceId, today });
  // Totals of different currencies have no order. A search for one order has no marketplace.
  const currency = currencies.length === 1 ? currencies[0] : filterArguments.currency;
  const canSortByTotal = currency !== undefined && filterArguments.marketplaceId === marketplaceId;
  const isSortAvailable = isWide && (selectedSort.key === 'time' || canSortByTotal);
  const sort = isSortAvailable ? selectedSort : NEWEST_FIRST;
  const isByTotal = sort.key === 'total';
  const query = usePagedList(api.endpoints.listOrders, {
    ...filterArguments,
    // The default order adds no argument, so that it finds the prefetched page.
    ...(isByTotal && { sort: 'total', direction: sort.direction, currency }),
    ...(!isByTotal && sort.direction === 'asc' && { sort: 'time', direction: 'asc' }),
  });

  const hasWholeDays = filters.status === 'all' && !search && filters.productId === undefined;
  const dayTotals = hasWholeDays
    ? dailyTotals.filter(
        (row) =>
          matchesChannel(row, filters.channel) &&
          (marketplaceId === undefined || row.marketplace_id === marketplaceId) &&
          (currency === undefined || row.currency === currency),
      )
    : [];
  const { items } = query.listProps;

  return {
    query,
    filterArguments,
    hasWholeDays,
    sections: isByTotal ? [{ key: 'all', items }] : groupOrdersByDay(items, today, dayTotals),
    sort,
    sortableKeys: canSortByTotal ? ['time', 'total'] : ['time'],
    setSort,
    resetSort: () => setSort(NEWEST_FIRST),
  };
}

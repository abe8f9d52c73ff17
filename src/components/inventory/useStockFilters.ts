import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import {
  buildStockCriteria,
  NO_STOCK_FILTERS,
  STOCK_STATUSES,
  type StockFilters,
} from '@/lib/inventory/filters';
import { navigate } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

/** The Inventory screen's search and filters. The status is a route parameter, so links can set it. */
export function useStockFilters(marketplaceId: string | undefined) {
  const params = useRouteParams('Inventory');
  const [search, setSearch] = useState('');
  const [otherFilters, setOtherFilters] = useState<Omit<StockFilters, 'status'>>({});
  const debouncedSearch = useDebouncedValue(search);
  const status = STOCK_STATUSES.find((candidate) => candidate === params?.status);
  const filters: StockFilters = { ...otherFilters, status };

  const changeFilters = (changes: StockFilters) => {
    const { status: nextStatus, ...nextFilters } = { ...filters, ...changes };
    setOtherFilters(nextFilters);
    if (nextStatus !== status) navigate('Inventory', { ...params, status: nextStatus });
  };

  return {
    search,
    setSearch,
    filters,
    changeFilters,
    hasFilters: Object.values(filters).some(Boolean),
    criteria: buildStockCriteria(filters, debouncedSearch, marketplaceId),
    clearAll: () => {
      setSearch('');
      changeFilters(NO_STOCK_FILTERS);
    },
  };
}

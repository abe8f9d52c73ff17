import { getComparisonRange, resolvePeriod } from '@/lib/dates/periods';
import { coversRange, getDefaultPeriod, getHistory } from '@/lib/sales/history';
import { getLocalMinute } from '@/lib/sales/salesReport';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  salesFiltersChanged,
  type SalesFiltersState,
  selectSalesFilters,
} from '@/store/salesFiltersSlice';

import { useSync } from './useAccount';
import { useMarketplaceScope } from './useMarketplaceScope';
import { useServerToday } from './useServerToday';

/** The period, channel and comparison that the sales screens share, with their explicit bounds. */
export function useSalesFilters() {
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectSalesFilters);
  const { server_time: serverTime, stores } = useSync();
  const { marketplaces } = useMarketplaceScope();

  const [firstMarketplace] = marketplaces;
  const today = useServerToday();
  const history = getHistory(marketplaces, stores);
  const period = filters.period ?? getDefaultPeriod(history, today);
  const range = resolvePeriod(period, today);
  const comparisonRange = getComparisonRange(range, filters.comparisonKind);

  return {
    ...filters,
    period,
    today,
    range,
    comparisonRange,
    /** The last included minute of the comparison's last day. Undefined when whole days compare. */
    comparisonEndMinute:
      period.preset !== 'custom' && firstMarketplace
        ? getLocalMinute(serverTime, firstMarketplace)
        : undefined,
    /** False when the order history does not cover both ranges, so a change would mislead. */
    isComparable: coversRange(history, range) && coversRange(history, comparisonRange),
    /** `channel` as an API argument. */
    channelArgument: filters.channel === 'all' ? undefined : filters.channel,
    updateFilters: (changes: Partial<SalesFiltersState>) => {
      dispatch(salesFiltersChanged(changes));
    },
  };
}

import { NavigationRouteContext } from '@react-navigation/native';
import { use } from 'react';

import { getComparisonRange, resolvePeriod } from '@/lib/dates/periods';
import { coversRange, getDefaultPeriod, getHistory } from '@/lib/sales/history';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  salesFiltersChanged,
  type SalesFiltersState,
  selectSalesFilters,
} from '@/store/salesFiltersSlice';

import { useIsDemo } from './useAccess';
import { useMarketplaceScope } from './useMarketplaceScope';
import { useServerToday } from './useServerToday';

/** Outside the Dashboard, the demo has only the preset periods and their previous periods. */
function useAvailableFilters(): SalesFiltersState {
  const filters = useAppSelector(selectSalesFilters);
  const isDemo = useIsDemo();
  if (!isDemo || use(NavigationRouteContext)?.name === 'Dashboard') return filters;
  const period = filters.period?.preset === 'custom' ? { preset: '30d' as const } : filters.period;
  return { ...filters, period, comparisonKind: 'previous' };
}

/** The period, channel and comparison that the sales screens share, with their explicit bounds. */
export function useSalesFilters() {
  const dispatch = useAppDispatch();
  const filters = useAvailableFilters();
  const { marketplaces } = useMarketplaceScope();

  const [firstMarketplace] = marketplaces;
  const today = useServerToday();
  const history = getHistory(marketplaces);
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
      period.preset === 'custom' ? undefined : firstMarketplace?.comparison_end_minute,
    /** False when the order history does not cover both ranges, so a change would mislead. */
    isComparable: coversRange(history, range) && coversRange(history, comparisonRange),
    /** `channel` as an API argument. */
    channelArgument: filters.channel === 'all' ? undefined : filters.channel,
    updateFilters: (changes: Partial<SalesFiltersState>) => {
      dispatch(salesFiltersChanged(changes));
    },
  };
}

import type { MarketplaceState, StoreState } from '@/lib/api/generated';
import { addDays, type IsoDate } from '@/lib/dates/calendar';
import { type DateRange, type PeriodSelection, resolvePeriod } from '@/lib/dates/periods';

const DEFAULT_PERIOD: PeriodSelection = { preset: '7d' };

function getMarketplaceHistory(
  marketplace: MarketplaceState,
  stores: readonly StoreState[],
): DateRange[] {
  const { history_start_date: start, history_end_date: lastDate, today } = marketplace;
  if (start === null || lastDate === null) return [];
  // Until the first poll after midnight, an active store's coverage still ends yesterday.
  const isActive = stores.some(
    ({ id, status }) => id === marketplace.store_id && status === 'active',
  );
  const isCurrent = isActive && lastDate >= addDays(today, -1);
  return [{ start, end: addDays(isCurrent ? today : lastDate, 1) }];
}

/** The days for which the orders are known, one range per marketplace that has any. */
export function getHistory(
  marketplaces: readonly MarketplaceState[],
  stores: readonly StoreState[],
): DateRange[] {
  return marketplaces.flatMap((marketplace) => getMarketplaceHistory(marketplace, stores));
}

export function coversRange(history: readonly DateRange[], range: DateRange): boolean {
  return (
    history.length > 0 &&
    history.every(({ start, end }) => start <= range.start && range.end <= end)
  );
}

/** The last 7 days, or the history's last 30 days when it ends before those, as after an old upload. */
export function getDefaultPeriod(history: readonly DateRange[], today: IsoDate): PeriodSelection {
  const end = history
    .map((range) => range.end)
    .sort()
    .at(-1);
  if (end === undefined || end > resolvePeriod(DEFAULT_PERIOD, today).start) return DEFAULT_PERIOD;
  return { preset: 'custom', range: { start: addDays(end, -30), end } };
}

import { greatest } from 'd3-array';

import type { MarketplaceState } from '@/lib/api/generated';
import { addDays, type IsoDate } from '@/lib/dates/calendar';
import { containsDate, type DateRange, type PeriodSelection } from '@/lib/dates/periods';

const DEFAULT_PERIOD: PeriodSelection = { preset: '7d' };
const STALE_PERIOD_DAY_COUNT = 30;

/** The days on which one marketplace's orders are known: the range without its gaps. */
export type MarketplaceHistory = DateRange & { gaps: DateRange[] };

function getMarketplaceHistory(marketplace: MarketplaceState): MarketplaceHistory[] {
  const { history_start_date: start, history_end_date: lastDate } = marketplace;
  if (start === null || lastDate === null) return [];
  const gaps = marketplace.history_gaps.map((gap) => ({
    start: gap.start_date,
    end: gap.end_date,
  }));
  return [{ start, end: addDays(lastDate, 1), gaps }];
}

/** One entry per marketplace that has any orders imported. */
export function getHistory(marketplaces: readonly MarketplaceState[]): MarketplaceHistory[] {
  return marketplaces.flatMap(getMarketplaceHistory);
}

/** The first gap that overlaps `range`. */
export function findGap(
  history: readonly MarketplaceHistory[],
  range: DateRange,
): DateRange | undefined {
  return history
    .flatMap(({ gaps }) => gaps)
    .find(({ start, end }) => start < range.end && range.start < end);
}

/** False when no marketplace's history covers `date`, so that a day without rows is unknown, not zero. */
export function isDateKnown(history: readonly MarketplaceHistory[], date: IsoDate): boolean {
  return history.some(
    (entry) => containsDate(entry, date) && !entry.gaps.some((gap) => containsDate(gap, date)),
  );
}

export function coversRange(history: readonly MarketplaceHistory[], range: DateRange): boolean {
  return (
    history.length > 0 &&
    history.every(({ start, end }) => start <= range.start && range.end <= end) &&
    !findGap(history, range)
  );
}

/** The last 7 days, or the history's last 30 days when it ends before yesterday, as after an upload. */
export function getDefaultPeriod(history: readonly DateRange[], today: IsoDate): PeriodSelection {
  const latest = greatest(history, ({ end }) => end);
  if (latest === undefined || latest.end >= today) return DEFAULT_PERIOD;
  const start = addDays(latest.end, -STALE_PERIOD_DAY_COUNT);
  return {
    preset: 'custom',
    range: { start: start < latest.start ? latest.start : start, end: latest.end },
  };
}

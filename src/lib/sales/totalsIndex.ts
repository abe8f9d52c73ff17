import { group } from 'd3-array';

import type { Totals } from '@/lib/api/generated';
import type { IsoDate } from '@/lib/dates/calendar';

type MarketplaceTotals = { rowsByDate: Map<IsoDate, Totals[]>; hasFees: boolean };

// The store replaces the array when a row changes, so its identity is the cache key.
const indexes = new WeakMap<readonly Totals[], Map<string, MarketplaceTotals>>();

function buildIndex(dailyTotals: readonly Totals[]): Map<string, MarketplaceTotals> {
  const index = new Map<string, MarketplaceTotals>();
  for (const [marketplaceId, rows] of group(dailyTotals, (row) => row.marketplace_id)) {
    index.set(marketplaceId, {
      rowsByDate: group(rows, (row) => row.date),
      hasFees: rows.some((row) => row.known_fee_revenue_amount !== 0),
    });
  }
  return index;
}

/** One marketplace's rows of `dailyTotals` by date. The grouping is computed once for each array. */
export function getMarketplaceTotals(
  dailyTotals: readonly Totals[],
  marketplaceId: string,
): MarketplaceTotals {
  const index = indexes.get(dailyTotals) ?? buildIndex(dailyTotals);
  indexes.set(dailyTotals, index);
  return index.get(marketplaceId) ?? { rowsByDate: new Map(), hasFees: false };
}

import { min } from 'd3-array';

import type { MarketplaceState, SyncResponse } from '@/lib/api/generated';
import type { Instant } from '@/lib/dates/calendar';

/** When the least current store of `marketplaces` last received orders. */
export function getLastUpdateTime(
  { server_time: serverTime, stores }: Pick<SyncResponse, 'server_time' | 'stores'>,
  marketplaces: readonly MarketplaceState[],
): Instant {
  const shownStores = stores.filter(({ id }) =>
    marketplaces.some((entry) => entry.store_id === id),
  );
  return min(shownStores, (store) => Date.parse(store.last_sync_at ?? serverTime)) ?? serverTime;
}

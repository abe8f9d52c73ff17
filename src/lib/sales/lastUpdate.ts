import { min } from 'd3-array';

import type { MarketplaceState, SyncResponse } from '@/lib/api/generated';
import { getZonedDate } from '@/lib/dates/calendar';
import { formatDate, formatTime } from '@/lib/dates/format';

/** When the least current store of `marketplaces` last received orders: a time today, else a date. */
export function formatLastUpdate(
  { server_time: serverTime, stores }: Pick<SyncResponse, 'server_time' | 'stores'>,
  marketplaces: readonly MarketplaceState[],
): string {
  const shownStores = stores.filter(({ id }) =>
    marketplaces.some((entry) => entry.store_id === id),
  );
  const updatedAt = min(shownStores, (store) => Date.parse(store.last_sync_at ?? serverTime));
  const date = getZonedDate(updatedAt ?? serverTime);
  return date === getZonedDate(serverTime) ? formatTime(updatedAt ?? serverTime) : formatDate(date);
}

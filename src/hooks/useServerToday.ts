import type { IsoDate } from '@/lib/dates/calendar';

import { useSync } from './useAccount';
import { useMarketplaceScope } from './useMarketplaceScope';

/**
 * Today in the selected marketplace by the server's clock. For "All" it is the first
 * marketplace's date, and without a store the UTC date.
 */
export function useServerToday(): IsoDate {
  const { server_time: serverTime } = useSync();
  const { marketplaces } = useMarketplaceScope();
  return marketplaces[0]?.today ?? serverTime.slice(0, 10);
}

import { isFedOnlyByUploads } from '@/lib/sales/salesReport';

import { useSync } from './useAccount';
import { useMarketplaceScope } from './useMarketplaceScope';

/** Whether the selected marketplaces in `currency` have no fees, so that costs alone give no profit. */
export function useIsUploadOnly(currency: string): boolean {
  const sync = useSync();
  const marketplaces = useMarketplaceScope().marketplaces.filter(
    (marketplace) => marketplace.currency === currency,
  );
  return (
    marketplaces.length > 0 &&
    marketplaces.every((marketplace) => isFedOnlyByUploads(sync, marketplace))
  );
}

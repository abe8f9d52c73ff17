import { getMarketplaceName } from '@/lib/account/marketplaceName';

import type { SalesReport } from './salesReport';

export function formatMarketplaceNames({
  marketplaces,
}: Pick<SalesReport, 'marketplaces'>): string {
  return marketplaces.map((entry) => getMarketplaceName(entry.country_code)).join(', ');
}

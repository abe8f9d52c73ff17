import { getPeriodArguments } from '@/lib/analytics/periodArguments';
import type { SalesReport } from '@/lib/sales/salesReport';

import { useMarketplaceScope } from './useMarketplaceScope';
import { useSalesFilters } from './useSalesFilters';

/** The API arguments for the sales that `report` sums, under the shared filters. */
export function usePeriodArguments(report: SalesReport) {
  const { marketplaceId } = useMarketplaceScope();
  const { period, channelArgument } = useSalesFilters();
  return getPeriodArguments(report, {
    marketplaceId,
    channel: channelArgument,
    isPartial: period.preset !== 'custom',
  });
}

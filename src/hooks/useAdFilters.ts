import { useMarketplaceScope } from './useMarketplaceScope';
import { useSalesFilters } from './useSalesFilters';

/** The API arguments for one currency's ads under the shared period and comparison. */
export function useAdFilters(requestedCurrency: string | undefined) {
  const { marketplaceId, currencies } = useMarketplaceScope();
  const { range, comparisonRange, isComparing } = useSalesFilters();
  const currency = currencies.find((entry) => entry === requestedCurrency) ?? currencies[0] ?? '';
  return {
    currency,
    rangeArguments: { currency, marketplaceId, startDate: range.start, endDate: range.end },
    comparisonArguments: isComparing
      ? { comparisonStartDate: comparisonRange.start, comparisonEndDate: comparisonRange.end }
      : {},
  };
}

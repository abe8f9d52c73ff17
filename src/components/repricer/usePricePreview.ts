import { type RepricerListing, useGetPricePreviewQuery } from '@/lib/api/generated';
import { getListingArguments } from '@/lib/repricer/listingKey';

export type PricingSettings = {
  min_price: number | null;
  max_price: number | null;
  strategy_id: string | null;
};

export function getSavedSettings(listing: RepricerListing): PricingSettings {
  const { min_price, max_price, strategy } = listing;
  return { min_price, max_price, strategy_id: strategy?.id ?? null };
}

/** The offers, and what the repricer would do with `settings`. */
export function usePricePreview(listing: RepricerListing, settings = getSavedSettings(listing)) {
  return useGetPricePreviewQuery({
    ...getListingArguments(listing),
    strategyId: settings.strategy_id ?? undefined,
    minPrice: settings.min_price ?? undefined,
    maxPrice: settings.max_price ?? undefined,
  });
}

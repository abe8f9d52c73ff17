import { useState } from 'react';

import type { RepricerListing } from '@/lib/api/generated';
import { getListingId } from '@/lib/repricer/listingKey';

export type ListingSelection = ReturnType<typeof useListingSelection>;

/** A selection that persists while the search and the filter change. */
export function useListingSelection() {
  const [listingsById, setListingsById] = useState<Map<string, RepricerListing>>();
  const isSelected = (listing: RepricerListing) =>
    listingsById?.has(getListingId(listing)) ?? false;

  const selectListings = (listings: RepricerListing[]) => {
    const entries = listings.map((listing) => [getListingId(listing), listing] as const);
    setListingsById((selected) => new Map([...(selected ?? []), ...entries]));
  };

  const toggleListing = (listing: RepricerListing) => {
    if (!isSelected(listing)) return selectListings([listing]);
    const remainingListings = new Map(listingsById);
    remainingListings.delete(getListingId(listing));
    setListingsById(remainingListings);
  };

  return {
    /** Undefined outside the selection mode. */
    listings: listingsById && [...listingsById.values()],
    isSelected,
    selectListings,
    toggleListing,
    endSelection: () => setListingsById(undefined),
  };
}

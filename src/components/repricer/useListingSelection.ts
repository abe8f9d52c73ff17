import { useState } from 'react';

import type { RepricerListing } from '@/lib/api/generated';
import { getListingId } from '@/lib/repricer/listingKey';

/** The most listings that the server accepts in one request. */
export const MAX_SELECTION_LENGTH = 5_000;

export type ListingSelection = ReturnType<typeof useListingSelection>;

/** A selection that persists while the search and the filter change. */
export function useListingSelection() {
  const [listingsById, setListingsById] = useState<Map<string, RepricerListing>>();
  const isSelected = (listing: RepricerListing) =>
    listingsById?.has(getListingId(listing)) ?? false;

  /** Adds or updates `listings` up to the limit. Does nothing once the selection has ended. */
  const selectListings = (listings: RepricerListing[]) => {
    const entries = listings.map((listing) => [getListingId(listing), listing] as const);
    setListingsById((selected) => {
      if (!selected) return undefined;
      const mergedListings = new Map([...selected, ...entries]);
      return new Map([...mergedListings].slice(0, MAX_SELECTION_LENGTH));
    });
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
    isFull: listingsById?.size === MAX_SELECTION_LENGTH,
    isSelected,
    selectListings,
    toggleListing,
    startSelection: () => setListingsById(new Map()),
    endSelection: () => setListingsById(undefined),
  };
}

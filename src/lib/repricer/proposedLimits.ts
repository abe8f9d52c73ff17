import { index } from 'd3-array';

import type { ProposedLimits, RepricerListing } from '@/lib/api/generated';

export type ProposedListing = RepricerListing & ProposedLimits;

/** The listings that have a proposal, with its price and limits in place of their own. */
export function applyProposedLimits(
  listings: readonly RepricerListing[],
  proposals: readonly ProposedLimits[],
): ProposedListing[] {
  const proposalIndex = index(
    proposals,
    (proposal) => proposal.marketplace_id,
    (proposal) => proposal.product_id,
  );
  return listings.flatMap((listing) => {
    const proposal = proposalIndex.get(listing.marketplace_id)?.get(listing.product.id);
    return proposal ? [{ ...listing, ...proposal }] : [];
  });
}

export function isLossAtMin({ profit_at_min: profit }: ProposedLimits): boolean {
  return profit !== null && profit < 0;
}

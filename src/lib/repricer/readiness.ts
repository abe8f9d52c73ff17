import type { RepricerListing } from '@/lib/api/generated';

/** Returns the error code with which the server would refuse to switch `listing` on. */
export function findMissingSetting({ min_price, max_price, strategy }: RepricerListing) {
  if (min_price === null || max_price === null) return 'price_limits_required';
  return strategy ? undefined : 'strategy_required';
}

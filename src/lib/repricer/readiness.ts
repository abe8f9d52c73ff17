import type { RepricerListing } from '@/lib/api/generated';

/** Returns the error code with which the server would refuse to switch `listing` on. */
export function findMissingSetting({
  min_price,
  max_price,
  strategy,
}: RepricerListing): 'price_limits_required' | 'strategy_required' | undefined {
  if (min_price === null || max_price === null) return 'price_limits_required';
  return strategy ? undefined : 'strategy_required';
}

/** Whether the repricer cannot follow a competitor any lower. */
export function isAtMinimum({ is_on: isOn, price, min_price: minPrice }: RepricerListing): boolean {
  return isOn && price !== null && minPrice !== null && price <= minPrice;
}

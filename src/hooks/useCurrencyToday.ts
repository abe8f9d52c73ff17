import type { IsoDate } from '@/lib/dates/calendar';

import { useAccount } from './useAccount';
import { useServerToday } from './useServerToday';

/** Returns a function that gives today's date in the marketplaces that use a currency. */
export function useCurrencyToday(): (currency: string) => IsoDate {
  const { marketplaces } = useAccount();
  const serverToday = useServerToday();
  return (currency) =>
    marketplaces
      .filter((marketplace) => marketplace.currency === currency)
      .map(({ today }) => today)
      .sort()[0] ?? serverToday;
}

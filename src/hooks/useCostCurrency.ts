import { useState } from 'react';

import { useAccount } from './useAccount';
import { useMarketplaceScope } from './useMarketplaceScope';

/** The currency in which costs are entered: `preferredCurrency`, else the selected marketplace's. */
export function useCostCurrency(preferredCurrency?: string) {
  const currencies = [...new Set(useAccount().marketplaces.map(({ currency }) => currency))];
  const [scopeCurrency = 'USD'] = useMarketplaceScope().currencies;
  const [currency, setCurrency] = useState(
    currencies.find((item) => item === preferredCurrency) ?? scopeCurrency,
  );
  return {
    currency,
    setCurrency,
    options: currencies.map((value) => ({ value, label: value })),
  };
}

import { ChipGroup } from '@/components/common/ChipGroup';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { navigationRef } from '@/navigation/navigate';

/** Sets the route's `currency` parameter. Renders nothing when there is only one currency. */
export function CurrencyChips({ value }: { value: string }) {
  const { currencies } = useMarketplaceScope();
  if (currencies.length < 2) return null;
  return (
    <ChipGroup
      options={currencies.map((currency) => ({ value: currency, label: currency }))}
      value={value}
      onChange={(currency) => navigationRef.setParams({ currency })}
    />
  );
}

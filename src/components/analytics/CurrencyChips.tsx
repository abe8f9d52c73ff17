import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/common/ChipGroup';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { navigationRef } from '@/navigation/navigate';

type Props = {
  /** Null on the overview. */
  value: string | null;
  /** Whether the screen has an overview of all currencies. */
  hasOverview?: boolean;
};

/** Sets the route's `currency` parameter. Renders nothing when there is only one currency. */
export function CurrencyChips({ value, hasOverview = false }: Props) {
  const { t } = useTranslation('analytics');
  const { currencies } = useMarketplaceScope();
  if (currencies.length < 2) return null;
  return (
    <ChipGroup<string | null>
      options={[
        ...(hasOverview ? [{ value: null, label: t('allCurrencies') }] : []),
        ...currencies.map((currency) => ({ value: currency, label: currency })),
      ]}
      value={value}
      onChange={(currency) => navigationRef.setParams({ currency: currency ?? undefined })}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { getMarketplaceName } from '@/lib/account/marketplaceName';
import { useAppSelector } from '@/store/hooks';
import { ALL_MARKETPLACES, selectMarketplaceSelection } from '@/store/preferencesSlice';

import { useAccount } from './useAccount';

/** The marketplace that every screen shows: the seller's choice, else their first. */
export function useMarketplaceScope() {
  const { t } = useTranslation('navigation');
  const { marketplaces: allMarketplaces } = useAccount();
  const selection = useAppSelector(selectMarketplaceSelection);
  const isAll = selection === ALL_MARKETPLACES && allMarketplaces.length > 1;
  const marketplace = isAll
    ? undefined
    : (allMarketplaces.find(({ id }) => id === selection) ?? allMarketplaces[0]);
  const marketplaces = marketplace ? [marketplace] : allMarketplaces;

  return {
    /** Undefined for "All", and for an account without a store. */
    marketplace,
    marketplaceId: marketplace?.id,
    marketplaces,
    currencies: [...new Set(marketplaces.map(({ currency }) => currency))],
    label: marketplace
      ? `${getMarketplaceName(marketplace.country_code)} · ${marketplace.currency}`
      : t('marketplace.all'),
  };
}

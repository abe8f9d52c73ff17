import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { OptionSheet } from '@/components/common/OptionSheet';
import { useAccount } from '@/hooks/useAccount';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { getMarketplaceName } from '@/lib/account/marketplaceName';
import { useAppDispatch } from '@/store/hooks';
import { ALL_MARKETPLACES, marketplaceSelected } from '@/store/preferencesSlice';

/** The header button that changes the marketplace for every screen. A seller with one never sees it. */
export function MarketplaceButton() {
  const { t } = useTranslation('navigation', { keyPrefix: 'marketplace' });
  const { marketplaces } = useAccount();
  const { marketplaceId } = useMarketplaceScope();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);

  if (marketplaces.length < 2) return null;
  return (
    <>
      <IconButton
        variant="header"
        icon="globe-outline"
        label={t('choose')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('title')}
        options={[
          ...marketplaces.map(({ id, country_code, currency }) => ({
            value: id,
            label: getMarketplaceName(country_code),
            description: currency,
          })),
          { value: ALL_MARKETPLACES, label: t('all'), description: t('allDescription') },
        ]}
        value={marketplaceId ?? ALL_MARKETPLACES}
        onChange={(value) => dispatch(marketplaceSelected(value))}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { Switch } from '@/components/common/Switch';
import { showToast } from '@/components/common/toast';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { type RepricerListing, useToggleRepricingMutation } from '@/lib/api/generated';
import { getListingKey } from '@/lib/repricer/listingKey';

import { useCanToggle } from './useCanToggle';

type Props = { listing: RepricerListing; onRequestSwitchOn: () => void };

/** Switches off at once. Switching on is left to the parent's `SwitchOnFlow`. */
export function RepricingSwitch({ listing, onRequestSwitchOn }: Props) {
  const { t } = useTranslation('repricer');
  const canToggle = useCanToggle();
  const [toggleRepricing, { isLoading }] = useToggleRepricingMutation();

  const switchOff = async () => {
    const repricingToggle = { listings: [getListingKey(listing)], is_on: false };
    const { error } = await toggleRepricing({ repricingToggle });
    if (error) showToast({ message: getErrorMessage(error), tone: 'negative' });
  };

  return (
    <Switch
      label={t('toggle.label', { sku: listing.product.sku })}
      value={listing.is_on}
      disabled={!canToggle || isLoading}
      onChange={(isOn) => (isOn ? onRequestSwitchOn() : void switchOff())}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Switch } from '@/components/common/Switch';
import { showToast } from '@/components/common/toast';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { type RepricerListing, useToggleRepricingMutation } from '@/lib/api/generated';
import { getListingKey } from '@/lib/repricer/listingKey';
import { findMissingSetting } from '@/lib/repricer/readiness';

import { SwitchOnSheet } from './SwitchOnSheet';
import { useCanToggle } from './useCanToggle';

type Props = { listing: RepricerListing; onSetUp: () => void };

/** Switches off at once, and on only after the preview. */
export function RepricingSwitch({ listing, onSetUp }: Props) {
  const { t } = useTranslation('repricer');
  const canToggle = useCanToggle();
  const [isConfirming, setIsConfirming] = useState(false);
  const [toggleRepricing, { isLoading }] = useToggleRepricingMutation();

  const requestSwitchOn = () => {
    const errorCode = findMissingSetting(listing);
    if (!errorCode) return setIsConfirming(true);
    showToast({
      message: t(`errorCodes.${errorCode}`),
      tone: 'negative',
      action: { label: t('toggle.setUp'), onPress: onSetUp },
    });
  };

  const switchOff = async () => {
    const repricingToggle = { listings: [getListingKey(listing)], is_on: false };
    const { error } = await toggleRepricing({ repricingToggle });
    if (error) showToast({ message: getErrorMessage(error), tone: 'negative' });
  };

  return (
    <>
      <Switch
        label={t('toggle.label', { sku: listing.product.sku })}
        value={listing.is_on}
        disabled={!canToggle || isLoading}
        onChange={(isOn) => (isOn ? requestSwitchOn() : void switchOff())}
      />
      {isConfirming && <SwitchOnSheet listing={listing} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

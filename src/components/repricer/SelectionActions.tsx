import { Stack } from '@/components/common/Stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Fill } from '@/components/common/Fill';
import { Row } from '@/components/common/Row';
import { showToast } from '@/components/common/toast';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { type RepricerListing, useToggleRepricingMutation } from '@/lib/api/generated';
import { getListingKey } from '@/lib/repricer/listingKey';
import { findMissingSetting } from '@/lib/repricer/readiness';

import { AssignSheet } from './AssignSheet';
import { useCanSwitchOn, useCanToggle } from './useCanToggle';

const NAMED_SKU_COUNT = 5;

type Props = { listings: RepricerListing[]; onDone: () => void };

export function SelectionActions({ listings, onDone }: Props) {
  const { t } = useTranslation('repricer');
  const canToggle = useCanToggle();
  const canSwitchOn = useCanSwitchOn();
  const [openDialog, setOpenDialog] = useState<'assign' | 'switchOn'>();
  const [toggleRepricing, { isLoading }] = useToggleRepricingMutation();
  const count = listings.length;
  const readyListings = listings.filter((listing) => !findMissingSetting(listing));
  const incompleteListings = listings.filter(findMissingSetting);
  const isToggleDisabled = count === 0 || !canToggle || isLoading;
  const closeDialog = () => setOpenDialog(undefined);

  const requestSwitchOn = () => {
    const [errorCode] = listings.map(findMissingSetting);
    if (readyListings.length > 0 || !errorCode) return setOpenDialog('switchOn');
    showToast({ message: t(`errorCodes.${errorCode}`), tone: 'negative' });
  };

  const describeIncompleteListings = () => {
    const skus = incompleteListings.slice(0, NAMED_SKU_COUNT).map(({ product }) => product.sku);
    if (incompleteListings.length > NAMED_SKU_COUNT) skus.push('…');
    return t('selection.incomplete', { count: incompleteListings.length, skus: skus.join(', ') });
  };

  const toggleListings = async (isOn: boolean) => {
    const keys = (isOn ? readyListings : listings).map(getListingKey);
    const repricingToggle = { listings: keys, is_on: isOn };
    const { error } = await toggleRepricing({ repricingToggle });
    closeDialog();
    if (error) showToast({ message: getErrorMessage(error), tone: 'negative' });
    else onDone();
  };

  return (
    <>
      <Stack gap="sm">
        <Row>
          <Fill>
            <Button
              variant="secondary"
              label={t('toggle.off')}
              disabled={isToggleDisabled}
              onPress={() => void toggleListings(false)}
            />
          </Fill>
          <Fill>
            <Button
              variant="secondary"
              label={t('toggle.on')}
              disabled={isToggleDisabled || !canSwitchOn}
              onPress={requestSwitchOn}
            />
          </Fill>
        </Row>
        <Button
          label={t('selection.assign')}
          disabled={count === 0}
          onPress={() => setOpenDialog('assign')}
        />
      </Stack>
      {openDialog === 'assign' && (
        <AssignSheet listings={listings} onAssigned={onDone} onClose={closeDialog} />
      )}
      <ConfirmDialog
        isOpen={openDialog === 'switchOn'}
        isLoading={isLoading}
        title={t('selection.confirmTitle', { count: readyListings.length })}
        message={t('selection.confirmMessage')}
        confirmLabel={t('toggle.on')}
        onConfirm={() => void toggleListings(true)}
        onCancel={closeDialog}
      >
        {incompleteListings.length > 0 && <Banner message={describeIncompleteListings()} />}
      </ConfirmDialog>
    </>
  );
}

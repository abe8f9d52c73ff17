import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Grid } from '@/components/common/Grid';
import { showToast } from '@/components/common/toast';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { type RepricerListing, useToggleRepricingMutation } from '@/lib/api/generated';
import { getListingKey } from '@/lib/repricer/listingKey';
import { findMissingSetting } from '@/lib/repricer/readiness';

import { AssignSheet } from './AssignSheet';
import { LimitsSheet } from './LimitsSheet';
import { useCanSwitchOn, useCanToggle } from './useCanToggle';

const NAMED_SKU_COUNT = 5;

type Props = {
  listings: RepricerListing[];
  /** Receives edited listings. They stay selected, so that the seller can switch them on next. */
  onChange: (listings: RepricerListing[]) => void;
  onDone: () => void;
};

export function SelectionActions({ listings, onChange, onDone }: Props) {
  const { t } = useTranslation('repricer');
  const canToggle = useCanToggle();
  const canSwitchOn = useCanSwitchOn();
  const [openDialog, setOpenDialog] = useState<'limits' | 'assign' | 'switchOn'>();
  // A toast would cover the button of the next step.
  const [resultMessage, setResultMessage] = useState<string>();
  useAnnouncement(resultMessage);
  const [toggleRepricing, { isLoading }] = useToggleRepricingMutation();
  const count = listings.length;
  const readyListings = listings.filter((listing) => !findMissingSetting(listing));
  const incompleteListings = listings.filter(findMissingSetting);
  const isToggleDisabled = count === 0 || !canToggle || isLoading;
  const closeDialog = () => setOpenDialog(undefined);

  const finishEdit = (edited: RepricerListing[], key: 'limits.saved' | 'selection.assigned') => {
    onChange(edited);
    closeDialog();
    setResultMessage(t(key, { count: edited.length }));
  };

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
      {resultMessage && (
        <AppText
          variant="caption"
          weight="medium"
          color="positive"
          align="center"
          aria-live="polite"
        >
          {resultMessage}
        </AppText>
      )}
      <Grid minItemWidth={130} maxColumns={2}>
        <Button
          size="small"
          variant="secondary"
          label={t('limits.title')}
          disabled={count === 0 || !canSwitchOn}
          onPress={() => setOpenDialog('limits')}
        />
        <Button
          size="small"
          variant="secondary"
          label={t('selection.assign')}
          disabled={count === 0}
          onPress={() => setOpenDialog('assign')}
        />
        <Button
          size="small"
          variant="secondary"
          label={t('toggle.off')}
          disabled={isToggleDisabled}
          onPress={() => void toggleListings(false)}
        />
        <Button
          size="small"
          label={t('toggle.on')}
          disabled={isToggleDisabled || !canSwitchOn}
          onPress={requestSwitchOn}
        />
      </Grid>
      {openDialog === 'limits' && (
        <LimitsSheet
          listings={listings}
          onSaved={(edited) => finishEdit(edited, 'limits.saved')}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'assign' && (
        <AssignSheet
          listings={listings}
          onAssigned={(edited) => finishEdit(edited, 'selection.assigned')}
          onClose={closeDialog}
        />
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

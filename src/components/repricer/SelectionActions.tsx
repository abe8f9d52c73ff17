import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Fill } from '@/components/common/Fill';
import { Row } from '@/components/common/Row';
import { showToast } from '@/components/common/toast';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { type RepricerListing, useToggleRepricingMutation } from '@/lib/api/generated';
import { getListingKey } from '@/lib/repricer/listingKey';

import { AssignSheet } from './AssignSheet';
import { useCanSwitchOn, useCanToggle } from './useCanToggle';

type Props = { listings: RepricerListing[]; onDone: () => void };

export function SelectionActions({ listings, onDone }: Props) {
  const { t } = useTranslation('repricer');
  const canToggle = useCanToggle();
  const canSwitchOn = useCanSwitchOn();
  const [openDialog, setOpenDialog] = useState<'assign' | 'switchOn'>();
  const [toggleRepricing, { isLoading }] = useToggleRepricingMutation();
  const count = listings.length;
  const isToggleDisabled = count === 0 || !canToggle || isLoading;
  const closeDialog = () => setOpenDialog(undefined);

  const toggleListings = async (isOn: boolean) => {
    const repricingToggle = { listings: listings.map(getListingKey), is_on: isOn };
    const { error } = await toggleRepricing({ repricingToggle });
    closeDialog();
    if (error) showToast({ message: getErrorMessage(error), tone: 'negative' });
    else onDone();
  };

  return (
    <>
      <Columns>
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
              onPress={() => setOpenDialog('switchOn')}
            />
          </Fill>
        </Row>
        <Button
          label={t('selection.assign')}
          disabled={count === 0}
          onPress={() => setOpenDialog('assign')}
        />
      </Columns>
      {openDialog === 'assign' && (
        <AssignSheet listings={listings} onAssigned={onDone} onClose={closeDialog} />
      )}
      <ConfirmDialog
        isOpen={openDialog === 'switchOn'}
        isLoading={isLoading}
        title={t('selection.confirmTitle', { count })}
        message={t('selection.confirmMessage')}
        confirmLabel={t('toggle.on')}
        onConfirm={() => void toggleListings(true)}
        onCancel={closeDialog}
      />
    </>
  );
}

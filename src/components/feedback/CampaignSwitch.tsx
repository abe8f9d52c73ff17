import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Switch } from '@/components/common/Switch';
import { showToast } from '@/components/common/toast';
import { useCanEdit } from '@/hooks/useAccess';
import { useHasPendingEdit } from '@/hooks/useHasPendingEdit';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { type FeedbackCampaignDetail, useSetFeedbackActivationMutation } from '@/lib/api/generated';

import { ActivationDialog } from './ActivationDialog';

export function CampaignSwitch({ campaign }: { campaign: FeedbackCampaignDetail }) {
  const { t } = useTranslation('feedback');
  const canEdit = useCanEdit();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [setActivation, { isLoading }] = useSetFeedbackActivationMutation();
  const { id: campaignId, name } = campaign;
  // Until a queued edit is sent, buyers would receive the campaign's previous version.
  const isActivationBlocked = useHasPendingEdit(`campaign:${campaignId}`) && !campaign.is_active;

  const saveActivation = async (isActive: boolean) => {
    const { error } = await setActivation({
      campaignId,
      feedbackActivation: { is_active: isActive },
    });
    setIsConfirming(false);
    showToast(
      error
        ? { message: getErrorMessage(error), tone: 'negative' }
        : { message: t(isActive ? 'activation.switchedOn' : 'activation.switchedOff', { name }) },
    );
  };

  return (
    <>
      <Switch
        label={t('campaign.switch', { name })}
        value={campaign.is_active}
        disabled={!canEdit || !isOnline || isActivationBlocked || isLoading}
        onChange={(isActive) => (isActive ? setIsConfirming(true) : void saveActivation(false))}
      />
      {isConfirming && (
        <ActivationDialog
          campaign={campaign}
          isSaving={isLoading}
          onConfirm={() => void saveActivation(true)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

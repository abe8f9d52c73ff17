import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { showToast } from '@/components/common/toast';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useCanEdit } from '@/hooks/useAccess';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  type FeedbackCampaignDetail,
  useDeleteFeedbackCampaignMutation,
} from '@/lib/api/generated';
import { goBack } from '@/navigation/navigate';

export function DeleteCampaignButton({ campaign }: { campaign: FeedbackCampaignDetail }) {
  const { t } = useTranslation('feedback');
  const canEdit = useCanEdit();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const [deleteCampaign, { error, isLoading }] = useDeleteFeedbackCampaignMutation();
  const { id: campaignId, name } = campaign;

  const confirmDeletion = async () => {
    if ((await deleteCampaign({ campaignId })).error) return;
    setIsOpen(false);
    goBack();
    showToast({ message: t('delete.done', { name }) });
  };

  return (
    <>
      <IconButton
        variant="header"
        icon="trash-outline"
        label={t('delete.action')}
        // Offline, an active campaign would look deleted while the server keeps sending.
        disabled={!canEdit || (campaign.is_active && !isOnline)}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        isOpen={isOpen}
        isDestructive
        isLoading={isLoading}
        title={t('delete.title', { name })}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        onConfirm={() => void confirmDeletion()}
        onCancel={() => setIsOpen(false)}
      >
        <ErrorBanner error={error} />
      </ConfirmDialog>
    </>
  );
}

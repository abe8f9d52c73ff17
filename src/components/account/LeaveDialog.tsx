import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { showToast } from '@/components/common/toast';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useAccount } from '@/hooks/useAccount';
import { useLeaveOrganizationMutation } from '@/lib/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { organizationSelected } from '@/store/sessionSlice';

export function LeaveDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('account', { keyPrefix: 'leave' });
  const dispatch = useAppDispatch();
  const { name } = useAccount().organization;
  const [leaveOrganization, { error, isLoading }] = useLeaveOrganizationMutation();

  async function confirmLeaving() {
    if ((await leaveOrganization()).error) return;
    onClose();
    dispatch(organizationSelected(null));
    showToast({ message: t('done', { name }) });
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('title', { name })}
      message={t('message')}
      confirmLabel={t('confirm')}
      isLoading={isLoading}
      onConfirm={() => void confirmLeaving()}
      onCancel={onClose}
    >
      <ErrorBanner error={error} />
    </ConfirmDialog>
  );
}

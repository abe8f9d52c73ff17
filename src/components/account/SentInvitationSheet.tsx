import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Sheet } from '@/components/common/Sheet';
import { showToast } from '@/components/common/toast';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import {
  useResendInvitationMutation,
  useRevokeInvitationMutation,
  type TeamInvitation,
} from '@/lib/api/generated';
import { formatInstantDate } from '@/lib/dates/formatInstantDate';

type Props = { invitation: TeamInvitation; onClose: () => void };

export function SentInvitationSheet({ invitation, onClose }: Props) {
  const { t } = useTranslation('account');
  const [resendInvitation, resending] = useResendInvitationMutation();
  const [revokeInvitation, revoking] = useRevokeInvitationMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: invitationId, email } = invitation;

  async function finishAction(request: Promise<{ error?: unknown }>, message: string) {
    if ((await request).error) return;
    showToast({ message, tone: 'positive' });
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={email}
      subtitle={t('team.sentOn', { date: formatInstantDate(invitation.sent_at) })}
    >
      <SettingsRow
        icon="paper-plane-outline"
        title={t('team.resend')}
        subtitle={t('team.resendHint')}
        hasChevron={false}
        disabled={resending.isLoading}
        onPress={() =>
          void finishAction(resendInvitation({ invitationId }), t('team.sent', { email }))
        }
      />
      <SettingsRow
        icon="close-circle-outline"
        title={t('team.revoke')}
        isDestructive
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ErrorBanner error={resending.error} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('team.revokeTitle')}
        message={t('team.revokeMessage', { email })}
        confirmLabel={t('team.revokeConfirm')}
        isDestructive
        isLoading={revoking.isLoading}
        onConfirm={() => void finishAction(revokeInvitation({ invitationId }), t('team.revoked'))}
        onCancel={() => setIsConfirming(false)}
      >
        <ErrorBanner error={revoking.error} />
      </ConfirmDialog>
    </Sheet>
  );
}

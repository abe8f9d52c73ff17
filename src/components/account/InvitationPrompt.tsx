import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Sheet } from '@/components/common/Sheet';
import { showToast } from '@/components/common/toast';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { invalidateServerData } from '@/lib/api/baseApi';
import { getErrorCode } from '@/lib/api/apiError';
import { getErrorMessage } from '@/lib/api/errorMessage';
import {
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  type ReceivedInvitation,
} from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';
import { useAppDispatch } from '@/store/hooks';
import { onboardingOpened, organizationSelected } from '@/store/sessionSlice';

type Props = { invitation: ReceivedInvitation; onClose: () => void };

export default function InvitationPrompt({ invitation, onClose }: Props) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [acceptInvitation, accepting] = useAcceptInvitationMutation();
  const [declineInvitation, declining] = useDeclineInvitationMutation();
  const { id: invitationId, organization_name: name, owner_email: email, role } = invitation;

  function closeIfWithdrawn(error: unknown) {
    if (getErrorCode(error) !== 'invitation_not_found') return;
    showToast({ message: getErrorMessage(error), tone: 'negative' });
    dispatch(invalidateServerData());
    onClose();
  }

  async function joinOrganization() {
    const { data, error } = await acceptInvitation({ invitationId });
    if (!data) return closeIfWithdrawn(error);
    // Staff have no store to connect, so their onboarding ends here.
    dispatch(onboardingOpened());
    navigate('Dashboard');
    dispatch(organizationSelected(data.organization_id));
    showToast({ message: t('join.joined', { name }), tone: 'positive' });
  }

  async function declineToJoin() {
    const { error } = await declineInvitation({ invitationId });
    if (error) closeIfWithdrawn(error);
    else onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('join.title')}
      footer={
        <>
          <ErrorBanner error={accepting.error ?? declining.error} />
          <Button
            label={t('join.accept')}
            isLoading={accepting.isLoading}
            disabled={declining.isLoading}
            onPress={() => void joinOrganization()}
          />
          <Button
            variant="ghost"
            label={t('join.decline')}
            isLoading={declining.isLoading}
            disabled={accepting.isLoading}
            onPress={() => void declineToJoin()}
          />
        </>
      }
    >
      <EmptyState
        isPlain
        icon="people-outline"
        badgeIcon="mail"
        title={t('join.heading', { name })}
        message={t(`join.message.${role}`, { email })}
      />
    </Sheet>
  );
}

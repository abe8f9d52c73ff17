import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import type { ReceivedInvitation } from '@/lib/api/generated';

import InvitationPrompt from './InvitationPrompt';

/** Keeps an invitation reachable after its prompt was dismissed. */
export function ReceivedInvitations({ invitations }: { invitations: ReceivedInvitation[] }) {
  const { t } = useTranslation('account');
  const [opened, setOpened] = useState<ReceivedInvitation | null>(null);

  return (
    <>
      {invitations.map((invitation) => (
        <Banner
          key={invitation.id}
          tone="info"
          icon="mail-outline"
          message={t('join.banner', { name: invitation.organization_name })}
          action={{ label: t('join.view'), onPress: () => setOpened(invitation) }}
        />
      ))}
      {opened && <InvitationPrompt invitation={opened} onClose={() => setOpened(null)} />}
    </>
  );
}

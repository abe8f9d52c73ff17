import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Divider } from '@/components/common/Divider';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Sheet } from '@/components/common/Sheet';
import { showToast } from '@/components/common/toast';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import {
  useRemoveMemberMutation,
  useUpdateMemberMutation,
  type StaffRole,
  type TeamMember,
} from '@/lib/api/generated';

import { RoleChoice } from './RoleChoice';

export function MemberSheet({ member, onClose }: { member: TeamMember; onClose: () => void }) {
  const { t } = useTranslation('account');
  const [updateMember, updating] = useUpdateMemberMutation();
  const [removeMember, removing] = useRemoveMemberMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = member.name ?? member.email;

  function closeWithMessage(message: string) {
    showToast({ message, tone: 'positive' });
    onClose();
  }

  async function changeRole(role: StaffRole) {
    if (role === member.role) return;
    const { error } = await updateMember({ userId: member.user_id, memberUpdate: { role } });
    if (!error) closeWithMessage(t(`team.roleChanged.${role}`, { name }));
  }

  async function confirmRemoval() {
    const { error } = await removeMember({ userId: member.user_id });
    if (!error) closeWithMessage(t('team.removed', { name }));
  }

  return (
    <Sheet isOpen onClose={onClose} title={name} subtitle={member.name ? member.email : undefined}>
      <RoleChoice
        value={member.role}
        disabled={updating.isLoading}
        onChange={(role) => void changeRole(role)}
      />
      <ErrorBanner error={updating.error} />
      <Divider />
      <SettingsRow
        icon="person-remove-outline"
        title={t('team.remove')}
        isDestructive
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('team.removeTitle', { name })}
        message={t('team.removeMessage')}
        confirmLabel={t('team.removeConfirm')}
        isDestructive
        isLoading={removing.isLoading}
        onConfirm={() => void confirmRemoval()}
        onCancel={() => setIsConfirming(false)}
      >
        <ErrorBanner error={removing.error} />
      </ConfirmDialog>
    </Sheet>
  );
}

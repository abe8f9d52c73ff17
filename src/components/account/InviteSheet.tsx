import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { showToast } from '@/components/common/toast';
import { useZodForm } from '@/hooks/useZodForm';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { useInviteMemberMutation, type StaffRole } from '@/lib/api/generated';
import { createEmailSchema } from '@/lib/forms/schemas';

import { RoleChoice } from './RoleChoice';

const schema = z.object({ email: createEmailSchema() });

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('account');
  const { control, handleSubmit, setError, formState } = useZodForm(schema, { email: '' });
  const [role, setRole] = useState<StaffRole>('viewer');
  const [inviteMember, { isLoading }] = useInviteMemberMutation();

  const submit = handleSubmit(async ({ email }) => {
    const { error } = await inviteMember({ invitationRequest: { email, role } });
    if (error) return setError('email', { message: getErrorMessage(error) });
    showToast({ message: t('team.sent', { email }), tone: 'positive' });
    onClose();
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('team.invite')}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('team.send')} isLoading={isLoading} onPress={() => void submit()} />}
    >
      <TextField
        control={control}
        name="email"
        label={t('team.email')}
        hint={t('team.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <RoleChoice value={role} onChange={setRole} />
    </Sheet>
  );
}

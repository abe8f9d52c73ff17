import { CODE_LENGTH, CodeInput } from '@/components/auth/CodeInput';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { showToast } from '@/components/common/toast';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { useDeleteAccountMutation } from '@/lib/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/sessionSlice';

export function DeletionCodeSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const { t } = useTranslation(['account', 'auth']);
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [deleteAccount, { error, isLoading, reset: resetError }] = useDeleteAccountMutation();

  function changeCode(digits: string) {
    setCode(digits);
    if (error) resetError();
  }

  async function confirmDeletion() {
    const result = await deleteAccount({ accountDeletionRequest: { code } });
    if (result.error) return;
    dispatch(signedOut());
    showToast({ message: t('deletion.deleted') });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('deletion.confirmTitle')}
      footer={
        <>
          <Button
            variant="danger"
            label={t('deletion.confirm')}
            disabled={code.length < CODE_LENGTH}
            isLoading={isLoading}
            onPress={() => void confirmDeletion()}
          />
          <ResendCodeButton email={email} onResent={() => changeCode('')} />
        </>
      }
    >
      <AppText color="secondary">{t('auth:code.description', { email })}</AppText>
      <CodeInput value={code} onChange={changeCode} error={error && getErrorMessage(error)} />
    </Sheet>
  );
}

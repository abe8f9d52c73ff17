import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { RowGroup } from '@/components/common/RowGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { showToast } from '@/components/common/toast';
import { UnsentEditsWarning } from '@/components/offline/UnsentEditsWarning';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useIsDemo } from '@/hooks/useAccess';
import { useSignOutMutation } from '@/lib/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/sessionSlice';
import { signOut } from '@/store/sessionThunks';

export function SignInSection({ webUrl }: { webUrl: string | undefined }) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const isDemo = useIsDemo();
  const [revokeSessions, { error, isLoading, reset: resetError }] = useSignOutMutation();
  const [scope, setScope] = useState<'here' | 'everywhere' | null>(null);

  async function confirmSignOut() {
    if (scope === 'here') return dispatch(signOut());
    // Only the server can end the other sessions, so this one waits for its response.
    const result = await revokeSessions({ signOutRequest: { is_everywhere: true } });
    if (!result.error) dispatch(signedOut());
  }

  function closeDialog() {
    setScope(null);
    resetError();
  }

  async function copyAddress(url: string) {
    if (await setStringAsync(url)) showToast({ message: t('web.copied'), tone: 'positive' });
  }

  return (
    <>
      <RowGroup title={t('signIn')}>
        <SettingsRow
          icon="desktop-outline"
          tone="info"
          title={t('web.title')}
          subtitle={webUrl}
          control={
            webUrl && (
              <IconButton
                icon="copy-outline"
                label={t('web.copy')}
                onPress={() => void copyAddress(webUrl)}
              />
            )
          }
        />
        <SettingsRow
          icon="log-out-outline"
          tone="neutral"
          title={t('signOut.here.label')}
          disabled={isDemo}
          onPress={() => setScope('here')}
        />
        <SettingsRow
          icon="shield-checkmark-outline"
          tone="neutral"
          title={t('signOut.everywhere.label')}
          subtitle={t('signOut.everywhere.subtitle')}
          disabled={isDemo}
          onPress={() => setScope('everywhere')}
        />
      </RowGroup>
      {scope && (
        <ConfirmDialog
          isOpen
          title={t(`signOut.${scope}.title`)}
          message={t(`signOut.${scope}.message`)}
          confirmLabel={t('signOut.confirm')}
          isLoading={isLoading}
          onConfirm={() => void confirmSignOut()}
          onCancel={closeDialog}
        >
          <UnsentEditsWarning />
          <ErrorBanner error={error} />
        </ConfirmDialog>
      )}
    </>
  );
}

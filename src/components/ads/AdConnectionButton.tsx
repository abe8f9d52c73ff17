import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import { Sheet } from '@/components/common/Sheet';
import { showToast } from '@/components/common/toast';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { AdsAuthorization } from '@/hooks/useAdsAuthorization';
import { type AdConnectionState, useDisconnectAdsMutation } from '@/lib/api/generated';
import { formatAge } from '@/lib/dates/formatAge';
import { formatInstantDate } from '@/lib/dates/formatInstantDate';

type Props = { connection: AdConnectionState; authorization: AdsAuthorization };

/** The header action that shows the connection, and lets the owner renew or remove it. */
export function AdConnectionButton({ connection, authorization }: Props) {
  const { t } = useTranslation(['ads', 'stores']);
  const currentTime = useCurrentTime();
  const [isOpen, setIsOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [disconnectAds, { error, isLoading }] = useDisconnectAdsMutation();
  const { status, last_sync_at: lastSyncAt, reauthorization_due_at: dueAt } = connection;

  function reconnect() {
    setIsOpen(false);
    authorization.startAuthorization(connection.store_id);
  }

  async function disconnect() {
    const result = await disconnectAds({ storeId: connection.store_id });
    if (result.error) return;
    setIsConfirming(false);
    setIsOpen(false);
    showToast({ message: t('disconnect.done') });
  }

  return (
    <>
      <IconButton
        variant="header"
        icon="link-outline"
        label={t('connection.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('connection.title')}
        subtitle={connection.store_name ?? t(`stores:regions.${connection.region}.name`)}
      >
        <KeyValueRow
          label={t('connection.status')}
          value={t(
            `stores:conditions.${status === 'revoked' || status === 'error' ? status : 'connected'}`,
          )}
          tone={status === 'active' ? 'positive' : 'warning'}
        />
        <KeyValueRow
          label={t('stores:card.lastSync')}
          value={lastSyncAt ? formatAge(lastSyncAt, currentTime) : t('stores:card.never')}
        />
        {dueAt && status !== 'revoked' && (
          <KeyValueRow label={t('stores:card.renewBy')} value={formatInstantDate(dueAt)} />
        )}
        <AppText variant="caption" color="secondary">
          {t(authorization.isOwner ? 'connection.schedule' : 'connect.ownerOnly')}
        </AppText>
        <Button
          variant="secondary"
          label={t('stores:actions.reconnect')}
          disabled={!authorization.isAllowed}
          onPress={reconnect}
        />
        <Button
          variant="dangerGhost"
          label={t('stores:actions.disconnect')}
          disabled={!authorization.isAllowed}
          onPress={() => setIsConfirming(true)}
        />
        <ConfirmDialog
          isOpen={isConfirming}
          isDestructive
          title={t('disconnect.title')}
          message={t('disconnect.message')}
          confirmLabel={t('disconnect.confirm')}
          isLoading={isLoading}
          onConfirm={() => void disconnect()}
          onCancel={() => setIsConfirming(false)}
        >
          <ErrorBanner error={error} />
        </ConfirmDialog>
      </Sheet>
    </>
  );
}

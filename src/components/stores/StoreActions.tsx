import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { TextLink } from '@/components/common/TextLink';
import { showToast } from '@/components/common/toast';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { useSyncStoreMutation, type StoreResponse } from '@/lib/api/generated';
import type { StoreCondition } from '@/lib/stores/storeStatus';
import { navigate } from '@/navigation/navigate';

import { DisconnectStoreDialog } from './DisconnectStoreDialog';

const CONNECT_LABELS = {
  connected: null,
  importing: null,
  renewalDue: 'actions.renew',
  revoked: 'actions.reconnect',
  error: 'actions.reconnect',
  uploaded: 'actions.connect',
  disconnected: 'actions.reconnect',
} as const;

interface Props {
  store: StoreResponse;
  name: string;
  condition: StoreCondition;
  /** Whether the server has an Amazon application. */
  canConnect: boolean;
}

export function StoreActions({ store, name, condition, canConnect }: Props) {
  const { t } = useTranslation('stores');
  const isOnline = useIsOnline();
  const [syncStore, { isLoading }] = useSyncStoreMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isReconnectionUseful = canConnect && store.error_code !== 'application_credentials';
  const connectLabel = isReconnectionUseful ? CONNECT_LABELS[condition] : null;

  async function requestSync() {
    const { error } = await syncStore({ storeId: store.id });
    showToast(
      error
        ? { tone: 'negative', message: getErrorMessage(error) }
        : { tone: 'positive', message: t('actions.syncStarted') },
    );
  }

  return (
    <Row justify="between" wrap>
      <Row wrap>
        {connectLabel && (
          <Button
            size="small"
            label={t(connectLabel)}
            disabled={!isOnline}
            onPress={() => navigate('ConnectStore', { region: store.region })}
          />
        )}
        {(store.status === 'active' || store.status === 'error') && (
          <Button
            size="small"
            variant="secondary"
            icon="sync-outline"
            label={t('actions.sync')}
            isLoading={isLoading}
            disabled={!isOnline}
            onPress={() => void requestSync()}
          />
        )}
      </Row>
      <TextLink
        color="negative"
        label={t(store.source === 'amazon' ? 'actions.disconnect' : 'actions.delete')}
        disabled={!isOnline}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DisconnectStoreDialog store={store} name={name} onClose={() => setIsDialogOpen(false)} />
      )}
    </Row>
  );
}

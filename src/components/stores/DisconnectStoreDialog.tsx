import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/common/ChoiceRow';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Stack } from '@/components/common/Stack';
import { showToast } from '@/components/common/toast';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useDisconnectStoreMutation, type StoreResponse } from '@/lib/api/generated';

interface Props {
  store: StoreResponse;
  name: string;
  onClose: () => void;
}

export function DisconnectStoreDialog({ store, name, onClose }: Props) {
  const { t } = useTranslation('stores');
  const [disconnectStore, { error, isLoading }] = useDisconnectStoreMutation();
  const isConnected = store.source === 'amazon';
  const [shouldDeleteData, setShouldDeleteData] = useState(!isConnected);
  const choice = shouldDeleteData ? 'delete' : 'keep';

  async function confirmDisconnection() {
    const result = await disconnectStore({ storeId: store.id, deleteData: shouldDeleteData });
    if (result.error) return;
    onClose();
    showToast({ message: t(`disconnect.${choice}.done`) });
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t(isConnected ? 'disconnect.title' : 'disconnect.deleteTitle', { name })}
      message={t(isConnected ? 'disconnect.message' : 'disconnect.delete.description')}
      confirmLabel={t(`disconnect.${choice}.confirm`)}
      isLoading={isLoading}
      onConfirm={() => void confirmDisconnection()}
      onCancel={onClose}
    >
      {isConnected && (
        <Stack role="radiogroup" aria-label={t('disconnect.choiceLabel')}>
          {(['keep', 'delete'] as const).map((option) => (
            <ChoiceRow
              key={option}
              kind="radio"
              title={t(`disconnect.${option}.title`)}
              subtitle={t(`disconnect.${option}.description`)}
              isSelected={option === choice}
              onPress={() => setShouldDeleteData(option === 'delete')}
            />
          ))}
        </Stack>
      )}
      <ErrorBanner error={error} />
    </ConfirmDialog>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { invalidateServerData } from '@/lib/api/baseApi';
import { getRejectionMessage } from '@/lib/api/rejectionMessage';
import { formatDateTime } from '@/lib/dates/format';
import { editsConfirmed, editsRemoved } from '@/store/editQueue/editQueueSlice';
import { selectStaleEdit, selectUserEdits } from '@/store/editQueue/selectors';
import type { QueuedEdit } from '@/store/editQueue/types';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export default function EditQueueSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('offline', { keyPrefix: 'sheet' });
  const dispatch = useAppDispatch();
  const edits = useAppSelector(selectUserEdits);
  const hasStaleEdit = useAppSelector(selectStaleEdit) !== undefined;
  const [editToDiscard, setEditToDiscard] = useState<QueuedEdit | null>(null);

  function removeEdit({ id }: QueuedEdit) {
    dispatch(editsRemoved([id]));
    dispatch(invalidateServerData());
    setEditToDiscard(null);
    if (edits.length === 1) onClose();
  }

  function confirmEdits() {
    dispatch(editsConfirmed(Date.now()));
    onClose();
  }

  function renderRow(edit: QueuedEdit) {
    const { description } = edit;
    const isRejected = edit.status === 'rejected';
    return (
      <ListRow
        key={edit.id}
        leading={
          <IconTile
            icon={isRejected ? 'warning-outline' : 'time-outline'}
            tone={isRejected ? 'negative' : 'info'}
          />
        }
        title={description}
        titleLines={4}
        subtitle={isRejected ? getRejectionMessage(edit.error) : formatDateTime(edit.createdAt)}
        control={
          <IconButton
            icon={isRejected ? 'close' : 'trash-outline'}
            label={t(isRejected ? 'dismiss' : 'discard', { description })}
            onPress={() => (isRejected ? removeEdit(edit) : setEditToDiscard(edit))}
          />
        }
      />
    );
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('title')}
      subtitle={hasStaleEdit ? t('staleSubtitle') : t('subtitle')}
      footer={hasStaleEdit && <Button label={t('send')} onPress={confirmEdits} />}
    >
      {edits.length === 0 && <AppText color="secondary">{t('empty')}</AppText>}
      {edits.map(renderRow)}
      {editToDiscard && (
        <ConfirmDialog
          isOpen
          isDestructive
          title={t('discardTitle')}
          message={editToDiscard.description}
          confirmLabel={t('discardConfirm')}
          onConfirm={() => removeEdit(editToDiscard)}
          onCancel={() => setEditToDiscard(null)}
        />
      )}
    </Sheet>
  );
}

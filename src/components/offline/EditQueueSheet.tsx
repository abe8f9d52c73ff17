import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { invalidateServerData } from '@/lib/api/baseApi';
import { getRejectionMessage } from '@/lib/api/rejectionMessage';
import { formatDateTime } from '@/lib/dates/format';
import { type Resolution, resolveConflicts } from '@/store/editQueue/conflicts/resolveConflicts';
import { editsRemoved } from '@/store/editQueue/editQueueSlice';
import { selectConflictingEdits, selectUserEdits } from '@/store/editQueue/selectors';
import type { FieldConflict, QueuedEdit } from '@/store/editQueue/types';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { ConflictCard } from './ConflictCard';

export default function EditQueueSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('offline', { keyPrefix: 'sheet' });
  const dispatch = useAppDispatch();
  const edits = useAppSelector(selectUserEdits);
  const conflictingEdits = useAppSelector(selectConflictingEdits);
  const [editToDiscard, setEditToDiscard] = useState<QueuedEdit | null>(null);

  function removeEdit({ id }: QueuedEdit) {
    dispatch(editsRemoved([id]));
    dispatch(invalidateServerData());
    setEditToDiscard(null);
    if (edits.length === 1) onClose();
  }

  function resolveFields(conflicts: FieldConflict[], resolution: Resolution) {
    const keys = conflicts.map(({ key }) => key);
    dispatch(resolveConflicts(keys, resolution));
    if (conflictingEdits.length === 1) onClose();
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
      subtitle={t(conflictingEdits.length > 0 ? 'conflictSubtitle' : 'subtitle')}
    >
      {edits.length === 0 && <AppText color="secondary">{t('empty')}</AppText>}
      {conflictingEdits.map(({ edit, conflicts }) => (
        <ConflictCard
          key={edit.id}
          edit={edit}
          conflicts={conflicts}
          onResolve={(resolution) => resolveFields(conflicts, resolution)}
        />
      ))}
      {edits
        .filter((edit) => !conflictingEdits.some((entry) => entry.edit === edit))
        .map(renderRow)}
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

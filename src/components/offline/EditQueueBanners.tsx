import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { LazyOverlay } from '@/components/shell/LazyOverlay';
import { getRejectionMessage } from '@/lib/api/rejectionMessage';
import { createLazyModule } from '@/lib/async/lazyModule';
import { formatDateTime } from '@/lib/dates/format';
import { editsRemoved } from '@/store/editQueue/editQueueSlice';
import { selectStaleEdit, selectUserEdits } from '@/store/editQueue/selectors';
import type { QueuedEdit } from '@/store/editQueue/types';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const sheetModule = createLazyModule(() => import('./EditQueueSheet'));

function getMessageKey(edits: QueuedEdit[]) {
  const figures = edits.flatMap(({ derivedFigures }) => derivedFigures);
  const affectsProfit = figures.includes('profit') || figures.includes('netProfit');
  if (figures.includes('restock')) return affectsProfit ? 'both' : 'restock';
  return affectsProfit ? 'profit' : 'none';
}

/** Announces the edits that wait to be sent, and explains those that the server rejected. */
export function EditQueueBanners() {
  const { t } = useTranslation('offline');
  const dispatch = useAppDispatch();
  const edits = useAppSelector(selectUserEdits);
  const staleEdit = useAppSelector(selectStaleEdit);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pendingEdits = edits.filter(({ status }) => status === 'pending');
  const rejectedEdits = edits.filter(({ status }) => status === 'rejected');
  const [rejectedEdit] = rejectedEdits;
  const closeSheet = () => setIsSheetOpen(false);
  const reviewAction = { label: t('unsent.action'), onPress: () => setIsSheetOpen(true) };

  return (
    <>
      {rejectedEdit && (
        <Banner
          tone="negative"
          title={t('rejected.title', { count: rejectedEdits.length })}
          message={t('rejected.message', {
            description: rejectedEdit.description,
            reason: getRejectionMessage(rejectedEdit.error),
          })}
          action={
            rejectedEdits.length > 1
              ? reviewAction
              : {
                  label: t('rejected.dismiss'),
                  onPress: () => dispatch(editsRemoved([rejectedEdit.id])),
                }
          }
        />
      )}
      {staleEdit && (
        <Banner
          icon="time-outline"
          title={t('stale.title', { count: pendingEdits.length })}
          message={t('stale.message', { time: formatDateTime(staleEdit.createdAt) })}
          action={reviewAction}
        />
      )}
      {!staleEdit && pendingEdits.length > 0 && (
        <Banner
          tone="info"
          icon="time-outline"
          title={t('unsent.title', { count: pendingEdits.length })}
          message={t(`unsent.figures.${getMessageKey(pendingEdits)}`)}
          action={reviewAction}
        />
      )}
      {isSheetOpen && (
        <LazyOverlay lazyModule={sheetModule} onClose={closeSheet}>
          {({ default: EditQueueSheet }) => <EditQueueSheet onClose={closeSheet} />}
        </LazyOverlay>
      )}
    </>
  );
}

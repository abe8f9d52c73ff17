import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { getRejectionMessage } from '@/lib/api/rejectionMessage';
import { editsRemoved } from '@/store/editQueue/editQueueSlice';
import { selectConflictingEdits, selectUserEdits } from '@/store/editQueue/selectors';
import type { QueuedEdit } from '@/store/editQueue/types';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { OpenEditReviewContext } from './EditReviewProvider';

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
  const conflictCount = useAppSelector(selectConflictingEdits).length;
  const openReview = use(OpenEditReviewContext);
  const pendingEdits = edits.filter(({ status }) => status === 'pending');
  const rejectedEdits = edits.filter(({ status }) => status === 'rejected');
  const [rejectedEdit] = rejectedEdits;
  const reviewAction = { label: t('unsent.action'), onPress: openReview };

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
      {conflictCount > 0 && (
        <Banner
          title={t('conflict.title', { count: conflictCount })}
          message={t('conflict.message')}
          action={reviewAction}
        />
      )}
      {conflictCount === 0 && pendingEdits.length > 0 && (
        <Banner
          tone="info"
          icon="time-outline"
          title={t('unsent.title', { count: pendingEdits.length })}
          message={t(`unsent.figures.${getMessageKey(pendingEdits)}`)}
          action={reviewAction}
        />
      )}
    </>
  );
}

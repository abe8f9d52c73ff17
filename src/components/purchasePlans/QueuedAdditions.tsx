import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { PendingMark } from '@/components/offline/PendingMark';
import { selectPendingEdits } from '@/store/editQueue/selectors';
import { useAppSelector } from '@/store/hooks';

/** The queued edits that add plans, or lines to the plan `planId`. Only the server can price them. */
export function useQueuedAdditions(planId?: string) {
  const recordKey = planId ? `plan-lines:${planId}` : 'plans';
  const edits = useAppSelector(selectPendingEdits).filter(({ recordKeys }) =>
    recordKeys.includes(recordKey),
  );
  return { edits, recordKey };
}

export function QueuedAdditions({ edits, recordKey }: ReturnType<typeof useQueuedAdditions>) {
  const { t } = useTranslation('purchasePlans');
  if (edits.length === 0) return null;
  return (
    <RowGroup title={t('queued.title')}>
      {edits.map(({ id, description }) => (
        <ListRow
          key={id}
          leading={<IconTile icon="clipboard-outline" tone="info" size={44} />}
          title={description}
          titleLines={3}
          subtitle={t(recordKey === 'plans' ? 'queued.plan' : 'queued.line')}
          footer={<PendingMark recordKey={recordKey} />}
        />
      ))}
    </RowGroup>
  );
}

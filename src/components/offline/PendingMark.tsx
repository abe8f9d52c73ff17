import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { selectPendingEdits } from '@/store/editQueue/selectors';
import type { DerivedFigure } from '@/store/editQueue/types';
import { useAppSelector } from '@/store/hooks';

/** With `recordKey` alone it marks an edited record. With `figure` it marks an outdated figure. */
type Props =
  { recordKey: string; figure?: DerivedFigure } | { recordKey?: never; figure: DerivedFigure };

/** Renders nothing unless a matching edit is waiting to be sent. */
export function PendingMark({ recordKey, figure }: Props) {
  const { t } = useTranslation('offline');
  const isPending = useAppSelector((state) =>
    selectPendingEdits(state).some(
      ({ recordKeys, derivedFigures }) =>
        (!recordKey || recordKeys.includes(recordKey)) &&
        (!figure || derivedFigures.includes(figure)),
    ),
  );

  if (!isPending) return null;
  return <Badge tone="info" icon="time-outline" label={t(figure ? 'updatePending' : 'pending')} />;
}

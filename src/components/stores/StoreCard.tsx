import { max, min } from 'd3-array';
import { RowTile } from '@/components/common/RowTile';
import { getHistory } from '@/lib/sales/history';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { IconTile } from '@/components/common/IconTile';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import { ListRow } from '@/components/common/ListRow';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { Tone } from '@/constants/colors';
import { useCanEdit } from '@/hooks/useAccess';
import { useSync } from '@/hooks/useAccount';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getMarketplaceName } from '@/lib/account/marketplaceName';
import type { StoreResponse } from '@/lib/api/generated';
import { addDays, getZonedDate } from '@/lib/dates/calendar';
import { formatDate, formatDateRange } from '@/lib/dates/format';
import { formatAge } from '@/lib/dates/formatAge';
import { formatPercent } from '@/lib/format/numbers';
import {
  getStoreCondition,
  isImportingHistory,
  type StoreCondition,
} from '@/lib/stores/storeStatus';

import { StoreActions } from './StoreActions';
import { StoreProblemBanner } from './StoreProblemBanner';

const CONDITION_TONES: Record<StoreCondition, Tone> = {
  connected: 'positive',
  importing: 'info',
  renewalDue: 'warning',
  revoked: 'warning',
  error: 'negative',
  uploaded: 'violet',
  disconnected: 'neutral',
};

export function StoreCard({ store, canConnect }: { store: StoreResponse; canConnect: boolean }) {
  const { t } = useTranslation('stores');
  const sync = useSync();
  const canEdit = useCanEdit('owner');
  const currentTime = useCurrentTime();
  const condition = getStoreCondition(store, sync.server_time);
  const tone = CONDITION_TONES[condition];
  const name = store.name ?? t(`regions.${store.region}.name`);
  const marketplaces = sync.marketplaces.filter(({ store_id: storeId }) => storeId === store.id);
  const history = getHistory(marketplaces);
  const historyStart = min(history, ({ start }) => start);
  const historyEnd = max(history, ({ end }) => end);
  const gaps = [
    ...new Set(
      history.flatMap((entry) =>
        entry.gaps.map((gap) => formatDateRange(gap, getZonedDate(sync.server_time))),
      ),
    ),
  ];
  const { backfill, last_sync_at: lastSyncAt, reauthorization_due_at: dueAt } = store;
  const dueDate = dueAt && formatDate(getZonedDate(dueAt), 'medium');
  const backfillFraction = backfill ? backfill.completed_count / backfill.total_count : 0;

  return (
    <Card>
      <ListRow
        leading={
          <RowTile>
            <IconTile icon="storefront-outline" tone={tone} />
          </RowTile>
        }
        title={name}
        subtitle={marketplaces.map((entry) => getMarketplaceName(entry.country_code)).join(', ')}
        trailing={<Badge tone={tone} label={t(`conditions.${condition}`)} />}
      />
      <StoreProblemBanner store={store} />
      {condition === 'renewalDue' && <Banner message={t('card.renewalDue', { date: dueDate })} />}
      {isImportingHistory(store) && (
        <>
          <KeyValueRow label={t('card.importing')} value={formatPercent(backfillFraction, 0)} />
          <ProgressBar fraction={backfillFraction} label={t('card.importing')} />
        </>
      )}
      <KeyValueRow
        label={t(store.source === 'amazon' ? 'card.lastSync' : 'card.lastUpdate')}
        value={lastSyncAt ? formatAge(lastSyncAt, currentTime) : t('card.never')}
      />
      {historyStart && (
        <KeyValueRow label={t('card.historyStart')} value={formatDate(historyStart, 'medium')} />
      )}
      {historyEnd && store.status !== 'active' && (
        <KeyValueRow
          label={t('card.historyEnd')}
          value={formatDate(addDays(historyEnd, -1), 'medium')}
        />
      )}
      {gaps.length > 0 && (
        <KeyValueRow label={t('card.gaps')} tone="warning" value={gaps.join('\n')} />
      )}
      {dueDate && (condition === 'connected' || condition === 'importing') && (
        <KeyValueRow label={t('card.renewBy')} value={dueDate} />
      )}
      {canEdit && (
        <>
          <Divider />
          <StoreActions store={store} name={name} condition={condition} canConnect={canConnect} />
        </>
      )}
    </Card>
  );
}

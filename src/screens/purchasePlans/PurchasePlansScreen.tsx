import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { ListScreen } from '@/components/common/ListScreen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { TableSort } from '@/components/common/tableTypes';
import { openPlan } from '@/components/purchasePlans/openPlan';
import { PlanRow, usePlanColumns } from '@/components/purchasePlans/PlanRow';
import { QueuedAdditions, useQueuedAdditions } from '@/components/purchasePlans/QueuedAdditions';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { usePagedList } from '@/hooks/usePagedList';
import { api } from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';

const STAGES = ['open', 'closed'] as const;
type Stage = (typeof STAGES)[number];

const DEFAULT_SORTS: Record<Stage, TableSort> = {
  open: { key: 'date', direction: 'asc' },
  closed: { key: 'date', direction: 'desc' },
};

export default function PurchasePlansScreen() {
  const { t } = useTranslation('purchasePlans');
  const [stage, setStage] = useState<Stage>('open');
  const [selectedSort, setSelectedSort] = useState<TableSort>();
  const sort = selectedSort ?? DEFAULT_SORTS[stage];
  const columns = usePlanColumns();
  // Default values are left out, so that the request matches the page stored for offline use.
  const list = usePagedList(api.endpoints.listPurchasePlans, {
    isOpen: stage === 'open',
    sort: columns.find(({ key }) => key === selectedSort?.key)?.key,
    direction: sort === DEFAULT_SORTS.open ? undefined : sort.direction,
  });
  const additions = useQueuedAdditions();
  const hasAdditions = stage === 'open' && additions.edits.length > 0;
  const restockAction = { label: t('restock.title'), onPress: () => navigate('Restock') };

  return (
    <ListScreen
      level="section"
      title={t('title')}
      actions={<IconButton variant="header" icon="add" {...restockAction} />}
      headerContent={
        <SegmentedControl
          variant="header"
          label={t('columns.status')}
          options={STAGES.map((value) => ({ value, label: t(`list.${value}`) }))}
          value={stage}
          onChange={setStage}
        />
      }
      {...list.listProps}
      getKey={({ id }) => id}
      columns={columns}
      renderRow={(plan) => <PlanRow plan={plan} />}
      onPressRow={openPlan}
      sort={sort}
      onSortChange={setSelectedSort}
      listFooter={<RefreshErrorBanner query={list} />}
      placeholder={
        !hasAdditions && (
          <ScreenState
            query={list}
            empty={{
              icon: 'clipboard-outline',
              title: t(`list.${stage}EmptyTitle`),
              message: t(`list.${stage}EmptyMessage`),
              action: stage === 'open' ? restockAction : undefined,
            }}
          />
        )
      }
    >
      {hasAdditions && <QueuedAdditions {...additions} />}
    </ListScreen>
  );
}

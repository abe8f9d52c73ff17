import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { ListScreen } from '@/components/common/ListScreen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { PlanRow, usePlanColumns } from '@/components/purchasePlans/PlanRow';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { usePagedList } from '@/hooks/usePagedList';
import { api } from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';

const STAGES = ['open', 'closed'] as const;

export default function PurchasePlansScreen() {
  const { t } = useTranslation('purchasePlans');
  const [stage, setStage] = useState<(typeof STAGES)[number]>('open');
  const list = usePagedList(api.endpoints.listPurchasePlans, { isOpen: stage === 'open' });
  const columns = usePlanColumns();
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
      onPressRow={({ id }) => navigate('PurchasePlan', { planId: id })}
      listFooter={<RefreshErrorBanner query={list} />}
      placeholder={
        <ScreenState
          query={list}
          empty={{
            icon: 'clipboard-outline',
            title: t(`list.${stage}EmptyTitle`),
            message: t(`list.${stage}EmptyMessage`),
            action: stage === 'open' ? restockAction : undefined,
          }}
        />
      }
    />
  );
}

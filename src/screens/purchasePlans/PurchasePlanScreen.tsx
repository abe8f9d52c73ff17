import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { ListScreen } from '@/components/common/ListScreen';
import { Screen } from '@/components/common/Screen';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { SkeletonList } from '@/components/common/SkeletonList';
import { TextLink } from '@/components/common/TextLink';
import { ExportButton } from '@/components/exports/ExportButton';
import { openForecast } from '@/components/inventory/openForecast';
import { AddLineSheet } from '@/components/purchasePlans/AddLineSheet';
import { DiscardPlanButton } from '@/components/purchasePlans/DiscardPlanButton';
import { LineEditSheet } from '@/components/purchasePlans/LineEditSheet';
import { LineRow, useLineColumns } from '@/components/purchasePlans/LineRow';
import { getPlanExportRequest, PlanActions } from '@/components/purchasePlans/PlanActions';
import { PlanEditSheet } from '@/components/purchasePlans/PlanEditSheet';
import { PlanSummaryCard } from '@/components/purchasePlans/PlanSummaryCard';
import { QueuedAdditions, useQueuedAdditions } from '@/components/purchasePlans/QueuedAdditions';
import { ReadOnlyNotice } from '@/components/shell/ReadOnlyNotice';
import { type QueryState, RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit } from '@/hooks/useAccess';
import { useTableSort } from '@/hooks/useTableSort';
import { isApiError } from '@/lib/api/apiError';
import { type PlanDetail, type PlanLine, useGetPurchasePlanQuery } from '@/lib/api/generated';
import { getStockKey } from '@/lib/inventory/format';
import { formatSupplierName, isPlanOpen } from '@/lib/purchasePlans/format';
import { LINE_SORT_VALUE_GETTERS } from '@/lib/purchasePlans/lineSort';
import { useRouteParams } from '@/navigation/useRouteParams';

export default function PurchasePlanScreen() {
  const { t } = useTranslation('purchasePlans');
  const { planId } = useRouteParams('PurchasePlan');
  const query = useGetPurchasePlanQuery({ planId });
  const isDeleted = isApiError(query.error) && query.error.status === 404;

  if (query.currentData && !isDeleted) return <PlanView plan={query.currentData} query={query} />;
  return (
    <Screen title={t('planTitle')}>
      <ScreenState
        query={query}
        skeleton={
          <>
            <SkeletonCard height={200} />
            <SkeletonList rowCount={3} />
          </>
        }
      />
    </Screen>
  );
}

function PlanView({ plan, query }: { plan: PlanDetail; query: QueryState<PlanDetail> }) {
  const { t } = useTranslation('purchasePlans');
  const isOpen = isPlanOpen(plan);
  const canEdit = useCanEdit() && isOpen;
  const columns = useLineColumns<PlanLine>(plan.currency);
  const { items: lines, ...sortProps } = useTableSort(plan.lines, LINE_SORT_VALUE_GETTERS, {
    key: 'title',
    direction: 'asc',
  });
  const additions = useQueuedAdditions(plan.id);
  const [openSheet, setOpenSheet] = useState<'edit' | 'add' | null>(null);
  const [editedLineKey, setEditedLineKey] = useState<string | null>(null);
  const editedLine = plan.lines.find((line) => getStockKey(line) === editedLineKey);
  const closeSheet = () => setOpenSheet(null);
  const addAction = { label: t('add.title'), onPress: () => setOpenSheet('add') };

  return (
    <>
      <ListScreen
        title={formatSupplierName(plan)}
        subtitle={t('planTitle')}
        actions={
          <>
            {plan.status !== 'draft' && <ExportButton {...getPlanExportRequest(plan)} />}
            {isOpen && (
              <IconButton
                variant="header"
                icon="create-outline"
                label={t('edit.title')}
                disabled={!canEdit}
                onPress={() => setOpenSheet('edit')}
              />
            )}
          </>
        }
        sections={[
          {
            key: 'lines',
            title: t('detail.products'),
            action: isOpen && <TextLink {...addAction} disabled={!canEdit} />,
            items: lines,
          },
        ]}
        getKey={getStockKey}
        columns={columns}
        {...sortProps}
        renderRow={(line) => <LineRow line={line} currency={plan.currency} />}
        onPressRow={(line) => (canEdit ? setEditedLineKey(getStockKey(line)) : openForecast(line))}
        onRefresh={query.refetch}
        placeholder={
          <EmptyState
            icon="cube-outline"
            title={t('detail.emptyTitle')}
            message={t('detail.emptyMessage')}
            action={canEdit ? addAction : undefined}
          />
        }
        listFooter={isOpen && <DiscardPlanButton plan={plan} />}
        footer={isOpen && <PlanActions plan={plan} />}
      >
        <RefreshErrorBanner query={query} />
        {isOpen && <ReadOnlyNotice />}
        <PlanSummaryCard plan={plan} />
        <QueuedAdditions {...additions} />
      </ListScreen>
      {openSheet === 'edit' && <PlanEditSheet plan={plan} onClose={closeSheet} />}
      {openSheet === 'add' && (
        <AddLineSheet
          plan={plan}
          onClose={closeSheet}
          onAdded={(row) => {
            closeSheet();
            if (row.restock_quantity === 0) setEditedLineKey(getStockKey(row));
          }}
        />
      )}
      {editedLine && (
        <LineEditSheet plan={plan} line={editedLine} onClose={() => setEditedLineKey(null)} />
      )}
    </>
  );
}

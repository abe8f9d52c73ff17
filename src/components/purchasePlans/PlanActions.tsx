import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Grid } from '@/components/common/Grid';
import { showToast, showUndoToast } from '@/components/common/toast';
import { useCanEdit, useIsDemo } from '@/hooks/useAccess';
import { useExport } from '@/hooks/useExport';
import {
  type PlanDetail,
  type PlanUpdate,
  useUpdatePurchasePlanMutation,
} from '@/lib/api/generated';

import { ReceiptSheet } from './ReceiptSheet';
import { showFailure } from './showFailure';

export function getPlanExportRequest(plan: PlanDetail) {
  const fileName = `purchase-order-${plan.ordered_on ?? plan.today}.csv`;
  return { path: `/exports/purchase-plans/${plan.id}`, fileName };
}

/** The next steps of an open plan. */
export function PlanActions({ plan }: { plan: PlanDetail }) {
  const { t } = useTranslation('purchasePlans', { keyPrefix: 'detail' });
  const canEdit = useCanEdit();
  const isDemo = useIsDemo();
  const { exportFile, isExporting } = useExport();
  const [updatePlan, { isLoading }] = useUpdatePurchasePlanMutation();
  const [openDialog, setOpenDialog] = useState<'shipment' | 'receipt' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const isEmpty = plan.line_count === 0;

  const setStatus = async (status: PlanUpdate['status']) => {
    closeDialog();
    if (showFailure(await updatePlan({ planId: plan.id, planUpdate: { status } }))) return;
    if (status === 'ordered') showUndoToast(t('ordered'), () => void setStatus('draft'));
    // This toast also replaces an Undo, which a shipped plan would refuse.
    if (status === 'shipped') showToast({ message: t('shipped'), tone: 'positive' });
  };
  const requestShipment = () => {
    if (plan.lines.some(({ channel }) => channel === 'FBA')) setOpenDialog('shipment');
    else void setStatus('shipped');
  };

  return (
    <>
      <Grid minItemWidth={165} maxColumns={plan.status === 'shipped' ? 1 : 2}>
        {plan.status === 'draft' && (
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('share')}
            isLoading={isExporting}
            disabled={isDemo || isEmpty}
            onPress={() => void exportFile(getPlanExportRequest(plan))}
          />
        )}
        {plan.status === 'ordered' && (
          <Button
            variant="secondary"
            label={t('ship')}
            isLoading={isLoading}
            disabled={!canEdit}
            onPress={requestShipment}
          />
        )}
        {plan.status === 'draft' ? (
          <Button
            label={t('order')}
            isLoading={isLoading}
            disabled={!canEdit || isEmpty}
            onPress={() => void setStatus('ordered')}
          />
        ) : (
          <Button
            label={t('receive')}
            disabled={!canEdit}
            onPress={() => setOpenDialog('receipt')}
          />
        )}
      </Grid>
      <ConfirmDialog
        isOpen={openDialog === 'shipment'}
        title={t('shipTitle')}
        message={t('shipMessage')}
        confirmLabel={t('confirmShipment')}
        onConfirm={() => void setStatus('shipped')}
        onCancel={closeDialog}
      />
      {openDialog === 'receipt' && <ReceiptSheet plan={plan} onClose={closeDialog} />}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { showToast } from '@/components/common/toast';
import { useCanEdit } from '@/hooks/useAccess';
import {
  type PlanDetail,
  useDeletePurchasePlanMutation,
  useUpdatePurchasePlanMutation,
} from '@/lib/api/generated';
import { goBack } from '@/navigation/navigate';

import { showFailure } from './showFailure';

/** Deletes a draft, or cancels a plan that was ordered. */
export function DiscardPlanButton({ plan }: { plan: PlanDetail }) {
  const { t } = useTranslation('purchasePlans', { keyPrefix: 'detail' });
  const canEdit = useCanEdit();
  const [deletePlan, deletion] = useDeletePurchasePlanMutation();
  const [updatePlan, update] = useUpdatePurchasePlanMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const action = plan.status === 'draft' ? 'delete' : 'cancel';

  const discardPlan = async () => {
    const result = await (action === 'delete'
      ? deletePlan({ planId: plan.id })
      : updatePlan({ planId: plan.id, planUpdate: { status: 'canceled' } }));
    setIsConfirming(false);
    if (showFailure(result)) return;
    showToast({ message: t(`${action}Done`) });
    if (action === 'delete') goBack();
  };

  return (
    <>
      <Button
        variant="dangerGhost"
        label={t(action)}
        disabled={!canEdit}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t(`${action}Title`)}
        message={t(`${action}Message`)}
        confirmLabel={t(`${action}Confirm`)}
        cancelLabel={t('keep')}
        isLoading={deletion.isLoading || update.isLoading}
        onConfirm={() => void discardPlan()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

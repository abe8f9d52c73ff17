import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useCanEdit } from '@/hooks/useAccess';
import {
  type PlanSummary,
  type PoolForecast,
  useCreatePurchasePlansMutation,
} from '@/lib/api/generated';
import { getCountValues } from '@/lib/inventory/format';
import { roundUpToCases } from '@/lib/purchasePlans/format';

import { openCreatedPlans, openPlan } from './openPlan';

type Props = {
  forecast: PoolForecast;
  caseSize: number | null;
  /** The open plans that contain the SKU. */
  plans: readonly PlanSummary[];
};

/** Opens the draft that already has the SKU, because adding it again would reset its quantity. */
export function AddToPlanButton({ forecast: { stock, currency }, caseSize, plans }: Props) {
  const { t } = useTranslation('purchasePlans');
  const canEdit = useCanEdit();
  const [createPlans, { isLoading }] = useCreatePurchasePlansMutation();
  const draft = plans.find(({ status }) => status === 'draft');
  if (draft) return <Button label={t('product.openDraft')} onPress={() => openPlan(draft)} />;

  const { product_id, pool, supplier_id } = stock;
  const quantity = roundUpToCases(stock.restock_quantity, caseSize);
  const addToPlan = async () => {
    const lines = [{ product_id, pool, quantity }];
    const planBatchCreation = { plans: [{ id: randomUUID(), supplier_id, currency, lines }] };
    openCreatedPlans(await createPlans({ planBatchCreation }));
  };
  return (
    <Button
      label={
        caseSize && caseSize > 1
          ? t('add.casesFromForecast', getCountValues(quantity / caseSize))
          : t('add.fromForecast', getCountValues(quantity))
      }
      isLoading={isLoading}
      disabled={!canEdit}
      onPress={() => void addToPlan()}
    />
  );
}

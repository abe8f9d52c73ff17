import { randomUUID } from 'expo-crypto';

import { type PlanCreation, useCreatePurchasePlansMutation } from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';

import { showFailure } from './showFailure';

/** Saves drafts, then opens the draft, or the list if there are several. */
export function useDraftCreation() {
  const [createPlans, { isLoading }] = useCreatePurchasePlansMutation();

  const createDrafts = async (drafts: Omit<PlanCreation, 'id'>[]) => {
    const plans = drafts.map((draft) => ({ ...draft, id: randomUUID() }));
    const result = await createPlans({ planBatchCreation: { plans } });
    if (showFailure(result)) return;
    const [planId, ...otherIds] = result.data?.plan_ids ?? [];
    if (planId && otherIds.length === 0) navigate('PurchasePlan', { planId });
    else navigate('PurchasePlans');
  };

  return { createDrafts, isCreating: isLoading };
}

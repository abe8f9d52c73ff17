import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type SuggestedPlan,
  type SuggestedPlansCreation,
  useCreateSuggestedPlansMutation,
} from '@/lib/api/generated';
import { getCountValues } from '@/lib/inventory/format';
import { formatSupplierName } from '@/lib/purchasePlans/format';

import { openCreatedPlans } from './openPlan';

/** Saves suggestions as drafts. Replacing a draft needs a confirmation in `dialogProps`. */
export function useSuggestedPlans(criteria: Omit<SuggestedPlansCreation, 'plans'>) {
  const { t } = useTranslation('purchasePlans', { keyPrefix: 'restock' });
  const [createPlans, { isLoading }] = useCreateSuggestedPlansMutation();
  const [unconfirmedPlans, setUnconfirmedPlans] = useState<SuggestedPlan[]>([]);
  const replacedPlans = unconfirmedPlans.filter((plan) => plan.has_draft);

  const savePlans = async (selectedPlans: SuggestedPlan[]) => {
    setUnconfirmedPlans([]);
    const plans = selectedPlans.map(({ supplier_id, has_draft }) => ({
      id: randomUUID(),
      supplier_id,
      // A draft that appears before a queued request is sent keeps its other lines.
      should_replace_lines: has_draft,
    }));
    openCreatedPlans(await createPlans({ suggestedPlansCreation: { ...criteria, plans } }));
  };

  return {
    isCreating: isLoading,
    requestPlans: (selectedPlans: SuggestedPlan[]) => {
      if (selectedPlans.some((plan) => plan.has_draft)) setUnconfirmedPlans(selectedPlans);
      else void savePlans(selectedPlans);
    },
    dialogProps: {
      isOpen: replacedPlans.length > 0,
      title: t('replaceTitle', getCountValues(replacedPlans.length)),
      message: t('replaceMessage', { suppliers: replacedPlans.map(formatSupplierName).join(', ') }),
      confirmLabel: t('replace'),
      isDestructive: true,
      onConfirm: () => void savePlans(unconfirmedPlans),
      onCancel: () => setUnconfirmedPlans([]),
    },
  };
}

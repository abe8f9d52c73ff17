import type { CreatedPlans } from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';

import { showFailure } from './showFailure';

export function openPlan({ id }: { id: string }): void {
  navigate('PurchasePlan', { planId: id });
}

/** Opens the one draft that a mutation saved, else the list, which also shows queued drafts. */
export function openCreatedPlans(result: { data?: CreatedPlans | null; error?: unknown }): void {
  if (showFailure(result)) return;
  const [id, ...otherIds] = result.data?.plan_ids ?? [];
  if (id && otherIds.length === 0) openPlan({ id });
  else navigate('PurchasePlans');
}

import { useCanEdit } from '@/hooks/useAccess';
import { useHasPendingEdit } from '@/hooks/useHasPendingEdit';
import { useIsOnline } from '@/hooks/useIsOnline';

/** A switch is never queued offline: sent later, it would move prices at an unknown time. */
export function useCanToggle(): boolean {
  const canEdit = useCanEdit();
  const isOnline = useIsOnline();
  return canEdit && isOnline;
}

export function useHasPendingPricingEdit(): boolean {
  return useHasPendingEdit('listing:', 'strategy:');
}

/** Until queued limits and strategies are sent, the server would reprice with the old ones. */
export function useCanSwitchOn(): boolean {
  const hasPendingEdit = useHasPendingPricingEdit();
  return useCanToggle() && !hasPendingEdit;
}

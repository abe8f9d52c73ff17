import { useCanEdit } from '@/hooks/useAccess';
import { useIsOnline } from '@/hooks/useIsOnline';

/** A switch is never queued offline: sent later, it would move prices at an unknown time. */
export function useCanToggle(): boolean {
  const canEdit = useCanEdit();
  const isOnline = useIsOnline();
  return canEdit && isOnline;
}

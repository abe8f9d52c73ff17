import { useCanEdit } from '@/hooks/useAccess';
import { useIsOnline } from '@/hooks/useIsOnline';
import { selectPendingEdits } from '@/store/editQueue/selectors';
import { useAppSelector } from '@/store/hooks';

const PRICING_RECORD_PATTERN = /^(listing|strategy):/;

/** A switch is never queued offline: sent later, it would move prices at an unknown time. */
export function useCanToggle(): boolean {
  const canEdit = useCanEdit();
  const isOnline = useIsOnline();
  return canEdit && isOnline;
}

/** Until queued limits and strategies are sent, the server would reprice with the old ones. */
export function useCanSwitchOn(): boolean {
  const hasPendingEdit = useAppSelector((state) =>
    selectPendingEdits(state).some(({ recordKeys }) =>
      recordKeys.some((key) => PRICING_RECORD_PATTERN.test(key)),
    ),
  );
  return useCanToggle() && !hasPendingEdit;
}

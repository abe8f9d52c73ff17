import { useIsDemo } from '@/hooks/useAccess';
import { useAccount } from '@/hooks/useAccount';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { pushInvitationDismissed, selectIsPushInvitationDismissed } from '@/store/preferencesSlice';
import { selectPushPermission } from '@/store/pushSlice';

import { PermissionCard } from './PermissionCard';

/** Offers notifications once, when a connected store can produce them. */
export function PermissionInvitation() {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectPushPermission);
  const isDismissed = useAppSelector(selectIsPushInvitationDismissed);
  const hasActiveStore = useAccount().stores.some(({ status }) => status === 'active');
  const isDemo = useIsDemo();

  if (permission !== 'undetermined' || isDismissed || !hasActiveStore || isDemo) return null;
  return <PermissionCard onDismiss={() => dispatch(pushInvitationDismissed())} />;
}

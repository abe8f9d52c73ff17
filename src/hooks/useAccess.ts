import {
  findAccessRefusal,
  meetsRole,
  type AccessRefusal,
  type AccessRequirements,
} from '@/lib/account/access';
import { useAppSelector } from '@/store/hooks';
import { selectIsDemo } from '@/store/sessionSlice';

import { useAccount } from './useAccount';

/** Why the account cannot use a feature with these requirements, or null when it can. */
export function useAccessRefusal(requirements?: AccessRequirements): AccessRefusal | null {
  return findAccessRefusal(useAccount(), requirements);
}

export function useHasAccess(requirements: AccessRequirements): boolean {
  return useAccessRefusal(requirements) === null;
}

export function useIsDemo(): boolean {
  return useAppSelector(selectIsDemo);
}

/** Whether write controls are enabled: never in the demo, and only from `role` upward. */
export function useCanEdit(role: AccessRequirements['role'] = 'operator'): boolean {
  const account = useAccount();
  const isDemo = useIsDemo();
  return !isDemo && meetsRole(account.role, role);
}

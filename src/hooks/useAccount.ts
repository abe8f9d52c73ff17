import { createSelector } from '@reduxjs/toolkit';

import { refreshAccount, selectSync } from '@/store/accountSync';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/rootReducer';

// RTK Query keeps the identity of unchanged parts, so a sync without changes rerenders nothing.
const selectAccount = createSelector(
  (state: RootState) => selectSync(state)?.account,
  (state: RootState) => selectSync(state)?.stores,
  (state: RootState) => selectSync(state)?.marketplaces,
  (account, stores, marketplaces) =>
    account &&
    stores &&
    marketplaces && {
      user: { id: account.user_id, email: account.email, name: account.name },
      organization: { id: account.organization_id, name: account.organization_name },
      role: account.role,
      tier: account.tier,
      tierExpiresAt: account.tier_expires_at,
      stores,
      marketplaces,
    },
);

function requireLoaded<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Error('the account is available only inside AccountShell');
  return value;
}

/** The signed-in user, with their organization, role, tier, stores and marketplaces. */
export function useAccount() {
  return requireLoaded(useAppSelector(selectAccount));
}

/** The complete GET /sync state, including the daily totals. */
export function useSync() {
  return requireLoaded(useAppSelector(selectSync));
}

/** Returns the function that syncs now, for pull to refresh. */
export function useRefreshAccount(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return () => dispatch(refreshAccount());
}

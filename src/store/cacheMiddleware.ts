import { isAnyOf, isFulfilled, type Middleware } from '@reduxjs/toolkit';

import { baseApi, invalidateServerData } from '@/lib/api/baseApi';

import { organizationSelected, sessionExpired, signedOut } from './sessionSlice';

const isAccountChange = isAnyOf(signedOut, sessionExpired, organizationSelected);

function isSuccessfulMutation(action: unknown): boolean {
  return (
    isFulfilled(action) && (action.meta.arg as { type?: string } | undefined)?.type === 'mutation'
  );
}

/**
 * The two cache rules: every successful mutation refreshes every query, and a change of user or
 * organization erases the cache.
 */
export const cacheMiddleware: Middleware = (store) => (next) => (action) => {
  const result = next(action);
  if (isAccountChange(action)) store.dispatch(baseApi.util.resetApiState());
  else if (isSuccessfulMutation(action)) store.dispatch(invalidateServerData());
  return result;
};

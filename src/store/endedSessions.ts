import { isTransientError } from '@/lib/api/apiError';

import { selectIsOnline } from './connectivitySlice';
import type { AppStore } from './createStore';
import type { StoreDependencies } from './dependencies';
import { watchState } from './watchState';

const RETRY_INTERVAL_MS = 30_000;

/** Revokes the sessions that were signed out on this device, which also stops their pushes. */
export async function revokeEndedSessions(dependencies: StoreDependencies): Promise<void> {
  const { transport, tokenStorage } = dependencies;
  for (const token of await tokenStorage.getEndedTokens()) {
    const request = { url: '/auth/sign-out', method: 'POST', body: {} };
    const { error } = await transport(request, { token, organizationId: null });
    if (error && isTransientError(error)) return;
    const tokens = await tokenStorage.getEndedTokens();
    await tokenStorage.setEndedTokens(tokens.filter((candidate) => candidate !== token));
  }
}

/** Retries the revocations until the returned function is called. */
export function retryRevocations(dependencies: StoreDependencies, store: AppStore): () => void {
  const revokeSessions = () => void revokeEndedSessions(dependencies).catch(() => {});
  revokeSessions();
  const timer = setInterval(revokeSessions, RETRY_INTERVAL_MS);
  const unsubscribe = watchState(store, selectIsOnline, (isOnline) => isOnline && revokeSessions());
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

import { baseApi, invalidateServerData } from '@/lib/api/baseApi';

import { selectSync, syncAccount } from './accountSync';
import { subscribeToConnectivity } from './connectivityListener';
import { selectIsOnline } from './connectivitySlice';
import { createStore } from './createStore';
import type { RequestHandler, StoreDependencies } from './dependencies';
import { EditQueue } from './editQueue/EditQueue';
import { retryRevocations } from './endedSessions';
import { createOfflineRequestHandler } from './offlineRequestHandler';
import { persistAccount, restoreAccount } from './persistence/accountPersistence';
import { ResponseCache } from './persistence/ResponseCache';
import { sessionRestored } from './sessionSlice';
import { watchState } from './watchState';

/** The store of a real account, which keeps its data and its unsent edits on the device. */
export function createAccountStore(dependencies: StoreDependencies) {
  const cache = new ResponseCache();
  const store = createStore({
    ...dependencies,
    handleRequest: (request, environment) => handleRequest(request, environment),
  });
  const editQueue = new EditQueue(store, cache);
  const handleRequest: RequestHandler = createOfflineRequestHandler(store, cache, editQueue);

  /** Restores the previous launch's session. Returns the function that stops all activity. */
  function startStore(): () => void {
    let isStopped = false;
    const subscriptions = [subscribeToConnectivity(store), retryRevocations(dependencies, store)];

    async function restoreSession() {
      // A keychain entry that cannot be decrypted, as after a device restore, means signed out.
      const token = await dependencies.tokenStorage.getToken().catch(() => null);
      const organizationId = await restoreAccount(store, cache, token);
      await editQueue.restoreEdits();
      if (isStopped) return;
      store.dispatch(sessionRestored({ token, organizationId }));
      subscriptions.push(
        persistAccount(store, cache),
        editQueue.start(),
        watchState(
          store,
          selectIsOnline,
          (isOnline) => isOnline && store.dispatch(invalidateServerData()),
        ),
      );
      if (selectSync(store.getState())) void store.dispatch(syncAccount());
    }

    void restoreSession();
    return () => {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      // Also cancels the cache's polling and expiry timers.
      store.dispatch(baseApi.util.resetApiState());
    };
  }

  return { store, startStore };
}

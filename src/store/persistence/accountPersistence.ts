import { shallowEqual } from 'react-redux';

import { createThrottledTask } from '@/lib/async/throttledTask';

import { accountSyncApi, selectSync } from '../accountSync';
import type { AppStore } from '../createStore';
import { preferencesRestored } from '../preferencesSlice';
import type { RootState } from '../rootReducer';
import { salesFiltersChanged } from '../salesFiltersSlice';
import { watchState } from '../watchState';
import { CACHE_KEY_PREFIX, getCacheScope, getSessionScope } from './cacheScope';
import { readRecord, removeRecords, writeRecord } from './recordStorage';
import type { ResponseCache } from './ResponseCache';
import { decodeSyncSnapshot, encodeSyncSnapshot } from './syncSnapshot';

const SELECTIONS_KEY = `${CACHE_KEY_PREFIX}selections`;
const SYNC_KEY = `${CACHE_KEY_PREFIX}sync`;
const SYNC_WRITE_INTERVAL_MS = 5_000;

function selectSelections({ session, preferences, salesFilters }: RootState) {
  return { organizationId: session.organizationId, preferences, salesFilters };
}

/** Loads what the session `token` stored. Resolves to its organization's id, if it has one. */
export async function restoreAccount(
  store: AppStore,
  responseCache: ResponseCache,
  token: string | null,
): Promise<number | null> {
  const selectionsJson = token && (await readRecord(SELECTIONS_KEY, getSessionScope(token)));
  const selections: ReturnType<typeof selectSelections> | null = JSON.parse(
    selectionsJson || 'null',
  );
  const scope = selections && getCacheScope({ token, organizationId: selections.organizationId });
  if (!selections || !scope) {
    await removeRecords(CACHE_KEY_PREFIX);
    return null;
  }

  store.dispatch(preferencesRestored(selections.preferences));
  store.dispatch(salesFiltersChanged(selections.salesFilters));
  const [syncJson] = await Promise.all([readRecord(SYNC_KEY, scope), responseCache.load(scope)]);
  if (syncJson) {
    const value = decodeSyncSnapshot(syncJson);
    store.dispatch(
      accountSyncApi.util.upsertQueryEntries([
        { endpointName: 'syncAccount', arg: undefined, value },
      ]),
    );
  }
  return selections.organizationId;
}

/** Mirrors the account to the device until the returned function is called. */
export function persistAccount(store: AppStore, responseCache: ResponseCache): () => void {
  const createSyncWriter = () =>
    createThrottledTask(async () => {
      const sync = selectSync(store.getState());
      const scope = getCacheScope(store.getState().session);
      if (sync && scope) await writeRecord(SYNC_KEY, scope, encodeSyncSnapshot(sync));
    }, SYNC_WRITE_INTERVAL_MS);
  let syncWriter = createSyncWriter();

  function eraseCache() {
    syncWriter.cancel();
    syncWriter = createSyncWriter();
    responseCache.clearMemory();
    void removeRecords(CACHE_KEY_PREFIX);
  }

  function writeSelections() {
    const state = store.getState();
    if (!state.session.token) return;
    const scope = getSessionScope(state.session.token);
    void writeRecord(SELECTIONS_KEY, scope, JSON.stringify(selectSelections(state)));
  }

  const subscriptions = [
    watchState(
      store,
      ({ session }) => [session.token, session.organizationId],
      eraseCache,
      shallowEqual,
    ),
    watchState(store, selectSelections, writeSelections, shallowEqual),
    watchState(store, selectSync, (sync) => sync && syncWriter.request()),
  ];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    syncWriter.cancel();
  };
}

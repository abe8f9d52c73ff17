import { waitFor } from '@testing-library/react-native';

import { api } from '@/lib/api/generated';
import { createHttpTransport } from '@/lib/api/httpTransport';
import type { Transport } from '@/lib/api/transport';
import { accountSyncApi } from '@/store/accountSync';
import { connectivityChanged } from '@/store/connectivitySlice';
import { createAccountStore } from '@/store/createAccountStore';
import { type Resolution, resolveConflicts } from '@/store/editQueue/conflicts/resolveConflicts';
import { selectAllEdits } from '@/store/editQueue/editQueueSlice';
import { selectConflictingEdits } from '@/store/editQueue/selectors';

import { createTestServices } from './createTestServices';
import { getApiUrl, type TestAccount } from './devApi';

let stopStore = () => {};
afterEach(() => stopStore());

/** Starts the account's store without screens, in place of the previous one, as a restart does. */
export async function launchStore(
  account: TestAccount,
  transport: Transport = createHttpTransport(getApiUrl()),
) {
  stopStore();
  const { store, startStore } = createAccountStore({
    ...createTestServices(account.token),
    transport,
  });
  stopStore = startStore();
  await waitFor(() => expect(store.getState().session.status).toBe('signedIn'));
  await store.dispatch(accountSyncApi.endpoints.syncAccount.initiate());
  const listConflicts = () =>
    selectConflictingEdits(store.getState()).flatMap(({ conflicts }) => conflicts);

  return {
    store,
    setIsOnline: (isOnline: boolean) => store.dispatch(connectivityChanged(isOnline)),
    /** Resolves to the label, the edited value and the server's value of each conflict. */
    waitForConflicts: async () => {
      await waitFor(() => expect(listConflicts()).not.toEqual([]));
      return listConflicts().map(({ label, editedText, serverText }) => [
        label,
        editedText,
        serverText,
      ]);
    },
    resolveAllConflicts: (resolution: Resolution) => {
      const keys = listConflicts().map(({ key }) => key);
      store.dispatch(resolveConflicts(keys, resolution));
    },
    waitUntilSent: async () => {
      await waitFor(() => expect(selectAllEdits(store.getState())).toEqual([]));
      await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
    },
  };
}

export type LaunchedStore = Awaited<ReturnType<typeof launchStore>>;

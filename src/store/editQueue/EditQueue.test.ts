import AsyncStorage from '@react-native-async-storage/async-storage';

import { api } from '@/lib/api/generated';
import type { ApiRequest, ApiResult, Transport } from '@/lib/api/transport';
import { createTestServices } from '@test/support/createTestServices';

import { accountSyncApi } from '../accountSync';
import { connectivityChanged } from '../connectivitySlice';
import { createAccountStore } from '../createAccountStore';
import type { AppStore } from '../createStore';
import { organizationSelected, signedIn } from '../sessionSlice';
import { selectAllEdits } from './editQueueSlice';

const sendWrite = jest.fn<Promise<ApiResult>, [ApiRequest, number | null]>();
const listSuppliers = jest.fn<Promise<ApiResult>, [number | null]>();
let store: AppStore;
let stopStore: () => void;

const transport: Transport = async (request, { token, organizationId }) => {
  if (!token) return { error: { status: 401, code: 'unknown_error' } };
  if (request.method) return sendWrite(request, organizationId);
  if (request.url === '/suppliers') return listSuppliers(organizationId);
  const account = { user_id: 'user', organization_id: organizationId ?? 7 };
  return { data: { account, daily_totals: [], partial_day_totals: [], hourly_totals: [] } };
};

async function resolveAfter<Result>(promise: PromiseLike<Result>, delayMs = 100) {
  await jest.advanceTimersByTimeAsync(delayMs);
  return promise;
}

function loadAccount() {
  return resolveAfter(store.dispatch(accountSyncApi.endpoints.syncAccount.initiate()));
}

function deleteSupplier(supplierId: string, delayMs?: number) {
  const request = api.endpoints.deleteSupplier.initiate({ supplierId });
  return resolveAfter(store.dispatch(request), delayMs);
}

function listStatuses() {
  return selectAllEdits(store.getState()).map(({ status }) => status);
}

function listSentIds() {
  return sendWrite.mock.calls.map(([{ url }]) => url.at(-1));
}

/** Starts another store on the same device storage, and makes it the current one. */
async function openTab() {
  const accountStore = createAccountStore({ ...createTestServices('token'), transport });
  store = accountStore.store;
  stopStore = accountStore.startStore();
  await jest.advanceTimersByTimeAsync(100);
  await loadAccount();
}

async function editOfflineAndCloseTab(supplierId: string) {
  store.dispatch(connectivityChanged(false));
  await deleteSupplier(supplierId);
  stopStore();
}

beforeEach(async () => {
  jest.useFakeTimers();
  sendWrite.mockReset().mockResolvedValue({ data: null });
  listSuppliers.mockReset().mockResolvedValue({ data: { items: [] } });
  await openTab();
});

afterEach(() => {
  stopStore();
  jest.useRealTimers();
});

test.each([429, 500, 503])('a %i is retried before any later edit is sent', async (status) => {
  const failure = { error: { status, code: 'unknown_error' } };
  sendWrite.mockResolvedValueOnce(failure).mockResolvedValueOnce(failure);

  await deleteSupplier('a');
  await deleteSupplier('b');
  await jest.advanceTimersByTimeAsync(5_000);

  expect(listSentIds()).toEqual(['a', 'a', 'a', 'b']);
  expect(listStatuses()).toEqual([]);
});

test('a prompt rejection goes to the form and leaves nothing in the queue', async () => {
  sendWrite.mockResolvedValue({ error: { status: 403, code: 'role_required' } });

  expect(await deleteSupplier('a')).toMatchObject({ error: { code: 'role_required' } });
  expect(listStatuses()).toEqual([]);
});

test('a form stops waiting for a slow server, and its edit becomes pending', async () => {
  sendWrite.mockReturnValue(new Promise(() => {}));

  expect(await deleteSupplier('a', 6_000)).toEqual({ data: null });
  expect(listStatuses()).toEqual(['pending']);
});

test('an edit is checked against and sent to the organization in which it was made', async () => {
  store.dispatch(connectivityChanged(false));
  await deleteSupplier('a');
  store.dispatch(organizationSelected(8));

  store.dispatch(connectivityChanged(true));
  await loadAccount();

  expect(listSuppliers.mock.calls).toEqual([[7]]);
  expect(sendWrite.mock.calls).toEqual([[expect.anything(), 7]]);
});

test('an offline edit that the device cannot store fails', async () => {
  store.dispatch(connectivityChanged(false));
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('quota exceeded'));

  expect(await deleteSupplier('a')).toMatchObject({ error: { code: 'device_storage_full' } });
});

test.each([
  ['cannot be read', () => Promise.reject(new Error('disk I/O error'))],
  ['is corrupt', () => Promise.resolve('truncated')],
])('an edit whose stored record %s is still sent', async (_, getItem) => {
  store.dispatch(connectivityChanged(false));
  await deleteSupplier('a');
  jest.mocked(AsyncStorage.getItem).mockImplementationOnce(getItem);

  store.dispatch(connectivityChanged(true));
  await jest.advanceTimersByTimeAsync(100);

  expect(sendWrite).toHaveBeenCalledTimes(1);
});

test('an edit that another browser tab has sent is not sent again', async () => {
  store.dispatch(connectivityChanged(false));
  await deleteSupplier('a');
  await AsyncStorage.clear();

  store.dispatch(connectivityChanged(true));
  await jest.advanceTimersByTimeAsync(100);

  expect(sendWrite).not.toHaveBeenCalled();
  expect(listStatuses()).toEqual([]);
});

test('an edit left by a closed tab is sent before a newer edit of an open tab, and only once', async () => {
  const firstTab = { store, stopStore };
  await openTab();
  await editOfflineAndCloseTab('a');
  ({ store, stopStore } = firstTab);

  await deleteSupplier('b');
  stopStore();
  await openTab();

  expect(listSentIds()).toEqual(['a', 'b']);
});

test('a failed conflict check is retried before the edit is sent', async () => {
  await editOfflineAndCloseTab('a');
  listSuppliers.mockResolvedValueOnce({ error: { status: 500, code: 'unknown_error' } });

  await openTab();
  expect(listSentIds()).toEqual([]);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(listSentIds()).toEqual(['a']);
});

test.each([402, 403, 404])('a conflict check refused with %i blocks no edit', async (status) => {
  await editOfflineAndCloseTab('a');
  const refusal = { error: { status, code: 'unknown_error' } };
  listSuppliers.mockResolvedValue(refusal);
  sendWrite.mockResolvedValue(refusal);

  await openTab();

  expect(listStatuses()).toEqual(['rejected']);
});

test('a conflict check refused with 401 keeps the edit for the next sign-in', async () => {
  await editOfflineAndCloseTab('a');
  listSuppliers.mockResolvedValueOnce({ error: { status: 401, code: 'unknown_error' } });
  await openTab();
  expect(listSentIds()).toEqual([]);

  store.dispatch(signedIn('new token'));
  await loadAccount();

  expect(listSentIds()).toEqual(['a']);
});

test('an edit that is sent at once needs no conflict check', async () => {
  await deleteSupplier('a');

  expect(listSuppliers).not.toHaveBeenCalled();
});

test('one response serves the conflict checks of all queued edits', async () => {
  store.dispatch(connectivityChanged(false));
  await deleteSupplier('a');
  await editOfflineAndCloseTab('b');

  await openTab();

  expect(listSuppliers.mock.calls).toEqual([[7]]);
  expect(listSentIds()).toEqual(['a', 'b']);
});

test('the repricer and feedback toggles are never queued', async () => {
  sendWrite.mockResolvedValue({ error: { status: null, code: 'network_error' } });
  const { toggleRepricing, setFeedbackActivation } = api.endpoints;
  const repricingToggle = { listings: [], is_on: true };
  const activation = { campaignId: 'a', feedbackActivation: { is_active: true } };

  const results = [
    await resolveAfter(store.dispatch(toggleRepricing.initiate({ repricingToggle }))),
    await resolveAfter(store.dispatch(setFeedbackActivation.initiate(activation))),
  ];

  expect(results).toMatchObject([{ error: { status: null } }, { error: { status: null } }]);
  expect(listStatuses()).toEqual([]);
});

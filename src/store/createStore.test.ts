import { waitFor } from '@testing-library/react-native';

import { baseApi } from '@/lib/api/baseApi';
import { api } from '@/lib/api/generated';
import { pagedListApi } from '@/lib/api/pagedListApi';
import type { ApiResult, Transport } from '@/lib/api/transport';
import { createTestServices } from '@test/support/createTestServices';

import { accountSyncApi, refreshAccount, selectSync, syncAccount } from './accountSync';
import { selectIsOnline } from './connectivitySlice';
import { createStore, type AppStore } from './createStore';
import { prefetchFirstPages } from './prefetch';
import { sessionExpired, signedIn, signedOut } from './sessionSlice';

const transport = jest.fn<ReturnType<Transport>, Parameters<Transport>>();
const services = createTestServices(null);
let store: AppStore;
let syncResult: ApiResult;

function createSyncResult(version: number): ApiResult {
  return { data: { version, account: { organization_id: 7 }, marketplaces: [], daily_totals: [] } };
}

function listRequests(url: string) {
  return transport.mock.calls.filter(([request]) => request.url === url);
}

beforeEach(async () => {
  syncResult = createSyncResult(1);
  transport
    .mockReset()
    .mockImplementation(async ({ url }) => (url === '/sync' ? syncResult : { data: {} }));
  store = createStore({ ...services, transport });
  store.dispatch(signedIn('token'));
  await store.dispatch(accountSyncApi.endpoints.syncAccount.initiate());
  await store.dispatch(api.endpoints.checkHealth.initiate());
});

afterEach(() => {
  store.dispatch(baseApi.util.resetApiState());
});

test('a successful mutation refetches the subscribed queries', async () => {
  await store.dispatch(
    api.endpoints.requestCode.initiate({ codeRequest: { email: 'a@example.com' } }),
  );

  await waitFor(() => expect(listRequests('/health')).toHaveLength(2));
});

test.each(['applyProductImport', 'undoProductImport'] as const)(
  '%s is exempt from the request timeout',
  async (endpointName) => {
    const endpointArguments = { productImportId: 'a', productImportApplication: {} };
    transport.mockClear();

    await store.dispatch(api.endpoints[endpointName].initiate(endpointArguments));

    expect(transport.mock.calls[0]?.[0]).toMatchObject({ method: 'POST', isLongRunning: true });
  },
);

test('a later sync asks for changes only, in the organization of the first', async () => {
  await store.dispatch(refreshAccount());

  expect(transport).toHaveBeenLastCalledWith(
    { url: '/sync', params: { since_version: 1 } },
    expect.objectContaining({ organizationId: 7 }),
  );
});

test('a sync with the same version refetches nothing else', async () => {
  await store.dispatch(refreshAccount());

  expect(listRequests('/health')).toHaveLength(1);
});

test('a sync with a new version refetches the subscribed queries', async () => {
  syncResult = createSyncResult(2);

  await store.dispatch(refreshAccount());

  await waitFor(() => expect(listRequests('/health')).toHaveLength(2));
});

test('an unreachable server means offline, and keeps the last sync', async () => {
  syncResult = { error: { status: null, code: 'network_error' } };

  await store.dispatch(refreshAccount());

  expect(selectIsOnline(store.getState())).toBe(false);
  expect(selectSync(store.getState())?.version).toBe(1);
});

test('signing out erases the cache', () => {
  store.dispatch(signedOut());

  expect(store.getState().api.queries).toEqual({});
});

test.each([
  ['removes its own stored token', 'token', null],
  ['keeps the token that another browser tab has stored', 'newer-token', 'newer-token'],
])('an expired session %s', async (_, storedToken, expectedToken) => {
  await services.tokenStorage.setToken(storedToken);

  store.dispatch(sessionExpired());
  await new Promise((resolve) => setTimeout(resolve));

  expect(await services.tokenStorage.getToken()).toBe(expectedToken);
});

test('a late 401 for a previous token keeps the current session', async () => {
  transport.mockImplementationOnce(async () => {
    store.dispatch(signedIn('new-token'));
    return { error: { status: 401, code: 'unauthenticated' } };
  });

  await store.dispatch(refreshAccount());

  expect(store.getState().session.token).toBe('new-token');
});

test('leaving the organization falls back to the default one', async () => {
  syncResult = { error: { status: 404, code: 'organization_not_found' } };

  await store.dispatch(refreshAccount());

  expect(store.getState().session).toMatchObject({ status: 'signedIn', organizationId: null });
});

test('a paged list requests each page with the previous page’s cursor', async () => {
  transport.mockImplementation(async ({ params }) => ({
    data:
      params?.cursor === 'page-2'
        ? { items: [2], next_cursor: null }
        : { items: [1], next_cursor: 'page-2' },
  }));
  const { initiate } = pagedListApi.endpoints.getPagedList;
  const list = { endpointName: api.endpoints.listOrders.name, filters: {} };

  await store.dispatch(initiate(list));
  const { data, hasNextPage } = await store.dispatch(initiate(list, { direction: 'forward' }));

  expect(data?.pages.map(({ items }) => items)).toEqual([[1], [2]]);
  expect(hasNextPage).toBe(false);
});

test('a sign-out ends a running prefetch', async () => {
  const account = { organization_id: 7, tier: 'all_inclusive', role: 'owner' };
  const stores = [{ status: 'active' }];
  syncResult = { data: { version: 2, account, stores, marketplaces: [], daily_totals: [] } };
  await store.dispatch(syncAccount());
  transport.mockClear().mockImplementation(async () => {
    store.dispatch(signedOut());
    return { data: {} };
  });

  await store.dispatch(prefetchFirstPages(undefined));

  expect(transport.mock.calls.map(([{ url }]) => url)).toEqual(['/orders']);
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { ConnectStoreResponse, StoreListResponse } from '@/lib/api/generated';
import { navigationRef } from '@/navigation/navigate';

import { answerConsent, stubBrowser } from './support/amazonConsent';
import { callApi, createAccount, type TestAccount } from './support/devApi';
import { renderApp } from './support/renderApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const SELLER = { products: [{ sku: 'MUG' }], orders: [{ lines: [{ sku: 'MUG' }] }] };

/** Approves an authorization outside the app, and returns the return link's path. */
async function createReturnPath({ token }: TestAccount) {
  const { authorization_url: url } = await callApi<ConnectStoreResponse>(
    'POST',
    '/stores/connect',
    { token, body: { region: 'na', return_url: 'tallyport://app/connect-store' } },
  );
  return (await answerConsent(url, 'allow')).replace('tallyport://app/', '');
}

async function listStores({ token }: TestAccount) {
  return (await callApi<StoreListResponse>('GET', '/stores', { token })).stores;
}

async function pressContinue(user: Awaited<ReturnType<typeof renderApp>>['user']) {
  await screen.findByText('Where do you sell?');
  await user.press(screen.getByRole('button', { name: 'Continue to Amazon' }));
}

test('approving on Amazon connects the store and lands on the Dashboard', async () => {
  const account = await createAccount();
  stubBrowser((url) => answerConsent(url, 'allow'));
  const { user } = await renderApp({ account, path: 'connect-store' });
  // First sync closes by itself, possibly before a query can find it.
  const routeNames = new Set<string | undefined>();
  const removeListener = navigationRef.addListener('state', () =>
    routeNames.add(navigationRef.getCurrentRoute()?.name),
  );

  await pressContinue(user);

  expect(await screen.findByText('Units')).toBeOnTheScreen();
  removeListener();
  expect(routeNames).toContain('FirstSync');
  expect(await listStores(account)).toMatchObject([{ region: 'na', status: 'active' }]);
});

test('declining on Amazon connects nothing and says so', async () => {
  const account = await createAccount();
  stubBrowser((url) => answerConsent(url, 'deny'));
  const { user } = await renderApp({ account, path: 'connect-store' });

  await pressContinue(user);

  expect(await screen.findByText('Access wasn’t approved')).toBeOnTheScreen();
  expect(await listStores(account)).toEqual([]);
});

test('a return link that starts the app completes the connection', async () => {
  const account = await createAccount();

  await renderApp({ account, path: await createReturnPath(account) });

  await waitFor(async () =>
    expect(await listStores(account)).toMatchObject([{ region: 'na', status: 'active' }]),
  );
});

test('a return link of another login connects nothing', async () => {
  const account = await createAccount();

  await renderApp({ account, path: await createReturnPath(await createAccount()) });

  expect(await screen.findByText(/belongs to another Tallyport login/)).toBeOnTheScreen();
  expect(await listStores(account)).toEqual([]);
});

test('a revoked store reconnects, also when the link reaches the navigator too', async () => {
  const account = await createAccount({ seller: SELLER });
  await callApi('POST', `/dev/organizations/${account.organization_id}/revoke`);
  const [store] = await listStores(account);
  const addLinkListener = jest.spyOn(Linking, 'addEventListener');
  stubBrowser(async (url) => {
    const link = await answerConsent(url, 'allow', store?.seller_id ?? undefined);
    await act(() => addLinkListener.mock.lastCall?.[1]({ url: link }));
    return link;
  });
  const { user } = await renderApp({ account, path: 'stores' });

  await user.press(await screen.findByRole('button', { name: 'Reconnect' }));
  await pressContinue(user);

  expect(await screen.findByText('Units')).toBeOnTheScreen();
  expect(await listStores(account)).toMatchObject([{ id: store?.id, status: 'active' }]);
});

test('disconnecting keeps the data by default', async () => {
  const account = await createAccount({ seller: SELLER });
  const { user } = await renderApp({ account, path: 'stores' });

  await user.press(await screen.findByText('Disconnect'));
  await user.press(await screen.findByRole('button', { name: 'Disconnect store' }));

  expect(await screen.findByText('Disconnected')).toBeOnTheScreen();
  expect(await screen.findByText('Orders since')).toBeOnTheScreen();
});

test('disconnecting can delete the store with its data', async () => {
  const account = await createAccount({ seller: SELLER });
  const { user } = await renderApp({ account, path: 'stores' });

  await user.press(await screen.findByText('Disconnect'));
  await user.press(await screen.findByText('Delete its data'));
  await user.press(screen.getByRole('button', { name: 'Delete store and data' }));

  await waitFor(async () => expect(await listStores(account)).toEqual([]));
  expect(await screen.findByText('Connect a seller account to see data.')).toBeOnTheScreen();
});

test('staff see the store without its actions', async () => {
  const account = await createAccount({ seller: SELLER, role: 'operator' });

  await renderApp({ account, path: 'stores' });

  expect(await screen.findByText('Last sync')).toBeOnTheScreen();
  expect(screen.queryByText('Disconnect')).toBeNull();
});

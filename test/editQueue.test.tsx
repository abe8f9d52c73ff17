import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import type { ProductDetail, SupplierList } from '@/lib/api/generated';

import { callApi, createAccount, createSession, type TestAccount } from './support/devApi';
import { launchAppBehindProxy } from './support/offlineApp';

type App = Awaited<ReturnType<typeof launchAppBehindProxy>>;

const WAITING_BANNER = /waiting to be sent/;

function createSeller() {
  return createAccount({ seller: { products: [{ sku: 'MUG', title: 'Mug', unit_cost: 500 }] } });
}

async function addSupplier({ user, pressButton }: App, name: string) {
  await pressButton('New supplier');
  await user.paste(await screen.findByLabelText('Name'), name);
  await user.paste(screen.getByLabelText('Production days'), '20');
  await user.paste(screen.getByLabelText('Shipping lead days'), '15');
  await pressButton('Save supplier');
  await screen.findByText('35 days');
}

async function fetchSupplierNames({ token }: Pick<TestAccount, 'token'>) {
  const { items } = await callApi<SupplierList>('GET', '/suppliers', { token });
  return items.map(({ name }) => name);
}

async function listStoredEdits() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('edit/'));
}

async function waitUntilSent() {
  await waitFor(async () => expect(await listStoredEdits()).toEqual([]));
  await waitFor(() => expect(screen.queryByText(WAITING_BANNER)).toBeNull());
}

/** Leaves the app offline, with the creation of the supplier Bolt in its queue. */
async function queueSupplier() {
  const account = await createSeller();
  const app = await launchAppBehindProxy(account, 'suppliers');
  await app.setAirplaneMode(true);
  await addSupplier(app, 'Bolt');
  return { account, app };
}

test('costs edited offline show at once, survive a restart and replay in order', async () => {
  const account = await createSeller();
  const path = `products/${account.product_ids.MUG}`;
  const app = await launchAppBehindProxy(account, `${path}?tab=costs`);
  await screen.findByText('Cost history');
  await app.setAirplaneMode(true);

  for (const amount of ['6', '7']) {
    await app.pressButton('Edit cost');
    await app.user.paste(await screen.findByLabelText('Unit cost'), amount);
    await app.pressButton('Save');
    await screen.findAllByText(`$${amount}.00`);
  }
  await app.restartApp();
  expect(await screen.findAllByText('$7.00')).toHaveLength(2);
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText('2 changes waiting to be sent')).toBeOnTheScreen();
  await app.setAirplaneMode(false);
  await waitUntilSent();

  const { costs } = await callApi<ProductDetail>('GET', `/${path}`, account);
  expect(costs[0]?.history.map((entry) => entry.unit_cost)).toEqual([700, 500]);
  expect(app.proxy.answeredRequests.filter((line) => line === `PUT /${path}`)).toHaveLength(2);
});

test('a write whose response was lost is applied once after a restart', async () => {
  const account = await createSeller();
  const app = await launchAppBehindProxy(account, 'suppliers');
  app.proxy.mode = 'dropWriteResponse';

  await addSupplier(app, 'Bolt');
  expect(await listStoredEdits()).toHaveLength(1);
  await app.setAirplaneMode(true);
  await app.restartApp();
  await screen.findByText(WAITING_BANNER);
  await app.setAirplaneMode(false);
  await waitUntilSent();

  expect(await fetchSupplierNames(account)).toEqual(['Bolt']);
  await waitFor(() => expect(screen.getAllByText('Bolt')).toHaveLength(1));
  expect(screen.queryByText('A change wasn’t saved')).toBeNull();
});

test('a write that was accepted just before the cut stays visible and is not sent again', async () => {
  const app = await launchAppBehindProxy(await createSeller(), 'suppliers');
  app.proxy.mode = 'dropAfterWrite';

  await addSupplier(app, 'Bolt');
  await waitUntilSent();
  await app.restartApp();

  expect(await screen.findByText('Bolt')).toBeOnTheScreen();
  expect(screen.queryByText(WAITING_BANNER)).toBeNull();
});

test('a rejected edit is dropped, reverted and explained, and the next one is sent', async () => {
  const { account, app } = await queueSupplier();
  await app.restartApp();
  await addSupplier(app, 'Cog');
  const body = { id: randomUUID(), name: 'BOLT', default_production_days: 1, default_lead_days: 1 };
  await callApi('POST', '/suppliers', { token: account.token, body });
  await app.restartApp();

  await app.setAirplaneMode(false);

  await screen.findByText('Add supplier Bolt. You already have a supplier with this name.');
  await screen.findByText('BOLT');
  await waitFor(() => expect(screen.queryByText('Bolt')).toBeNull());
  await app.pressButton('OK');
  await waitUntilSent();
  expect(await fetchSupplierNames(account)).toEqual(['BOLT', 'Cog']);
});

test('a corrupt cache is discarded without losing the queue', async () => {
  const { account, app } = await queueSupplier();
  for (const key of await AsyncStorage.getAllKeys()) {
    const text = (await AsyncStorage.getItem(key)) ?? '';
    if (/^cache\/(sync|response)/.test(key)) await AsyncStorage.setItem(key, text.slice(0, -9));
  }

  await app.restartApp();
  await screen.findByText('You’re offline');
  await app.setAirplaneMode(false);

  await waitUntilSent();
  expect(await fetchSupplierNames(account)).toEqual(['Bolt']);
  expect(await screen.findByText('Bolt')).toBeOnTheScreen();
});

describe('after the session has expired', () => {
  async function expireSessionAndSignIn(getEmail: (account: TestAccount) => Promise<string>) {
    const { account, app } = await queueSupplier();
    await callApi('POST', '/auth/sign-out', { token: account.token, body: {} });
    await app.setAirplaneMode(false);
    await screen.findByText('Sign in / Create account');
    expect(await listStoredEdits()).toHaveLength(1);
    const session = await createSession(await getEmail(account));
    await app.services.tokenStorage.setToken(session.token);
    await app.restartApp();
    await waitUntilSent();
    return { account, session };
  }

  test('the same user’s edits are sent', async () => {
    const { session } = await expireSessionAndSignIn(async ({ email }) => email);

    expect(await fetchSupplierNames(session)).toEqual(['Bolt']);
  });

  test('another user’s sign-in discards them', async () => {
    const { account, session } = await expireSessionAndSignIn(
      async () => (await createSeller()).email,
    );

    expect(await fetchSupplierNames(session)).toEqual([]);
    expect(await fetchSupplierNames(await createSession(account.email))).toEqual([]);
  });
});

test('a waiting edit can be discarded', async () => {
  const { app } = await queueSupplier();
  await app.restartApp();

  await app.pressButton('Review');
  await app.pressButton('Discard: Add supplier Bolt');
  await app.pressButton('Discard');

  await waitUntilSent();
  await waitFor(() => expect(screen.queryByText('Bolt')).toBeNull());
});

test.each([
  ['Keep mine', 700],
  ['Keep newer', 900],
])('%s resolves a conflict with a cost that changed meanwhile', async (choice, expectedCost) => {
  const account = await createSeller();
  const path = `products/${account.product_ids.MUG}`;
  const app = await launchAppBehindProxy(account, `${path}?tab=costs`);
  await screen.findByText('Cost history');
  await app.setAirplaneMode(true);
  await app.pressButton('Edit cost');
  await app.user.paste(await screen.findByLabelText('Unit cost'), '7');
  await app.pressButton('Save');
  await screen.findByText(WAITING_BANNER);
  const body = { costs: [{ currency: 'USD', unit_cost: 900, effective_date: null }] };
  await callApi('PUT', `/${path}`, { token: account.token, body });

  await app.setAirplaneMode(false);
  await screen.findByText('1 change needs your decision');
  await app.pressButton('Review');
  expect((await screen.findByText('Mine')).parent).toHaveTextContent('Mine$7.00');
  expect(screen.getByText('Newer').parent).toHaveTextContent('Newer$9.00');
  await app.pressButton(`${choice}: Set the cost of Mug to $7.00`);
  await waitUntilSent();

  const { costs } = await callApi<ProductDetail>('GET', `/${path}`, account);
  expect(costs[0]?.unit_cost).toBe(expectedCost);
});

test('the Review sheet stays open when its screen finishes loading', async () => {
  const { account, app } = await queueSupplier();
  app.proxy.holdRequests();
  await app.setAirplaneMode(false);
  await app.restartApp(`products/${account.product_ids.MUG}?tab=costs`);
  await app.pressButton('Review');
  await screen.findByText('Your changes');

  app.proxy.releaseRequests();

  await screen.findByText('Cost history', { includeHiddenElements: true });
  expect(screen.getByText('Your changes')).toBeOnTheScreen();
});

test('signing out warns about unsent edits, then erases them', async () => {
  const { app } = await queueSupplier();
  await app.restartApp('account');

  await app.user.press(await screen.findByText('Sign out'));
  await screen.findByText('1 change hasn’t been sent yet. Signing out discards it.');
  await app.pressButton('Yes, sign out');

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});

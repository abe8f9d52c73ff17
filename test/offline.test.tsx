import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor, within } from '@testing-library/react-native';

import { callApi, createAccount, createSession, type TestAccount } from './support/devApi';
import { launchAppBehindProxy } from './support/offlineApp';

const OFFLINE_BANNER = /^You’re offline\. Last updated .+\.$/;

let account: TestAccount;

beforeAll(async () => {
  const products = [{ sku: 'MUG', title: 'Stoneware Mug', unit_cost: 500, available_quantity: 9 }];
  const orders = [
    { id: '111-0000000-7654321', lines: [{ sku: 'MUG', quantity: 2, fee_amount: 600 }] },
    { days_ago: 12, lines: [{ sku: 'MUG', quantity: 3, fee_amount: 900 }] },
  ];
  account = await createAccount({ seller: { products, orders } });
});

async function findRevenue(amount: RegExp) {
  const [figure] = await within(await screen.findByTestId('revenue-USD')).findAllByText(amount);
  return figure;
}

test('a cold start in airplane mode shows the cached figures, in every range', async () => {
  const app = await launchAppBehindProxy(account, 'dashboard');
  await app.user.press(await screen.findByText('7 days'));

  await app.setAirplaneMode(true);
  await app.restartApp();

  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(await findRevenue(/^\$40(\.00)?$/)).toBeOnTheScreen();
  await app.user.press(screen.getByText('30 days'));
  expect(await findRevenue(/^\$100(\.00)?$/)).toBeOnTheScreen();
});

test('tabs that were never opened show their first page offline', async () => {
  const app = await launchAppBehindProxy(account, 'dashboard');
  await app.setAirplaneMode(true);

  await app.restartApp('orders');
  expect(await screen.findByText(/7654321/)).toBeOnTheScreen();

  await app.restartApp('inventory');
  expect(await screen.findByText('Stoneware Mug')).toBeOnTheScreen();
});

test('an unreachable server counts as offline until it answers again', async () => {
  const app = await launchAppBehindProxy(account, 'orders');
  app.proxy.mode = 'offline';

  await app.restartApp();
  await screen.findByText(OFFLINE_BANNER);
  await screen.findByText(/7654321/);
  app.proxy.mode = 'online';

  await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).toBeNull());
});

test('another session on the device sees none of the cache', async () => {
  const app = await launchAppBehindProxy(account, 'dashboard');
  await app.services.tokenStorage.setToken((await createAccount()).token);

  await app.setAirplaneMode(true);
  await app.restartApp();

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a sign-out made offline erases the cache, and ends the session after a restart', async () => {
  const { token } = await createSession(account.email);
  const app = await launchAppBehindProxy({ ...account, token }, 'account');
  await app.setAirplaneMode(true);

  await app.user.press(await screen.findByText('Sign out'));
  await app.pressButton('Yes, sign out');
  await screen.findByText('Sign in / Create account');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  await callApi('GET', '/account', { token });
  await app.restartApp();
  await app.setAirplaneMode(false);

  await waitFor(() => expect(callApi('GET', '/account', { token })).rejects.toThrow('401'));
  await waitFor(async () => expect(await app.services.tokenStorage.getEndedTokens()).toEqual([]));
});

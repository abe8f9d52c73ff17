import { screen } from '@testing-library/react-native';

import { createAccount } from './support/devApi';
import { launchAppBehindProxy, waitUntilStored } from './support/offlineApp';
import { renderApp } from './support/renderApp';

const SELLER = { products: [{ sku: 'MUG', title: 'Mug', daily_unit_count: 1 }] };

const THREE_HOURS_MS = 3 * 3_600_000;

afterEach(() => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockRestore();
  jest.spyOn(Date, 'now').mockRestore();
});

function advanceDeviceClock(durationMs: number) {
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + durationMs);
}

test('the Dashboard gives the age of its data, and orders name the store’s time zone', async () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0);
  const { user } = await renderApp({ account: await createAccount({ seller: SELLER }) });
  expect(await screen.findByText(/Updated (just now|\d+ min ago)$/)).toBeOnTheScreen();

  await user.press(screen.getByRole('tab', { name: 'Orders' }));

  expect(await screen.findAllByText(/^\d+:\d\d [AP]M PT · 1 item/)).not.toEqual([]);
});

test('offline, the age of the data follows the device’s clock', async () => {
  const app = await launchAppBehindProxy(await createAccount({ seller: SELLER }), 'dashboard');
  await app.setAirplaneMode(true);
  advanceDeviceClock(THREE_HOURS_MS);

  await app.restartApp();

  expect(await screen.findByText(/Last updated 3 hours ago \(.+ [AP]M\)\.$/)).toBeOnTheScreen();
  expect(await screen.findByText(/· Updated 3 hours ago$/)).toBeOnTheScreen();
});

test('stored figures show their age while the first sync is unanswered', async () => {
  const app = await launchAppBehindProxy(await createAccount({ seller: SELLER }), 'dashboard');
  await waitUntilStored('cache/sync');
  app.proxy.holdRequests();
  advanceDeviceClock(THREE_HOURS_MS);

  await app.restartApp();

  expect(await screen.findByText(/· Updated /)).toHaveTextContent(/Updated 3 hours ago$/);
});

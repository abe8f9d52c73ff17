import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { readSavedText } from './support/createTestServices';
import { createAccount } from './support/devApi';
import { renderApp } from './support/renderApp';

const BOTTLE_ORDER_ID = '111-0000000-0000001';
const TRAY_ORDER_ID = '111-0000000-0000002';
const SELLER = {
  products: [
    { sku: 'BOTTLE', title: 'Steel bottle', unit_cost: 500 },
    { sku: 'TRAY', title: 'Bamboo tray', channel: 'FBM' },
  ],
  orders: [
    {
      id: BOTTLE_ORDER_ID,
      days_ago: 2,
      lines: [{ sku: 'BOTTLE', quantity: 2, unit_price: 2000, fee_amount: 600 }],
    },
    { id: TRAY_ORDER_ID, days_ago: 3, status: 'UNSHIPPED', lines: [{ sku: 'TRAY' }] },
  ],
};

async function openOrders(options: Parameters<typeof createAccount>[0] = {}) {
  const account = await createAccount({ seller: SELLER, ...options });
  const { user } = await renderApp({ account, path: 'orders' });
  await screen.findByText(BOTTLE_ORDER_ID);
  return user;
}

async function expectOnlyTrayOrder() {
  await waitFor(() => expect(screen.queryByText(BOTTLE_ORDER_ID)).toBeNull());
  expect(screen.getByText(TRAY_ORDER_ID)).toBeOnTheScreen();
}

test('acceptance check 2: clearing a cost removes the profit and raises the missing-cost count', async () => {
  const { user } = await renderApp({
    account: await createAccount({ seller: SELLER }),
    path: 'dashboard',
  });
  expect(await screen.findByText('1 SKU has no cost')).toBeOnTheScreen();
  await user.press(screen.getByRole('tab', { name: 'Orders' }));
  await user.press(await screen.findByText(BOTTLE_ORDER_ID));
  expect(within(await screen.findByTestId('order-profit')).getByText('$24.00')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Edit cost of BOTTLE' }));
  await user.press(await screen.findByRole('button', { name: 'Clear cost' }));
  await user.press(await screen.findByRole('button', { name: 'Clear' }));

  await screen.findByRole('button', { name: 'Add cost of BOTTLE' });
  expect(screen.getAllByText('Cost missing')).not.toHaveLength(0);
  expect(screen.queryByText('$24.00')).toBeNull();
  await user.press(screen.getByRole('button', { name: 'Back' }));
  await user.press(screen.getByRole('tab', { name: 'Dashboard' }));
  expect(await screen.findByText('2 SKUs have no cost')).toBeOnTheScreen();
});

test('a status tab filters the list', async () => {
  const user = await openOrders();

  await user.press(screen.getByRole('tab', { name: 'Unshipped' }));

  await expectOnlyTrayOrder();
});

test('the filter sheet filters by channel', async () => {
  const user = await openOrders();

  await user.press(screen.getByRole('button', { name: 'Filters' }));
  await user.press(screen.getByRole('button', { name: 'FBM' }));
  await user.press(screen.getByRole('button', { name: 'Done' }));

  await expectOnlyTrayOrder();
});

test('search finds orders by product title', async () => {
  const user = await openOrders();

  await user.press(screen.getByRole('button', { name: 'Search' }));
  await user.paste(screen.getByLabelText('Order number, product or SKU'), 'bamboo');

  await expectOnlyTrayOrder();
});

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

testOnAndroid('the back button closes the search and stays on Orders', async () => {
  const user = await openOrders();
  await user.press(screen.getByRole('button', { name: 'Search' }));

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
});

test('a custom range that ends before it starts is refused', async () => {
  const user = await openOrders();
  await user.press(screen.getByRole('button', { name: 'Filters' }));
  await user.press(screen.getByRole('button', { name: 'Custom' }));

  await user.press(screen.getByRole('button', { name: 'To' }));
  await fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date(2020, 0, 1));
  await user.press(screen.getByRole('button', { name: 'Apply' }));

  expect(screen.getByText('The last day can’t be before the first.')).toBeOnTheScreen();
});

test('a viewer cannot edit a cost', async () => {
  const user = await openOrders({ role: 'viewer' });

  await user.press(screen.getByText(BOTTLE_ORDER_ID));

  expect(await screen.findByRole('button', { name: 'Edit cost of BOTTLE' })).toBeDisabled();
});

test('the export has only the orders that the filters list', async () => {
  const { user, services } = await renderApp({
    account: await createAccount({ seller: SELLER }),
    path: 'orders',
  });
  await user.press(await screen.findByRole('tab', { name: 'Unshipped' }));

  await user.press(screen.getByRole('button', { name: 'Filters' }));
  await user.press(screen.getByText('Export these orders as CSV'));

  await waitFor(() => expect(services.files.saveFile).toHaveBeenCalled());
  expect((await readSavedText(services)).match(/111-\d{7}-\d{7}/g)).toEqual([TRAY_ORDER_ID]);
});

test('a link restores the filters', async () => {
  const account = await createAccount({ seller: SELLER });
  await renderApp({ account, path: 'orders?status=unshipped&channel=FBM&period=7d' });

  expect(await screen.findByText(TRAY_ORDER_ID)).toBeOnTheScreen();
  expect(screen.queryByText(BOTTLE_ORDER_ID)).toBeNull();
});

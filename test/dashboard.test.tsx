import { screen, within } from '@testing-library/react-native';
import { Axios } from 'axios';

import { createAccount } from './support/devApi';
import { waitUntilStored } from './support/offlineApp';
import { renderApp } from './support/renderApp';

const SELLER = {
  products: [
    { sku: 'BOTTLE', unit_cost: 500 },
    { sku: 'TRAY', channel: 'FBM', price: 1000 },
  ],
  orders: [
    { days_ago: 2, lines: [{ sku: 'BOTTLE', quantity: 2, fee_amount: 600 }] },
    { days_ago: 3, lines: [{ sku: 'TRAY', fee_amount: 150 }] },
    { days_ago: 10, lines: [{ sku: 'BOTTLE', fee_amount: 300 }] },
  ],
};

async function openDashboard() {
  const account = await createAccount({ tier: 'none', seller: SELLER });
  const { user } = await renderApp({ account, path: 'dashboard' });
  await screen.findByTestId('revenue-USD');
  return user;
}

function getFigure(metric: string) {
  return within(screen.getByTestId(`${metric}-USD`));
}

test('acceptance check 1: a new account sees the connect state and no numbers', async () => {
  await renderApp({ account: await createAccount({ tier: 'none' }), path: 'dashboard' });

  expect(await screen.findByText('No store connected')).toBeOnTheScreen();
  expect(screen.getByText('Connect a seller account to see data.')).toBeOnTheScreen();
  expect(screen.queryAllByText(/\d/)).toEqual([]);
});

test('profit and margin leave out sales without a cost, and say so', async () => {
  await openDashboard();

  expect(getFigure('profit').getByText('$24.00')).toBeOnTheScreen();
  expect(getFigure('margin').getByText('60.0%')).toBeOnTheScreen();
  expect(screen.getByText('Costs cover 80% of revenue')).toBeOnTheScreen();
});

test('changing the range, channel or comparison sends no request', async () => {
  // An axios client binds `request` when it is created, so the spy must precede the app's launch.
  const requestSpy = jest.spyOn(Axios.prototype, 'request');
  const user = await openDashboard();
  expect(requestSpy).toHaveBeenCalledWith(expect.objectContaining({ url: '/sync' }));
  // Favourites are the last page that this tier prefetches.
  await waitUntilStored('"is_favourite",true');
  requestSpy.mockClear();
  expect(getFigure('revenue').getByLabelText('Up 150.0%')).toBeOnTheScreen();

  await user.press(screen.getByRole('switch', { name: 'Compare' }));
  expect(getFigure('revenue').queryByLabelText(/^Up/)).toBeNull();

  await user.press(screen.getByRole('tab', { name: '30 days' }));
  expect(getFigure('revenue').getByText('$70.00')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'FBM' }));
  expect(getFigure('revenue').getByText('$10.00')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Revenue chart for .*: \$10\.00/)).toBeOnTheScreen();

  expect(requestSpy).not.toHaveBeenCalled();
});

test('a figure explains its arithmetic and can become the chart', async () => {
  const user = await openDashboard();

  await user.press(screen.getByTestId('profit-USD'));
  expect(screen.getByText('−$6.00')).toBeOnTheScreen();
  expect(screen.getByText('−$10.00')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Show on the chart' }));
  expect(screen.getByLabelText(/^Profit chart for .*: \$24\.00/)).toBeOnTheScreen();
});

test('the order count opens the orders of the period and channel', async () => {
  const user = await openDashboard();
  await user.press(screen.getByRole('button', { name: 'FBM' }));

  await user.press(screen.getByTestId('orders-USD'));
  await user.press(screen.getByRole('button', { name: 'See these orders' }));

  expect(await screen.findByText(/^FBM only · /)).toBeOnTheScreen();
  expect(await screen.findAllByText(/^\d{3}-\d{7}-\d{7}$/)).toHaveLength(1);
});

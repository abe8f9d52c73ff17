import { screen } from '@testing-library/react-native';

import { createAccount } from './support/devApi';
import { renderApp } from './support/renderApp';

const SELLER = {
  products: [{ sku: 'BOTTLE', unit_cost: 500 }, { sku: 'TRAY' }],
  orders: [
    { days_ago: 2, lines: [{ sku: 'BOTTLE', quantity: 2, fee_amount: 600 }] },
    { days_ago: 3, lines: [{ sku: 'TRAY', unit_price: 1000, fee_amount: 150 }] },
  ],
};

test('the Dashboard shows net profit and says that costs are incomplete', async () => {
  const account = await createAccount({ tier: 'starter', seller: SELLER });
  const { user } = await renderApp({ account, path: 'dashboard' });

  await user.press(await screen.findByText('Net profit $24.00 · costs incomplete'));

  expect(await screen.findByText('Sales without cost or fees')).toBeOnTheScreen();
  expect(screen.getByText('−$8.50')).toBeOnTheScreen();
});

test('a fee in a currency that the store does not use is listed outside net profit', async () => {
  const canadianFee = { amount: 2999, marketplace_id: 'A2EUQ1WTGCTBG2' };
  const seller = { ...SELLER, subscription_fees: [canadianFee] };
  const account = await createAccount({ tier: 'starter', seller });
  await renderApp({ account, path: 'profit-and-loss' });

  expect(await screen.findByText('In CAD, so not part of net profit')).toBeOnTheScreen();
  expect(screen.getByText('−CA$29.99')).toBeOnTheScreen();
});

test('an expense is created, edited and deleted', async () => {
  const account = await createAccount({ tier: 'starter', seller: SELLER });
  const { user } = await renderApp({ account, path: 'profit-and-loss' });
  const pressButton = async (name: string) =>
    user.press(await screen.findByRole('button', { name, disabled: false }));
  await user.press(await screen.findByText('Expenses'));

  await pressButton('Add an expense');
  await user.press(await screen.findByRole('tab', { name: 'One-off' }));
  await user.paste(screen.getByLabelText('Name'), 'Photos');
  await user.paste(screen.getByLabelText('Amount'), '5,50');
  await pressButton('Save expense');
  await user.press(await screen.findByText('$5.50'));
  await user.paste(await screen.findByLabelText('Amount'), '4');
  await pressButton('Save expense');
  expect(await screen.findAllByText('$20.00', { includeHiddenElements: true })).not.toEqual([]);

  await user.press(await screen.findByText('$4.00'));
  await pressButton('Delete expense');
  await pressButton('Delete');
  expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
});

test('a viewer cannot add an expense', async () => {
  const account = await createAccount({ tier: 'starter', role: 'viewer', seller: SELLER });
  await renderApp({ account, path: 'profit-and-loss/expenses' });

  expect(await screen.findByRole('button', { name: 'Add an expense' })).toBeDisabled();
});

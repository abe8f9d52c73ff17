import { screen, waitFor } from '@testing-library/react-native';

import { createAccount } from './support/devApi';
import { renderApp } from './support/renderApp';

const BUYER = 'buyer@example.com';
const SELLER = {
  products: [
    {
      sku: 'BOTTLE',
      title: 'Steel bottle',
      brand: 'Northpeak',
      unit_cost: 500,
      available_quantity: 50,
    },
    { sku: 'TRAY', title: 'Desk tray', price: 1000, unit_cost: 1200, available_quantity: 50 },
  ],
  orders: [
    {
      id: '111-0000000-0000001',
      days_ago: 2,
      buyer_email: BUYER,
      lines: [
        {
          sku: 'BOTTLE',
          quantity: 4,
          fee_amount: 1200,
          refund_amount: 2000,
          refund_reason: 'DEFECTIVE',
        },
      ],
    },
    { days_ago: 3, buyer_email: BUYER, lines: [{ sku: 'TRAY', fee_amount: 150 }] },
    { days_ago: 10, lines: [{ sku: 'BOTTLE', fee_amount: 300 }] },
    { days_ago: 40, lines: [{ sku: 'BOTTLE', fee_amount: 300 }] },
  ],
};

let account: Awaited<ReturnType<typeof createAccount>>;

beforeAll(async () => {
  account = await createAccount({ tier: 'starter', seller: SELLER });
});

test('a brand opens its chart and products, and a product opens its orders', async () => {
  const { user } = await renderApp({ account, path: 'analytics?tab=brand' });
  expect(await screen.findByText('Unknown')).toBeOnTheScreen();

  await user.press(await screen.findByText('Northpeak'));
  expect(await screen.findByLabelText(/^Revenue chart for .*: \$80\.00/)).toBeOnTheScreen();
  await user.press(await screen.findByText('Steel bottle'));

  expect(await screen.findByText('111-0000000-0000001')).toBeOnTheScreen();
});

test('a search narrows its own ranking only', async () => {
  const { user } = await renderApp({ account, path: 'analytics' });
  await screen.findByText('Steel bottle');

  await user.paste(screen.getByLabelText('Search title, SKU or ASIN'), 'tray');
  await waitFor(() => expect(screen.queryByText('Steel bottle')).toBeNull());
  expect(await screen.findByText('Desk tray')).toBeOnTheScreen();

  await user.press(screen.getByRole('tab', { name: 'Brands' }));
  expect(await screen.findByText('Northpeak')).toBeOnTheScreen();
});

test('a search without a match can be cleared', async () => {
  const { user } = await renderApp({ account, path: 'analytics?tab=brand' });
  await user.paste(await screen.findByLabelText('Search brands'), 'no such brand');

  await user.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('Northpeak')).toBeOnTheScreen();
});

test('a ranking’s total explains itself', async () => {
  const { user } = await renderApp({ account, path: 'analytics' });

  await user.press(await screen.findByRole('button', { name: /^Profit.*\d/ }));

  expect(await screen.findByText('Product costs')).toBeOnTheScreen();
});

test('a SKU’s profit tile shows its arithmetic', async () => {
  const path = `products/${account.product_ids.TRAY}?tab=sales`;
  const { user } = await renderApp({ account, path });

  await user.press(await screen.findByRole('button', { name: /Profit.*3\.50/ }));

  expect(await screen.findByText('−$13.50')).toBeOnTheScreen();
});

test('the Customers tab shows the repeat rate', async () => {
  await renderApp({ account, path: 'analytics?tab=customer' });

  expect(await screen.findByRole('button', { name: /Repeat rate.*100\.0%/ })).toBeOnTheScreen();
  expect(await screen.findByText(/^Customer [0-9A-F]{6}$/)).toBeOnTheScreen();
});

test('the Unknown customer opens the orders without a known buyer', async () => {
  const { user } = await renderApp({ account, path: 'analytics?tab=customer&preset=30d' });

  await user.press(await screen.findByText('Unknown'));

  expect(await screen.findAllByText(/^\d{3}-\d{7}-\d{7}$/)).toHaveLength(1);
  expect(screen.queryByText('111-0000000-0000001')).toBeNull();
  expect(await screen.findByText('Revenue')).toBeOnTheScreen();
});

test('a supplier ranking without any supplier says how to fill it', async () => {
  await renderApp({ account, path: 'analytics?tab=supplier' });

  expect(await screen.findByText(/^Give your products a supplier/)).toBeOnTheScreen();
});

test('the Refunds tab gives the reason in plain words', async () => {
  await renderApp({ account, path: 'analytics?tab=refunds' });

  expect(await screen.findByText(/of 4 · Defective$/)).toBeOnTheScreen();
});

test('a ranking exports as a file', async () => {
  const { user, services } = await renderApp({ account, path: 'analytics?tab=brand' });

  await user.press(await screen.findByRole('button', { name: /export/i }));

  await waitFor(() => expect(services.files.saveFile).toHaveBeenCalledTimes(1));
});

test('the Dashboard explains the change in profit, down to the SKUs of a part', async () => {
  const { user } = await renderApp({ account, path: 'dashboard' });

  await user.press(await screen.findByText('Units sold'));

  expect(await screen.findByText('Units sold by SKU')).toBeOnTheScreen();
  expect(await screen.findByText('+$36.00')).toBeOnTheScreen();
  expect(await screen.findByText('−$3.50')).toBeOnTheScreen();
});

test('an attention item shows its arithmetic, and can be snoozed and restored', async () => {
  const { user } = await renderApp({ account, path: 'dashboard/attention' });
  await user.press(await screen.findByText('Loses $3.50 on each unit'));
  expect(screen.getByText('−$10.00')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: '7 days' }));
  expect(await screen.findByText('Nothing needs you now')).toBeOnTheScreen();

  await user.press(screen.getByRole('tab', { name: 'Snoozed' }));
  await user.press(await screen.findByText('Desk tray'));
  await user.press(screen.getByRole('button', { name: 'End the snooze' }));
  expect(await screen.findByText('Nothing is snoozed')).toBeOnTheScreen();
});

test('without a plan, the Dashboard offers one in place of the cards', async () => {
  const freeAccount = await createAccount({ tier: 'none', seller: SELLER });
  await renderApp({ account: freeAccount, path: 'dashboard' });

  expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  expect(screen.queryByText('Top products')).toBeNull();
});

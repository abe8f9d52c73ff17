import { screen, waitFor } from '@testing-library/react-native';

import { createAccount } from './support/devApi';
import { readSavedText } from './support/createTestServices';
import { renderApp } from './support/renderApp';

const LEAD_TIME = { production_days: 10, lead_days: 6 };
const BOTTLE = {
  sku: 'BTL',
  title: 'Steel bottle',
  category: 'Kitchen',
  available_quantity: 30,
  daily_unit_count: 3,
  unit_cost: 500,
  ...LEAD_TIME,
};
const TOTE = { sku: 'TOTE', title: 'Canvas tote', available_quantity: 40, ...LEAD_TIME };

let account: Awaited<ReturnType<typeof createAccount>>;

beforeAll(async () => {
  account = await createAccount({ tier: 'starter', seller: { products: [BOTTLE, TOTE] } });
});

test('30 available at 3 a day with 16 days to restock shows 10 days left and 60 to order', async () => {
  const { user } = await renderApp({ account });

  await user.press(await screen.findByRole('tab', { name: 'Inventory' }));

  expect(await screen.findByText('30 available · 0 inbound · 3.0 a day')).toBeOnTheScreen();
  expect(screen.getByText('10 days')).toBeOnTheScreen();
  expect(screen.getByText('Order 60')).toBeOnTheScreen();
});

test('the export holds the stock list', async () => {
  const { user, services } = await renderApp({ account, path: 'inventory' });

  await user.press(await screen.findByRole('button', { name: 'Filters' }));
  await user.press(await screen.findByRole('button', { name: 'Export as CSV' }));

  await waitFor(() => expect(services.files.saveFile).toHaveBeenCalledTimes(1));
  expect(await readSavedText(services)).toContain('"BTL","Steel bottle"');
});

test('a forecast loss is marked as an estimate', async () => {
  await renderApp({ account, path: 'dashboard/attention' });

  expect(await screen.findByText(/^≈ \$360/)).toBeOnTheScreen();
});

test('a SKU without sales has infinite days left', async () => {
  await renderApp({ account, path: 'inventory' });

  expect(await screen.findByText('∞ days')).toBeOnTheScreen();
});

test('a row opens the forecast, with the arithmetic and the cost of the shortage', async () => {
  const { user } = await renderApp({ account, path: 'inventory' });

  await user.press(await screen.findByText('Steel bottle'));

  expect(await screen.findByText('Why order 60')).toBeOnTheScreen();
  expect(screen.getByText('$300.00')).toBeOnTheScreen();
  expect(screen.getByText(/leaves 6 days without stock, about \$360/)).toBeOnTheScreen();
});

test('a higher sales rate raises the restock quantity until it is reset', async () => {
  const { user } = await renderApp({ account, path: `products/${account.product_ids.BTL}` });

  await user.press(await screen.findByRole('button', { name: 'Increase sales rate' }));
  expect(await screen.findByText('Why order 83')).toBeOnTheScreen();

  await user.press(screen.getByText('Back to real sales'));
  expect(await screen.findByText('Why order 60')).toBeOnTheScreen();
});

test('a link to the SKUs at risk filters the list until the filter is removed', async () => {
  const { user } = await renderApp({ account, path: 'inventory?status=at_risk' });
  await screen.findByText('Steel bottle');
  expect(screen.queryByText('Canvas tote')).not.toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Remove filter: At risk' }));

  expect(await screen.findByText('Canvas tote')).toBeOnTheScreen();
});

test('the timeline counts the SKUs that run out before an order could arrive', async () => {
  await renderApp({ account, path: 'inventory?tab=forecast' });

  expect(await screen.findByText(/^1 runs out before an order/)).toBeOnTheScreen();
});

test('the timeline leads to the restock plan', async () => {
  const { user } = await renderApp({ account, path: 'inventory?tab=forecast' });

  await user.press(await screen.findByText('Plan restock'));

  expect(await screen.findByText('To restock everything')).toBeOnTheScreen();
});

test('a stock-out explains its estimate, and its SKU can be discontinued there', async () => {
  const sampleAccount = await createAccount({ scenario: 'small' });
  const { user } = await renderApp({ account: sampleAccount, path: 'inventory?tab=lost' });

  const [openStockout] = await screen.findAllByText(/^Since /);
  await user.press(openStockout!);
  expect(await screen.findByText('Units not sold')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: /Mark discontinued/ }));

  expect(await screen.findByText('Discontinued')).toBeOnTheScreen();
});

test('months before the stock history are marked as unknown', async () => {
  const sampleAccount = await createAccount({ scenario: 'small' });
  const { user } = await renderApp({ account: sampleAccount, path: 'inventory?tab=lost' });

  await user.press(await screen.findByText('12 months'));

  expect(await screen.findByText(/before your history starts/)).toBeOnTheScreen();
});

test('the SKUs without a lead time lead to the import', async () => {
  const seller = { products: [{ sku: 'MUG', available_quantity: 5, daily_unit_count: 1 }] };
  const { user } = await renderApp({ account: await createAccount({ seller }), path: 'inventory' });

  await user.press(await screen.findByText('Show'));
  await user.press(await screen.findByRole('button', { name: 'Import a file' }));

  expect(await screen.findByText('All your costs at once')).toBeOnTheScreen();
});

test('the stock value leaves out SKUs without a cost and counts them', async () => {
  await renderApp({ account, path: 'inventory?tab=value' });

  expect(await screen.findByText(/^1 SKU in stock has no cost/)).toBeOnTheScreen();
  expect(screen.getAllByText('$150')).not.toHaveLength(0);
});

import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import type { ProductDetail } from '@/lib/api/generated';

import { callApi, createAccount } from './support/devApi';
import { launchAppBehindProxy } from './support/offlineApp';
import { renderApp } from './support/renderApp';

const NEEDS_60_UNITS = {
  available_quantity: 30,
  daily_unit_count: 3,
  production_days: 10,
  lead_days: 6,
};

type Role = 'owner' | 'viewer';

/** A seller whose supplier Acme sells MUG at 5.00 and CUP at 1.00. */
async function createSeller(role: Role = 'owner') {
  const products = [
    { sku: 'MUG', title: 'Mug', unit_cost: 500, ...NEEDS_60_UNITS },
    { sku: 'CUP', title: 'Cup', unit_cost: 100, ...NEEDS_60_UNITS },
  ];
  const account = await createAccount({ role, seller: { products } });
  const { token, product_ids: productIds } = account;
  if (role === 'owner') {
    const id = randomUUID();
    const body = { id, name: 'Acme', default_production_days: 10, default_lead_days: 6 };
    await callApi('POST', '/suppliers', { token, body });
    for (const productId of Object.values(productIds)) {
      await callApi('PUT', `/products/${productId}`, { token, body: { supplier_id: id } });
    }
  }
  return account;
}

async function openApp(getPath: (mugId?: number) => string, role?: Role) {
  const account = await createSeller(role);
  const { token, product_ids: productIds } = account;
  const { user, services } = await renderApp({ account, path: getPath(productIds.MUG) });
  const pressButton = async (name: string | RegExp) =>
    user.press(await screen.findByRole('button', { name, disabled: false }));
  const enterText = async (label: string, text: string) =>
    user.paste(await screen.findByLabelText(label), text);
  const fetchMugCost = async () => {
    const mug = await callApi<ProductDetail>('GET', `/products/${productIds.MUG}`, { token });
    return mug.costs[0]?.unit_cost;
  };
  return { user, services, pressButton, enterText, fetchMugCost };
}

async function expectText(text: string | RegExp) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

async function openDraftFromForecast() {
  const app = await openApp((mugId) => `products/${mugId}?tab=forecast`);
  await app.pressButton('Add 60 to purchase plan');
  await expectText('1 line · 60 units');
  return app;
}

test('a seller goes from the inventory to a received order with a new cost', async () => {
  const { user, services, pressButton, enterText, fetchMugCost } = await openApp(() => 'inventory');

  await user.press(await screen.findByText('Plan restock'));
  await pressButton('Create purchase plan');
  await expectText('2 lines · 120 units');

  await pressButton(/Mug/);
  await enterText('Units in a case', '25');
  await enterText('Unit cost', '5,50');
  await expectText('Rounded up to 3 cases of 25');
  await pressButton('Save changes');
  await expectText('$472.50');

  await pressButton('Share CSV');
  await waitFor(() => expect(services.files.saveFile).toHaveBeenCalledTimes(1));
  await pressButton('Mark ordered');
  await pressButton('Mark shipped');
  await pressButton('Yes, it has shipped');
  await waitFor(() => expect(screen.getAllByText('Shipped')).toHaveLength(2));
  await pressButton('Receive');
  expect(await screen.findByRole('checkbox', { name: /From \$5.00 to \$5.50/ })).toBeChecked();
  await pressButton('Mark received');

  await waitFor(async () => expect(await fetchMugCost()).toBe(550));
  await waitFor(() => expect(screen.queryByText('Receive order')).not.toBeOnTheScreen());
  await expectText('Took 0 days, promised 16 days');
});

test('a budget funds the best return and lists the rest', async () => {
  const { pressButton, enterText } = await openApp(() => 'restock');

  await enterText('Budget (optional)', '112');
  await expectText(/Over budget/);
  await pressButton('Create purchase plan');

  await expectText('2 lines · 70 units');
});

test('a budget that is not a number gets an inline error and blocks the plan', async () => {
  const { enterText } = await openApp(() => 'restock');

  await enterText('Budget (optional)', 'lots');

  await expectText(/Enter an amount/);
  expect(screen.getByRole('button', { name: 'Create purchase plan' })).toBeDisabled();
});

test('a negative quantity gets an inline error and is not saved', async () => {
  const { pressButton, enterText } = await openDraftFromForecast();

  await pressButton(/Mug/);
  await enterText('Quantity', '-5');
  await pressButton('Save changes');

  await expectText('Enter 1 or more.');
  expect(screen.getByText('1 line · 60 units', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('lines can be added and removed', async () => {
  const { user, pressButton } = await openDraftFromForecast();

  await user.press(await screen.findByText('Add SKU'));
  await pressButton(/Cup/);
  await expectText('2 lines · 120 units');
  await pressButton(/Mug/);
  await pressButton('Remove from plan');
  await pressButton('Remove');

  await expectText('1 line · 60 units');
});

test('the forecast of a SKU in a draft opens that draft', async () => {
  const { pressButton } = await openDraftFromForecast();

  await pressButton('Back');
  await pressButton('Open its draft plan');

  await expectText('Order total');
});

test('a supplier’s restock lists only its SKUs until the filter is removed', async () => {
  const account = await createSeller();
  const { token, product_ids: productIds } = account;
  await callApi('PUT', `/products/${productIds.CUP}`, { token, body: { supplier_id: null } });
  const { user } = await renderApp({ account, path: 'suppliers' });
  await user.press(await screen.findByText('Acme'));

  await user.press(await screen.findByText('Plan restock'));
  await expectText('1 line · 1 plan');
  await user.press(screen.getByRole('button', { name: 'Remove filter: Acme' }));

  await expectText('2 lines · 2 plans');
});

test('a plan created offline waits in the list, and is saved on reconnection', async () => {
  const app = await launchAppBehindProxy(await createSeller(), 'inventory');
  await app.setAirplaneMode(true);

  await app.user.press(await screen.findByText('Plan restock'));
  await app.pressButton('Create purchase plan');
  await expectText('Create the purchase plan for Acme');
  await expectText('A new plan can be opened once it’s sent.');
  await app.setAirplaneMode(false);

  await expectText('2 lines · 120 units');
  expect(screen.queryByText('Create the purchase plan for Acme')).not.toBeOnTheScreen();
});

test('a line added offline waits in its plan, and is saved on reconnection', async () => {
  const account = await createSeller();
  const app = await launchAppBehindProxy(account, `products/${account.product_ids.MUG}`);
  await app.pressButton('Add 60 to purchase plan');
  await expectText('1 line · 60 units');
  await app.setAirplaneMode(true);

  await app.user.press(screen.getByText('Add SKU'));
  await app.pressButton(/Cup/);
  await expectText('Add 60 × Cup to a purchase plan');
  await app.setAirplaneMode(false);

  await expectText('2 lines · 120 units');
});

test('a viewer sees the suggestions but cannot create a plan', async () => {
  await openApp(() => 'restock', 'viewer');

  expect(await screen.findByRole('button', { name: 'Create purchase plan' })).toBeDisabled();
});

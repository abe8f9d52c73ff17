import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { callApi, createAccount } from './support/devApi';
import { renderApp } from './support/renderApp';

/** Opens the list for an account whose supplier Acme has the SKU MUG linked, but not CUP. */
async function openSuppliers() {
  const products = [
    { sku: 'MUG', title: 'Mug' },
    { sku: 'CUP', title: 'Cup' },
  ];
  const account = await createAccount({ seller: { products } });
  const { token, product_ids: productIds } = account;
  const id = randomUUID();
  const body = { id, name: 'Acme', default_production_days: 10, default_lead_days: 6 };
  await callApi('POST', '/suppliers', { token, body });
  await callApi('PUT', `/products/${productIds.MUG}`, { token, body: { supplier_id: id } });
  const { user } = await renderApp({ account, path: 'suppliers' });
  const pressButton = async (name: string | RegExp) =>
    user.press(await screen.findByRole('button', { name, disabled: false }));

  const submitSupplier = async (fields: Record<string, string>) => {
    for (const [label, text] of Object.entries(fields)) {
      await user.paste(await screen.findByLabelText(label), text);
    }
    await pressButton('Save supplier');
  };
  return { user, pressButton, submitSupplier };
}

const DAYS = { 'Production days': '20', 'Shipping lead days': '15' };

test('a new supplier opens with its default days', async () => {
  const { pressButton, submitSupplier } = await openSuppliers();

  await pressButton('New supplier');
  await submitSupplier({ Name: 'Bolt', ...DAYS });

  expect(await screen.findByText('35 days')).toBeOnTheScreen();
});

test('a name in use gets an inline error', async () => {
  const { pressButton, submitSupplier } = await openSuppliers();

  await pressButton('New supplier');
  await submitSupplier({ Name: 'acme', ...DAYS });

  expect(await screen.findByText('You already have a supplier with this name.')).toBeOnTheScreen();
});

test('an edit shows at once', async () => {
  const { pressButton, submitSupplier } = await openSuppliers();

  await pressButton(/Acme/);
  await pressButton('Edit supplier');
  await submitSupplier({ 'Shipping lead days': '8' });

  expect(await screen.findByText('18 days')).toBeOnTheScreen();
});

test('a SKU can be linked', async () => {
  const { user, pressButton } = await openSuppliers();

  await pressButton(/Acme/);
  await user.press(await screen.findByText('Link SKUs'));
  await user.press(await screen.findByRole('checkbox', { name: /Cup/ }));
  await pressButton('Done');

  expect(await screen.findByText('2 SKUs')).toBeOnTheScreen();
});

test('a SKU can be unlinked', async () => {
  const { pressButton } = await openSuppliers();

  await pressButton(/Acme/);
  await pressButton('Unlink MUG');

  expect(await screen.findByText('No SKUs linked')).toBeOnTheScreen();
});

test('deleting a supplier in use first says what will happen', async () => {
  const { pressButton } = await openSuppliers();

  await pressButton(/Acme/);
  await pressButton('Delete supplier');
  expect(await screen.findByText('1 SKU will have no supplier. Its cost stays.')).toBeOnTheScreen();
  expect(screen.getByText(/1 SKU uses this supplier’s days/)).toBeOnTheScreen();
  await pressButton('Delete');

  expect(await screen.findByText('No suppliers yet')).toBeOnTheScreen();
});

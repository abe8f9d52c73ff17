import { screen } from '@testing-library/react-native';

import type { ProductDetail, Role } from '@/lib/api/generated';

import { callApi, createAccount } from './support/devApi';
import { renderApp } from './support/renderApp';

async function openCostsTab(role: Role = 'owner') {
  const products = [{ sku: 'MUG', unit_cost: 500, lead_days: 6 }];
  const account = await createAccount({ role, seller: { products } });
  const path = `products/${account.product_ids.MUG}`;
  const { user } = await renderApp({ account, path: `${path}?tab=costs` });
  await screen.findByText('Cost history');
  return {
    user,
    fetchProduct: () => callApi<ProductDetail>('GET', `/${path}`, { token: account.token }),
    pressButton: async (name: string) =>
      user.press(await screen.findByRole('button', { name, disabled: false })),
    fillField: async (label: string, text: string) =>
      user.paste(await screen.findByLabelText(label), text),
  };
}

test('a changed cost applies from today and joins the history', async () => {
  const { pressButton, fillField } = await openCostsTab();

  await pressButton('Edit cost');
  await fillField('Unit cost', '5,50');
  expect(screen.getByRole('radio', { name: /From today/ })).toBeChecked();
  await pressButton('Save');

  expect(await screen.findByText(/^Before /)).toBeOnTheScreen();
  expect(screen.getAllByText('$5.50')).toHaveLength(2);
});

test('a correction replaces the history', async () => {
  const { user, pressButton, fillField, fetchProduct } = await openCostsTab();

  await pressButton('Edit cost');
  await fillField('Unit cost', '7');
  await user.press(screen.getByRole('radio', { name: /Correct all history/ }));
  await pressButton('Save');

  await screen.findAllByText('$7.00');
  const { costs } = await fetchProduct();
  expect(costs[0]?.history).toEqual([{ effective_date: null, unit_cost: 700 }]);
});

test('clearing a cost asks first', async () => {
  const { pressButton, fetchProduct } = await openCostsTab();

  await pressButton('Edit cost');
  await pressButton('Clear cost');
  expect((await fetchProduct()).costs[0]?.unit_cost).toBe(500);
  await pressButton('Clear');

  expect(await screen.findByText('Cost missing')).toBeOnTheScreen();
});

test('invalid input gets inline errors and saves nothing', async () => {
  const { pressButton, fillField, fetchProduct } = await openCostsTab();

  await pressButton('Edit product');
  await fillField('Unit cost', 'five');
  await fillField('Production days', '-1');
  await fillField('Shipping lead days', '9');
  await pressButton('Save');

  expect(await screen.findByText('Enter an amount, like 5.50.')).toBeOnTheScreen();
  expect(screen.getByText('Enter 0 or more.')).toBeOnTheScreen();
  expect((await fetchProduct()).lead_days).toBe(6);
});

test('saved lead times show on the Costs tab', async () => {
  const { pressButton, fillField } = await openCostsTab();

  await pressButton('Edit product');
  await fillField('Production days', '10');
  await pressButton('Save');

  expect(await screen.findByText('10 days')).toBeOnTheScreen();
  expect(screen.getByText('6 days')).toBeOnTheScreen();
});

test('a viewer’s controls are disabled', async () => {
  await openCostsTab('viewer');

  expect(screen.getByRole('button', { name: 'Edit cost' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Edit product' })).toBeDisabled();
});

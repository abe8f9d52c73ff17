import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { randomUUID } from 'node:crypto';

import { callApi, createAccount } from './support/devApi';
import { renderApp } from './support/renderApp';

const PRODUCTS = [
  { sku: 'MUG', title: 'Mug', price: 2000, available_quantity: 5 },
  { sku: 'CUP', title: 'Cup', price: 1000, available_quantity: 5 },
];

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name, disabled: false });
}

async function startSelection(account: { token: string }) {
  const { user } = await renderApp({ account, path: 'repricer' });
  await screen.findAllByRole('switch', { name: /^Reprice / });
  await user.press(screen.getByText('Select'));
  return user;
}

async function openLimitsSheet(account: { token: string }) {
  const user = await startSelection(account);
  await user.press(await screen.findByText('Select all shown'));
  await user.press(await findButton('Set limits'));
  return user;
}

test('one selection gets its previewed limits and a strategy, and is switched on', async () => {
  const account = await createAccount({ seller: { products: PRODUCTS } });
  const body = { id: randomUUID(), name: 'Follow', type: 'match_lowest' };
  await callApi('POST', '/strategies', { token: account.token, body });
  const user = await openLimitsSheet(account);

  await user.paste(await screen.findByLabelText('Min, below price'), '25');
  await screen.findByText('$15.00–$24.00');
  expect(screen.getByText('MUG · Now $20.00')).toBeOnTheScreen();
  await user.press(await findButton('Save limits for 2 SKUs'));
  expect(await findButton(/Cup.*\$7\.50–\$12\.00/)).toBeOnTheScreen();
  await user.press(await findButton('Assign strategy'));
  await user.press(await screen.findByRole('radio', { name: /Follow/ }));
  await user.press(await findButton('Apply'));
  await screen.findByText('MUG · Follow');
  await user.press(await findButton('Switch on'));

  expect(await screen.findByText('Switch on 2 SKUs?')).toBeOnTheScreen();
});

test('existing limits are replaced only on request', async () => {
  const account = await createAccount({ seller: { products: PRODUCTS } });
  await callApi('PUT', `/repricer/listings/${account.product_ids.MUG}/ATVPDKIKX0DER`, {
    token: account.token,
    body: { min_price: 1900, max_price: 2100 },
  });
  const user = await openLimitsSheet(account);
  expect(await screen.findByText('1 SKU keeps the limits it has.')).toBeOnTheScreen();

  await user.press(screen.getByRole('switch', { name: 'Replace existing limits' }));

  expect(await screen.findByText('$18.00–$24.00')).toBeOnTheScreen();
});

test('a percent out of range is explained and cannot be saved', async () => {
  const user = await openLimitsSheet(await createAccount({ seller: { products: PRODUCTS } }));

  await user.paste(await screen.findByLabelText('Min, below price'), '100');

  expect(await screen.findByText('Enter 90 or less.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Save limits/ })).toBeDisabled();
});

test('"Select all" includes the SKUs beyond the loaded page', async () => {
  const products = range(51).map((index) => ({ sku: `SKU-${index}` }));
  const user = await startSelection(await createAccount({ seller: { products } }));

  await user.press(await screen.findByText('Select all'));

  expect(await screen.findByText('51 selected')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { callApi, createAccount } from './support/devApi';
import { launchAppBehindProxy } from './support/offlineApp';
import { renderApp } from './support/renderApp';

const US = 'ATVPDKIKX0DER';
const PRODUCTS = [
  { sku: 'MUG', title: 'Mug', price: 1200, available_quantity: 5, offers: [{ price: 980 }] },
  { sku: 'CUP', title: 'Cup', price: 1200, available_quantity: 5 },
];

/** An account with the strategy "Undercut", which beats the lowest offer by $0.50. */
async function createRepricerAccount() {
  const account = await createAccount({ seller: { products: PRODUCTS } });
  const { token, product_ids: productIds } = account;
  const id = randomUUID();
  const strategy = { id, name: 'Undercut', type: 'beat_lowest', beat_by: 50, currency: 'USD' };
  await callApi('POST', '/strategies', { token, body: strategy });
  const setPricing = (limits: object) =>
    callApi('PUT', `/repricer/listings/${productIds.MUG}/${US}`, {
      token,
      body: { strategy_id: id, ...limits },
    });
  return { account, setPricing };
}

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
const findSwitch = (name = 'Reprice MUG') => screen.findByRole('switch', { name });

test('acceptance check 4: a SKU without a max price cannot be switched on', async () => {
  const { account, setPricing } = await createRepricerAccount();
  await setPricing({ min_price: 1000 });
  const { user } = await renderApp({ account, path: 'repricer' });

  await user.press(await findSwitch());

  expect(await screen.findByText('Set min and max first')).toBeOnTheScreen();
  await user.press(await findButton('Save and switch on'));
  await user.press(await findButton('Close'));
  expect(await findSwitch()).not.toBeChecked();
});

test('a SKU without limits is set up and switched on from the list', async () => {
  const { account } = await createRepricerAccount();
  const { user } = await renderApp({ account, path: 'repricer' });
  await user.press(await findSwitch());

  await user.paste(await screen.findByLabelText('Min price'), '12');
  await user.paste(screen.getByLabelText('Max price'), '15');
  await user.press(await screen.findByRole('radio', { name: /Undercut/ }));
  await user.press(await findButton('Save and switch on'));

  expect(
    await screen.findByRole('switch', { name: 'Reprice MUG', checked: true }),
  ).toBeOnTheScreen();
  expect(await findButton(/Mug.*At min/)).toBeOnTheScreen();
});

test('acceptance check 5: a price below the minimum is previewed, clamped and logged', async () => {
  const { account } = await createRepricerAccount();
  const path = `products/${account.product_ids.MUG}?tab=pricing`;
  const { user } = await renderApp({ account, path });
  await user.press(await screen.findByLabelText('Edit limits and strategy'));
  await user.paste(await screen.findByLabelText('Min price'), '10');
  await user.paste(screen.getByLabelText('Max price'), '15');
  await user.press(await screen.findByRole('radio', { name: /Undercut/ }));
  await user.press(await findButton('Save'));
  await screen.findByText('$15.00');

  await user.press(await findSwitch());
  const preview = 'With these offers your price would be $10.00, held at your minimum';
  expect(await screen.findAllByText(preview)).not.toHaveLength(0);
  await user.press(await screen.findByRole('button', { name: 'Switch on', disabled: false }));
  await screen.findByRole('switch', { name: 'Reprice MUG', checked: true });
  // The worker may already have run this cycle. Either way, it is complete when the call returns.
  await callApi('POST', `/dev/organizations/${account.organization_id}/jobs`, {
    body: { names: ['reprice_store'] },
  });
  // Switching off refetches the listing, since this app has no live updates.
  await user.press(await screen.findByRole('switch', { name: 'Reprice MUG', disabled: false }));

  expect(await screen.findByText('$12.00 → $10.00')).toBeOnTheScreen();
  expect(screen.getByText('At limit')).toBeOnTheScreen();
  expect(
    screen.getByText('$0.50 below the lowest offer of $9.80, held at your minimum'),
  ).toBeOnTheScreen();
});

test('a tap on a limit explains its profit', async () => {
  const account = await createAccount({
    seller: { products: [{ ...PRODUCTS[0]!, unit_cost: 400 }] },
  });
  const productId = account.product_ids.MUG;
  await callApi('PUT', `/repricer/listings/${productId}/${US}`, {
    token: account.token,
    body: { min_price: 1000, max_price: 1500 },
  });
  const { user } = await renderApp({ account, path: `products/${productId}?tab=pricing` });

  await user.press(await screen.findByText(/\$0\.50 profit a unit/));

  expect(await screen.findByText('Profit at your min price')).toBeOnTheScreen();
  expect(screen.getByText(/−\$9\.50/)).toBeOnTheScreen();
});

test('a strategy is created, edited and deleted', async () => {
  const account = await createAccount({ seller: { products: PRODUCTS } });
  const { user } = await renderApp({ account, path: 'repricer?tab=strategies' });

  await user.press(await findButton('Create a strategy'));
  await user.paste(await screen.findByLabelText('Name'), 'Follow');
  await user.press(await findButton('Save strategy'));
  await user.press(await findButton(/Follow/));
  await user.press(await screen.findByRole('radio', { name: /Beat lowest/ }));
  await user.paste(await screen.findByLabelText('Beat by'), '0.25');
  await user.press(await findButton('Save strategy'));
  await user.press(await screen.findByText('Beat lowest by $0.25'));
  await user.press(await findButton('Delete strategy'));
  await user.press(await findButton('Delete'));

  expect(await screen.findByText('No strategies yet')).toBeOnTheScreen();
});

test('a strategy is assigned to several SKUs', async () => {
  const { account } = await createRepricerAccount();
  const { user } = await renderApp({ account, path: 'repricer' });
  await findSwitch();

  await user.press(screen.getByText('Select'));
  await user.press(await screen.findByText('Select all shown'));
  await user.press(await findButton('Assign strategy'));
  await user.press(await screen.findByRole('radio', { name: /Undercut/ }));
  await user.press(await findButton('Apply'));

  expect(await screen.findByText('MUG · Undercut')).toBeOnTheScreen();
  expect(screen.getByText('CUP · Undercut')).toBeOnTheScreen();
});

test('switching on a selection names the incomplete SKUs and switches on the others', async () => {
  const { account, setPricing } = await createRepricerAccount();
  await setPricing({ min_price: 1000, max_price: 1500 });
  const { user } = await renderApp({ account, path: 'repricer' });
  await findSwitch();

  await user.press(screen.getByText('Select'));
  await user.press(await screen.findByText('Select all shown'));
  await user.press(await findButton('Switch on'));
  await screen.findByText(/^CUP stays off/);
  await user.press(screen.getAllByRole('button', { name: 'Switch on' }).at(-1)!);

  await screen.findByRole('switch', { name: 'Reprice MUG', checked: true });
  expect(await findSwitch('Reprice CUP')).not.toBeChecked();
});

test('a strategy that is created offline shows its own rule', async () => {
  const { account } = await createRepricerAccount();
  const app = await launchAppBehindProxy(account, 'repricer?tab=strategies');
  await screen.findByText('Undercut');
  await app.setAirplaneMode(true);

  await app.pressButton('New strategy');
  await app.user.paste(await screen.findByLabelText('Name'), 'Follow');
  await app.pressButton('Save strategy');

  expect(await findButton(/Follow.*Match lowest/)).toBeOnTheScreen();
});

test('"Pause all" pauses the repricer', async () => {
  const { account } = await createRepricerAccount();
  const { user } = await renderApp({ account, path: 'repricer' });

  await user.press(await findSwitch('Pause all'));

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});

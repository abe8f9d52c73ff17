import { screen } from '@testing-library/react-native';

import { createAccount } from './support/devApi';
import { renderApp } from './support/renderApp';

const seller = { products: [{ sku: 'A' }] };

test('a tab opens its screen', async () => {
  const account = await createAccount();
  const { user } = await renderApp({ account });

  await user.press(await screen.findByRole('tab', { name: 'More' }));

  expect(await screen.findByText(account.email)).toBeOnTheScreen();
});

test('without a store, a guarded screen offers the owner to connect one', async () => {
  await renderApp({ account: await createAccount(), path: 'orders' });

  expect(await screen.findByText('Connect a seller account to see data.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Connect store' })).toBeOnTheScreen();
});

test('without a store, staff are told to ask the owner', async () => {
  await renderApp({ account: await createAccount({ role: 'operator' }), path: 'orders' });

  expect(await screen.findByText('Ask the owner to connect')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Connect store' })).toBeNull();
});

test('a revoked store shows the reconnect banner', async () => {
  await renderApp({ account: await createAccount({ scenario: 'revoked' }), path: 'more' });

  expect(await screen.findByText('Reconnect')).toBeOnTheScreen();
});

test('Back from a deep-linked screen opens the tabs', async () => {
  const { user } = await renderApp({
    account: await createAccount({ seller }),
    path: 'orders/999999',
  });
  await screen.findByText('We can’t find this');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

import { screen } from '@testing-library/react-native';

import { i18n } from '@/locales';

import { FakePush } from '../dev/FakePush';
import { createAccount, getApiUrl } from './support/devApi';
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

test('a link that launches the app while signed out continues after the sign-in', async () => {
  const { email } = await createAccount({ seller });
  const { user } = await renderApp({ path: 'orders/999999' });

  await user.press(await screen.findByRole('button', { name: 'Sign in / Create account' }));
  await user.paste(await screen.findByLabelText('Email'), email);
  await user.press(screen.getByRole('button', { name: 'Send code' }));
  await user.paste(await screen.findByLabelText('Six-digit code'), '123456');

  expect(await screen.findByText('We can’t find this')).toBeOnTheScreen();
});

test('a crash outside any screen shows the recovery state, and a retry restarts the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const push = new FakePush(getApiUrl(), () => {});
  const onOpen = jest.spyOn(push, 'onOpen').mockImplementation(() => {
    throw new Error('the native module is missing');
  });
  const { user } = await renderApp({ account: await createAccount(), services: { push } });
  await screen.findByText(i18n.t('states:crash.title'));

  onOpen.mockRestore();
  await user.press(screen.getByRole('button', { name: i18n.t('states:retry') }));

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
  consoleError.mockRestore();
});

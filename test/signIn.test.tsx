import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { getClosedServerUrl } from './support/loopbackServer';
import { callApi, createAccount } from './support/devApi';
import { renderApp } from './support/renderApp';

const DEV_CODE = '123456';

type User = Awaited<ReturnType<typeof renderApp>>['user'];

async function submitEmail(user: User, email = `${randomUUID()}@example.com`) {
  await user.press(await screen.findByRole('button', { name: 'Sign in / Create account' }));
  await user.paste(await screen.findByLabelText('Email'), email);
  await user.press(screen.getByRole('button', { name: 'Send code' }));
}

async function enterCode(user: User, code: string) {
  await user.paste(await screen.findByLabelText('Six-digit code'), code);
}

test('the emailed code signs in and stores the session token', async () => {
  const { user, services } = await renderApp();

  await submitEmail(user);
  await enterCode(user, DEV_CODE);

  await waitFor(async () =>
    expect(await services.tokenStorage.getToken()).toEqual(expect.any(String)),
  );
  await waitFor(() => expect(screen.queryByLabelText('Six-digit code')).toBeNull());
});

test('a wrong code is refused', async () => {
  const { user, services } = await renderApp();

  await submitEmail(user);
  await enterCode(user, '000000');

  expect(await screen.findByText('Code invalid or expired')).toBeOnTheScreen();
  expect(await services.tokenStorage.getToken()).toBeNull();
});

test('five wrong codes lock the email', async () => {
  const email = `${randomUUID()}@example.com`;
  const { user } = await renderApp();
  await submitEmail(user, email);
  await screen.findByLabelText('Six-digit code');
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await expect(
      callApi('POST', '/auth/verify', { body: { email, code: '000000' } }),
    ).rejects.toThrow();
  }

  await enterCode(user, DEV_CODE);

  expect(
    await screen.findByText('Too many wrong codes. Try again in 15 minutes.'),
  ).toBeOnTheScreen();
});

test('an unreachable server leaves the user on Welcome with an error', async () => {
  const { user } = await renderApp({ services: { apiUrl: await getClosedServerUrl() } });

  await user.press(await screen.findByRole('button', { name: 'Sign in / Create account' }));

  expect(await screen.findByText(/We can’t reach Tallyport/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in / Create account' })).toBeEnabled();
  expect(screen.queryByLabelText('Email')).toBeNull();
});

test('a stored token restores the session', async () => {
  const account = await createAccount();

  await renderApp({ account, path: 'more' });

  expect(await screen.findByText(account.email)).toBeOnTheScreen();
});

test('a revoked session returns to Welcome and removes the token', async () => {
  const account = await createAccount();
  await callApi('POST', '/auth/sign-out', { token: account.token, body: {} });

  const { services } = await renderApp({ account });

  expect(
    await screen.findByText('You were signed out. Sign in again to continue.'),
  ).toBeOnTheScreen();
  expect(await services.tokenStorage.getToken()).toBeNull();
});

test('the code step’s URL without an address asks for the email', async () => {
  await renderApp({ path: 'sign-in/code' });

  expect(await screen.findByText('What’s your email?')).toBeOnTheScreen();
});

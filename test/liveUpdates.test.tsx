import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createLiveUpdates } from '@/services/live/createLiveUpdates';
import type { LiveUpdateService } from '@/services/live/types';

import { callApi, createAccount, getApiUrl } from './support/devApi';
import { renderApp } from './support/renderApp';

async function openConnectedOrders() {
  const account = await createAccount({ seller: { products: [{ sku: 'MUG' }] } });
  const onVersion = jest.fn();
  const liveUpdates: LiveUpdateService = {
    subscribe: (subscriber) =>
      createLiveUpdates(getApiUrl()).subscribe({
        ...subscriber,
        onVersion: (version) => {
          onVersion(version);
          subscriber.onVersion(version);
        },
      }),
  };
  await renderApp({ account, path: 'orders', services: { liveUpdates } });
  await waitFor(() => expect(onVersion).toHaveBeenCalled());
  return account;
}

test('a new order appears without a refresh', async () => {
  const account = await openConnectedOrders();

  const body = { id: '111-0000000-0000007', lines: [{ sku: 'MUG' }] };
  await callApi('POST', `/dev/organizations/${account.organization_id}/orders`, { body });

  expect(await screen.findByText(/0000007/)).toBeOnTheScreen();
});

test('the connection closes in the background and reopens in the foreground', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  const changeAppState = (state: AppStateStatus) =>
    act(async () => {
      AppState.currentState = state;
      addListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener(state));
    });
  const unsubscribe = jest.fn();
  const subscribe = jest.fn(() => unsubscribe);
  await renderApp({ account: await createAccount(), services: { liveUpdates: { subscribe } } });
  await waitFor(() => expect(subscribe).toHaveBeenCalledTimes(1));

  await changeAppState('background');
  expect(unsubscribe).toHaveBeenCalledTimes(1);
  await changeAppState('active');

  expect(subscribe).toHaveBeenCalledTimes(2);
});

test('a session that ends elsewhere signs this device out', async () => {
  const { token } = await openConnectedOrders();

  await callApi('POST', '/auth/sign-out', { token, body: { is_everywhere: true } });

  expect(await screen.findByText('Sign in / Create account')).toBeOnTheScreen();
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import * as demoMarker from '@/demo/demoMarker';

import { renderDemo, waitUntilLoaded } from './support/demoApp';
import { startLoopbackServer } from './support/loopbackServer';
import { renderApp } from './support/renderApp';

test('check 11: a cost cannot be edited, and the server receives nothing', async () => {
  const handleRequest = jest.fn();
  const server = await startLoopbackServer(handleRequest);
  const subscribe = jest.fn(() => () => {});
  const { user, failedRequests } = await renderDemo({
    apiUrl: server.url,
    liveUpdates: { subscribe },
  });

  await user.press(screen.getByRole('tab', { name: 'Inventory' }));
  await user.press(await screen.findByText('Steel bottle, 750 ml'));
  await user.press(await screen.findByRole('tab', { name: 'Costs' }));
  const editButton = await screen.findByRole('button', { name: 'Edit cost' });
  await user.press(editButton);
  await server.close();

  expect(editButton).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  expect(failedRequests).toEqual([]);
  expect(handleRequest).not.toHaveBeenCalled();
  expect(subscribe).not.toHaveBeenCalled();
});

test('"Sign up" returns to Welcome, and nothing of the demo stays on the device', async () => {
  const { user, services } = await renderDemo();
  expect(screen.getByText('Demo')).toBeOnTheScreen();

  await user.press(screen.getByText('Sign up'));

  expect(await screen.findByRole('button', { name: 'Sign in / Create account' })).toBeEnabled();
  expect(await services.tokenStorage.getToken()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a reloaded demo neither uses nor erases the session of another browser tab', async () => {
  const handleRequest = jest.fn();
  const server = await startLoopbackServer(handleRequest);
  await AsyncStorage.setItem('cache/sync', 'account data');
  const markerSpy = jest.spyOn(demoMarker, 'hasDemoMarker').mockReturnValue(true);

  const { services } = await renderApp({
    account: { token: 'secret' },
    services: { apiUrl: server.url },
  });
  markerSpy.mockRestore();
  await screen.findByText('Top products');
  await server.close();

  expect(screen.getByText('Demo')).toBeOnTheScreen();
  expect(handleRequest).not.toHaveBeenCalled();
  expect(await services.tokenStorage.getToken()).toBe('secret');
  expect(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).toEqual([
    ['cache/sync', 'account data'],
  ]);
});

test('the comparison with last year works on the Dashboard', async () => {
  const { user, failedRequests } = await renderDemo();

  await user.press(screen.getByRole('button', { name: 'Change the comparison' }));
  await user.press(await screen.findByText('Same period last year'));

  expect(await screen.findByText(/^In the demo, top products/)).toBeOnTheScreen();
  expect(failedRequests).toEqual([]);
});

test('a custom period works on the Dashboard, and other screens show 30 days', async () => {
  const { user, failedRequests } = await renderDemo();

  await user.press(screen.getByRole('tab', { name: 'Custom' }));
  await user.press(await screen.findByText('Last month'));
  await screen.findByText(/^In the demo, top products/);
  await user.press(screen.getByRole('tab', { name: 'More' }));
  await user.press(await screen.findByText('Analytics'));
  await waitUntilLoaded();

  expect(screen.getByRole('tab', { name: '30 days' })).toBeSelected();
  expect(screen.getByRole('tab', { name: 'Custom' })).toBeDisabled();
  expect(failedRequests).toEqual([]);
});

test('the plans and their prices are reachable, and cannot be bought', async () => {
  const { user } = await renderDemo();

  await user.press(screen.getByRole('tab', { name: 'More' }));
  await user.press(await screen.findByText('Northpeak Goods'));
  await user.press(await screen.findByText('Subscription'));

  expect(await screen.findByText('$19.00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Get / })).toBeNull();
});

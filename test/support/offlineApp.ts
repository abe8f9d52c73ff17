import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { screen, waitFor } from '@testing-library/react-native';

import { routes } from '@/navigation/routes';

import type { TestAccount } from './devApi';
import { startFaultProxy, type FaultProxy } from './faultProxy';
import { renderApp } from './renderApp';
import { waitForResult } from './waitForResult';

let proxy: FaultProxy | undefined;
afterEach(() => {
  // A test that ends in airplane mode must not leave the next one offline.
  jest.mocked(NetInfo.addEventListener).mockImplementation(() => () => {});
  return proxy?.close();
});

export async function waitUntilStored(keyFragment: string): Promise<void> {
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringContaining(keyFragment)),
  );
}

/** Launches the app behind a fault proxy, and waits until it has stored the prefetched pages. */
export async function launchAppBehindProxy(account: TestAccount, path: string) {
  // Compiling a large screen blocks the proxy for longer than the app's request timeout.
  await Promise.all([routes.Dashboard.load(), routes.Product.load()]);
  const appProxy = await startFaultProxy();
  proxy = appProxy;
  let notifyApp: (state: NetInfoState) => void = () => {};
  let isConnected = true;
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    notifyApp = listener;
    listener({ isConnected } as NetInfoState);
    return () => {};
  });

  const { user, services } = await renderApp({ account, path, services: { apiUrl: appProxy.url } });
  await waitUntilStored('/purchase-plans');

  return {
    user,
    services,
    proxy: appProxy,
    pressButton: async (name: string | RegExp) =>
      user.press(await screen.findByRole('button', { name })),
    setAirplaneMode: async (isEnabled: boolean) => {
      isConnected = !isEnabled;
      appProxy.mode = isEnabled ? 'offline' : 'online';
      await waitForResult(async () => notifyApp({ isConnected } as NetInfoState));
    },
    /** Keeps only what the device has stored. */
    restartApp: async (restartPath = path) => {
      await screen.unmount();
      await renderApp({ path: restartPath, services });
    },
  };
}

import NetInfo from '@react-native-community/netinfo';

import { connectivityChanged } from './connectivitySlice';
import type { AppStore } from './createStore';

/** Mirrors the device's network state into `store`. Returns the function that unsubscribes. */
export function subscribeToConnectivity(store: AppStore): () => void {
  // The account sync shows whether the server is reachable; NetInfo's own probe calls a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline === store.getState().connectivity.isDeviceOnline) return;
    store.dispatch(connectivityChanged(isOnline));
  });
}

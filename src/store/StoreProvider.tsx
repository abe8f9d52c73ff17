import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { baseApi } from '@/lib/api/baseApi';
import { createHttpTransport } from '@/lib/api/httpTransport';
import { useServices } from '@/services/ServicesContext';

import { subscribeToConnectivity } from './connectivityListener';
import { createStore } from './createStore';
import { restoreSession } from './sessionThunks';

/** Creates the store from the services, and restores the previous launch's session into it. */
export function StoreProvider({ children }: { children: ReactNode }) {
  const { apiUrl, tokenStorage } = useServices();
  const [store] = useState(() =>
    createStore({ transport: createHttpTransport(apiUrl), tokenStorage }),
  );

  useEffect(() => {
    void store.dispatch(restoreSession());
    const unsubscribe = subscribeToConnectivity(store);
    return () => {
      unsubscribe();
      // Also cancels the cache's polling and expiry timers.
      store.dispatch(baseApi.util.resetApiState());
    };
  }, [store]);

  return <Provider store={store}>{children}</Provider>;
}

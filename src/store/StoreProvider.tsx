import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { createHttpTransport } from '@/lib/api/httpTransport';
import { useServices } from '@/services/ServicesContext';

import { createAccountStore } from './createAccountStore';

/** Creates the store from the services, and restores the previous launch's session into it. */
export function StoreProvider({ children }: { children: ReactNode }) {
  const { apiUrl, tokenStorage, files } = useServices();
  const [{ store, startStore }] = useState(() =>
    createAccountStore({ transport: createHttpTransport(apiUrl), tokenStorage, files }),
  );

  useEffect(() => startStore(), [startStore]);

  return <Provider store={store}>{children}</Provider>;
}

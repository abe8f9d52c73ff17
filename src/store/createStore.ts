import { configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';

import { baseApi } from '@/lib/api/baseApi';

import { cacheMiddleware } from './cacheMiddleware';
import type { StoreDependencies } from './dependencies';
import { rootReducer, type RootState } from './rootReducer';
import { organizationSelected, sessionExpired, signedIn, signedOut } from './sessionSlice';

function createSessionListener({ tokenStorage, files }: StoreDependencies) {
  const listener = createListenerMiddleware<RootState>();
  listener.startListening({
    actionCreator: signedIn,
    effect: ({ payload }) => tokenStorage.setToken(payload),
  });
  listener.startListening({
    actionCreator: signedOut,
    effect: () => tokenStorage.removeToken(),
  });
  listener.startListening({
    actionCreator: sessionExpired,
    effect: async (_, { getOriginalState }) => {
      const expiredToken = getOriginalState().session.token;
      // Another browser tab may have stored a newer session.
      if ((await tokenStorage.getToken()) === expiredToken) await tokenStorage.removeToken();
    },
  });
  listener.startListening({
    matcher: isAnyOf(signedOut, sessionExpired, organizationSelected),
    effect: () => files?.deleteSavedFiles(),
  });
  return listener;
}

export function createStore(dependencies: StoreDependencies, preloadedState?: Partial<RootState>) {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    // The extension would expose the session token in a production browser.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse the whole state on every action, and it holds years of daily totals.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createSessionListener(dependencies).middleware)
        .concat(baseApi.middleware, cacheMiddleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from './types';

const TOKEN_KEY = 'session-token';

/** A browser has no keychain, so the token is in the origin's local storage. */
export const tokenStorage: TokenStorage = {
  getToken: () => AsyncStorage.getItem(TOKEN_KEY),
  setToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  removeToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};

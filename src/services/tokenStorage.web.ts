import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTokenStorage } from './createTokenStorage';

/** A browser has no keychain, so the token is in the origin's local storage. */
export const tokenStorage = createTokenStorage(AsyncStorage);

import Constants from 'expo-constants';
import { Platform } from 'react-native';

declare global {
  /** Set by the browser tests, which start their own API server. */
  var TALLYPORT_TEST_API_URL: string | undefined;
}

/** The dev API runs on the computer that serves the bundle. */
export function getDevApiUrl(): string {
  if (globalThis.TALLYPORT_TEST_API_URL) return globalThis.TALLYPORT_TEST_API_URL;
  const hostname =
    Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${hostname ?? 'localhost'}:${process.env.EXPO_PUBLIC_API_PORT ?? '8000'}`;
}

import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The TALLYPORT_API_URL of the build. The web build defaults to its own origin. */
export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl === 'string' && apiUrl !== '') return apiUrl.replace(/\/$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error('TALLYPORT_API_URL was not set when this app was built');
}

import Constants from 'expo-constants';

import { API_SCHEMA_HASH } from '@/lib/api/generated';

import type { SessionState } from '../sessionSlice';
import { computeChecksum } from './recordStorage';

export const CACHE_KEY_PREFIX = 'cache/';

/** Includes the app's and the API's versions, because others may have stored other shapes. */
export function getSessionScope(token: string): string {
  return `${Constants.expoConfig?.version}/${API_SCHEMA_HASH}/${computeChecksum(token)}`;
}

/** Identifies whose responses may be read and written now. Null while that is unknown. */
export function getCacheScope(session: Pick<SessionState, 'token' | 'organizationId'>) {
  const { token, organizationId } = session;
  return token && organizationId ? `${getSessionScope(token)}/${organizationId}` : null;
}

import Constants from 'expo-constants';

import type { SessionState } from '../sessionSlice';
import { computeChecksum } from './recordStorage';

export const CACHE_KEY_PREFIX = 'cache/';

/** Includes the app's version, because another version may expect other response shapes. */
export function getSessionScope(token: string): string {
  return `${Constants.expoConfig?.version}/${computeChecksum(token)}`;
}

/** Identifies whose responses may be read and written now. Null while that is unknown. */
export function getCacheScope(session: Pick<SessionState, 'token' | 'organizationId'>) {
  const { token, organizationId } = session;
  return token && organizationId ? `${getSessionScope(token)}/${organizationId}` : null;
}

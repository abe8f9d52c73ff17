import { sendRequest } from '@/lib/api/baseApi';
import type { ApiRequest, ApiResult } from '@/lib/api/transport';

import { revokeEndedSessions } from './endedSessions';
import type { AppThunk } from './rootReducer';
import { signedOut } from './sessionSlice';

/** Sends a request with the session's credentials, past the cache and the edit queue. */
export function sendDirectRequest(
  request: ApiRequest,
  organizationId?: number,
): AppThunk<Promise<ApiResult>> {
  return (dispatch, getState, extra) =>
    sendRequest(request, { dispatch, getState, extra }, organizationId);
}

/** Ends the session on this device. Its token is kept only until the server has revoked it. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, dependencies) => {
    const { tokenStorage } = dependencies;
    const { token } = getState().session;
    try {
      if (token)
        await tokenStorage.setEndedTokens([...(await tokenStorage.getEndedTokens()), token]);
    } finally {
      dispatch(signedOut());
    }
    await revokeEndedSessions(dependencies);
  };
}

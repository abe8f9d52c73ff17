import type { AppThunk } from './rootReducer';
import { sessionRestored, signedOut } from './sessionSlice';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _, { tokenStorage }) => {
    // A keychain entry that cannot be decrypted, as after a device restore, means signed out.
    dispatch(sessionRestored(await tokenStorage.getToken().catch(() => null)));
  };
}

/** Ends the session on this device at once, then revokes it on the server if that is reachable. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { transport }) => {
    const { token } = getState().session;
    dispatch(signedOut());
    await transport(
      { url: '/auth/sign-out', method: 'POST', body: {} },
      { token, organizationId: null },
    );
  };
}

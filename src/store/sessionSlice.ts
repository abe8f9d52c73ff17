import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn' | 'demo';
  token: string | null;
  /** Sent as X-Organization-Id. Null until the first sync names the user's default one. */
  organizationId: number | null;
  /** True from a sign-in until its first screen has opened. */
  hasJustSignedIn: boolean;
  /** True when the server ended the previous session. */
  hasExpired: boolean;
}

const signedOutState: SessionState = {
  status: 'signedOut',
  token: null,
  organizationId: null,
  hasJustSignedIn: false,
  hasExpired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ ...signedOutState, status: 'restoring' }),
  reducers: {
    sessionRestored: (
      _,
      { payload }: PayloadAction<Pick<SessionState, 'token' | 'organizationId'>>,
    ): SessionState =>
      payload.token ? { ...signedOutState, ...payload, status: 'signedIn' } : signedOutState,
    signedIn: (_, { payload: token }: PayloadAction<string>): SessionState => ({
      ...signedOutState,
      status: 'signedIn',
      token,
      hasJustSignedIn: true,
    }),
    signedOut: () => signedOutState,
    sessionExpired: () => ({ ...signedOutState, hasExpired: true }),
    organizationResolved: (state, { payload }: PayloadAction<number>) => {
      if (state.status === 'signedIn') state.organizationId ??= payload;
    },
    organizationSelected: (state, { payload }: PayloadAction<number | null>) => {
      state.organizationId = payload;
    },
    onboardingOpened: (state) => {
      state.hasJustSignedIn = false;
    },
  },
  selectors: {
    selectSession: (state) => state,
    selectHasAccount: (state) => state.status === 'signedIn' || state.status === 'demo',
    selectIsDemo: (state) => state.status === 'demo',
  },
});

export const {
  sessionRestored,
  signedIn,
  signedOut,
  sessionExpired,
  organizationResolved,
  organizationSelected,
  onboardingOpened,
} = sessionSlice.actions;
export const { selectSession, selectHasAccount, selectIsDemo } = sessionSlice.selectors;

import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { organizationSelected, sessionExpired, signedOut } from './sessionSlice';

export const ALL_MARKETPLACES = 'all';

interface PreferencesState {
  /** A marketplace id, ALL_MARKETPLACES, or null before the seller has chosen. */
  marketplaceSelection: string | null;
  isPushInvitationDismissed: boolean;
}

const initialState: PreferencesState = {
  marketplaceSelection: null,
  isPushInvitationDismissed: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesRestored: (_, { payload }: PayloadAction<PreferencesState>) => payload,
    pushInvitationDismissed: (state) => {
      state.isPushInvitationDismissed = true;
    },
    marketplaceSelected: (state, { payload }: PayloadAction<string>) => {
      state.marketplaceSelection = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(
      isAnyOf(signedOut, sessionExpired, organizationSelected),
      () => initialState,
    );
  },
  selectors: {
    selectMarketplaceSelection: (state) => state.marketplaceSelection,
    selectIsPushInvitationDismissed: (state) => state.isPushInvitationDismissed,
  },
});

export const { marketplaceSelected, preferencesRestored, pushInvitationDismissed } =
  preferencesSlice.actions;
export const { selectMarketplaceSelection, selectIsPushInvitationDismissed } =
  preferencesSlice.selectors;

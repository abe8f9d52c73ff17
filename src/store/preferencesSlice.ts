import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { organizationSelected, sessionExpired, signedOut } from './sessionSlice';

export const ALL_MARKETPLACES = 'all';

interface PreferencesState {
  /** A marketplace id, ALL_MARKETPLACES, or null before the seller has chosen. */
  marketplaceSelection: string | null;
}

const initialState: PreferencesState = { marketplaceSelection: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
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
  selectors: { selectMarketplaceSelection: (state) => state.marketplaceSelection },
});

export const { marketplaceSelected } = preferencesSlice.actions;
export const { selectMarketplaceSelection } = preferencesSlice.selectors;

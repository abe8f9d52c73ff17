import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { Channel } from '@/lib/api/generated';

import { organizationSelected, sessionExpired, signedOut } from './sessionSlice';

export const ALL_MARKETPLACES = 'all';

interface PreferencesState {
  /** A marketplace id, ALL_MARKETPLACES, or null before the seller has chosen. */
  marketplaceSelection: string | null;
  isPushInvitationDismissed: boolean;
  /** The channel whose fees Scout's results use. */
  scoutChannel: Channel;
}

const initialState: PreferencesState = {
  marketplaceSelection: null,
  isPushInvitationDismissed: false,
  scoutChannel: 'FBA',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesRestored: (_, { payload }: PayloadAction<Partial<PreferencesState>>) => ({
      ...initialState,
      ...payload,
    }),
    pushInvitationDismissed: (state) => {
      state.isPushInvitationDismissed = true;
    },
    scoutChannelSelected: (state, { payload }: PayloadAction<Channel>) => {
      state.scoutChannel = payload;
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
    selectScoutChannel: (state) => state.scoutChannel,
    selectIsPushInvitationDismissed: (state) => state.isPushInvitationDismissed,
  },
});

export const {
  marketplaceSelected,
  preferencesRestored,
  pushInvitationDismissed,
  scoutChannelSelected,
} = preferencesSlice.actions;
export const { selectMarketplaceSelection, selectIsPushInvitationDismissed, selectScoutChannel } =
  preferencesSlice.selectors;

import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { ComparisonKind, PeriodSelection } from '@/lib/dates/periods';
import type { ChannelFilter } from '@/lib/sales/totals';

import { organizationSelected, sessionExpired, signedOut } from './sessionSlice';

export interface SalesFiltersState {
  /** Null until the seller chooses a period. */
  period: PeriodSelection | null;
  channel: ChannelFilter;
  isComparing: boolean;
  comparisonKind: ComparisonKind;
}

const initialState: SalesFiltersState = {
  period: null,
  channel: 'all',
  isComparing: true,
  comparisonKind: 'previous',
};

export const salesFiltersSlice = createSlice({
  name: 'salesFilters',
  initialState,
  reducers: {
    salesFiltersChanged: (state, { payload }: PayloadAction<Partial<SalesFiltersState>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addMatcher(
      isAnyOf(signedOut, sessionExpired, organizationSelected),
      () => initialState,
    );
  },
  selectors: { selectSalesFilters: (state) => state },
});

export const { salesFiltersChanged } = salesFiltersSlice.actions;
export const { selectSalesFilters } = salesFiltersSlice.selectors;

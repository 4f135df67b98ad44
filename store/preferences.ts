// Choices that belong to the device and survive a restart.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ListListingsApiArg } from '../api/generated';
import type { PinSort } from './collection/pinLists';
import type { Condition } from './collection/types';
import { endSession, expireSession } from './session';

export type Appearance = 'system' | 'light' | 'dark';
export type CollectionSegment = 'owned' | 'boards' | 'wishlist' | 'forTrade' | 'missing';

export type MarketFilters = Pick<
  ListListingsApiArg,
  'minPriceCents' | 'maxPriceCents' | 'condition' | 'country' | 'shipping' | 'sort'
>;

export interface PreferencesState {
  appearance: Appearance;
  recentSearches: string[];
  /** The last choices in the Add to collection sheet. */
  lastCondition: Condition;
  lastBoardIds: string[];
  collectionSegment: CollectionSegment;
  collectionSort: PinSort;
  marketFilters: MarketFilters;
}

export const defaultPreferences: PreferencesState = {
  appearance: 'system',
  recentSearches: [],
  lastCondition: 'new',
  lastBoardIds: [],
  collectionSegment: 'owned',
  collectionSort: 'recent',
  marketFilters: {},
};

const MAX_RECENT_SEARCH_COUNT = 8;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: defaultPreferences,
  reducers: {
    updatePreferences: (state, { payload }: PayloadAction<Partial<PreferencesState>>) => ({
      ...state,
      ...payload,
    }),
    recordSearch(state, { payload: query }: PayloadAction<string>) {
      const otherSearches = state.recentSearches.filter(
        (search) => search.toLowerCase() !== query.toLowerCase(),
      );
      state.recentSearches = [query, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(endSession, (state) => ({ ...defaultPreferences, appearance: state.appearance }));
    // The same collector usually signs in again, so only what another account must not see is cleared.
    builder.addCase(expireSession, (state) => ({ ...state, recentSearches: [] }));
  },
  selectors: { selectPreferences: (state) => state },
});

export const { updatePreferences, recordSearch } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;

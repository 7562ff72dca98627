import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SearchSort } from '@/services/api/generated';
import type { DateRange } from '@/utils/dateSelection';
import type { ListingFilters, SearchCriteria, SearchPlace } from '@/utils/searchCriteria';

const MAX_RECENT_PLACE_COUNT = 4;

interface SearchState extends SearchCriteria {
  sort: SearchSort;
  recentPlaces: SearchPlace[];
}

const initialState: SearchState = {
  place: null,
  dates: null,
  kind: 'all',
  filters: {},
  sort: 'nearest',
  recentPlaces: [],
};

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    placeChanged(state, { payload: place }: PayloadAction<SearchPlace | null>) {
      // A price range has no meaning in another currency.
      if (place?.currency !== state.place?.currency) {
        delete state.filters.minPrice;
        delete state.filters.maxPrice;
      }
      state.place = place;
    },
    recentPlaceAdded(state, { payload: place }: PayloadAction<SearchPlace>) {
      const otherPlaces = state.recentPlaces.filter(({ label }) => label !== place.label);
      state.recentPlaces = [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT);
    },
    datesChanged(state, action: PayloadAction<DateRange | null>) {
      state.dates = action.payload;
    },
    kindChanged(state, action: PayloadAction<SearchCriteria['kind']>) {
      state.kind = action.payload;
    },
    filtersChanged(state, action: PayloadAction<ListingFilters>) {
      state.filters = action.payload;
    },
    sortChanged(state, action: PayloadAction<SearchSort>) {
      state.sort = action.payload;
    },
  },
  selectors: {
    selectSearch: (state) => state,
  },
});

export const {
  placeChanged,
  recentPlaceAdded,
  datesChanged,
  kindChanged,
  filtersChanged,
  sortChanged,
} = searchSlice.actions;
export const { selectSearch } = searchSlice.selectors;

import {
  generatedApi,
  type AvailabilityAlertPage,
  type ListingCardPage,
  type SearchListingsApiArg,
  type SearchPage,
} from './generated';
import { definePagedQuery, type Cursor } from './pagination';

function setListingSaved(listingId: string, isSaved: boolean) {
  return generatedApi.util.updateQueryData('getSavedListingIds', undefined, (saved) => {
    saved.listingIds = saved.listingIds.filter((id) => id !== listingId);
    if (isSaved) saved.listingIds.push(listingId);
  });
}

const searchApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      saveListing: {
        onQueryStarted({ listingId }, { dispatch, queryFulfilled }) {
          queryFulfilled.catch(dispatch(setListingSaved(listingId, true)).undo);
        },
      },
      unsaveListing: {
        onQueryStarted({ listingId }, { dispatch, queryFulfilled }) {
          queryFulfilled.catch(dispatch(setListingSaved(listingId, false)).undo);
        },
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      searchListingPages: build.infiniteQuery<SearchPage, SearchListingsApiArg, Cursor>({
        ...definePagedQuery((params: SearchListingsApiArg) => ({ url: '/listings', params })),
        providesTags: ['Search', 'Listings', 'Availability'],
      }),
      listSavedListingPages: build.infiniteQuery<ListingCardPage, void, Cursor>({
        ...definePagedQuery<void>(() => ({ url: '/me/saved-listings' })),
        providesTags: ['SavedListings'],
      }),
      listAlertPages: build.infiniteQuery<AvailabilityAlertPage, void, Cursor>({
        ...definePagedQuery<void>(() => ({ url: '/me/availability-alerts' })),
        providesTags: ['Alerts'],
      }),
    }),
  });

export const {
  useCreateAvailabilityAlertMutation,
  useDeleteAvailabilityAlertMutation,
  useGetAlternativeDatesQuery,
  useGetListingQuery,
  useGetMapMarkersQuery,
  useGetSavedListingIdsQuery,
  useGetUnavailabilityQuery,
  useLazyGetNearestPlaceQuery,
  useListAlertPagesInfiniteQuery,
  useListSavedListingPagesInfiniteQuery,
  useSaveListingMutation,
  useSearchListingPagesInfiniteQuery,
  useSearchListingsQuery,
  useSearchPlacesQuery,
  useUnsaveListingMutation,
} = searchApi;

import { generatedApi, type ListingState, type OwnedListingPage } from './generated';
import { definePagedQuery, type Cursor } from './pagination';

interface ListingFilter {
  state: ListingState | null;
}

export const listingsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      // The settings that a listing holds decide its bookable dates.
      updateListing: { invalidatesTags: ['Listings', 'Availability'] },
      deleteListing: { invalidatesTags: ['Listings', 'Bookings'] },
      getOwnerCalendar: { providesTags: ['Availability', 'Bookings'] },
      getEarningEstimate: { providesTags: [] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listMyListingPages: build.infiniteQuery<OwnedListingPage, ListingFilter, Cursor>({
        ...definePagedQuery(({ state }: ListingFilter) => ({
          url: '/me/listings',
          params: { state },
        })),
        providesTags: ['Listings', 'Bookings'],
      }),
    }),
  });

export const {
  useBlockDatesMutation,
  useCreateListingMutation,
  useDeleteListingMutation,
  useGetEarningEstimateQuery,
  useGetMyListingQuery,
  useGetOwnerCalendarQuery,
  useListMyListingPagesInfiniteQuery,
  usePauseListingMutation,
  useResumeListingMutation,
  useSubmitListingMutation,
  useUnblockDatesMutation,
  useUpdateListingMutation,
} = listingsApi;

import { generatedApi, type BookingPage, type BookingSegment, type Role } from './generated';
import { definePagedQuery, type Cursor } from './pagination';

interface BookingFilter {
  role: Role;
  segment: BookingSegment;
}

const bookingsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      // A quote names the licence that the profile lacks. Neither amount may come from a cache.
      getQuote: { providesTags: ['Me'], keepUnusedDataFor: 0 },
      getCancellationPreview: { keepUnusedDataFor: 0 },
      payBooking: { invalidatesTags: ['Bookings', 'Availability'] },
      acceptBooking: { invalidatesTags: ['Bookings', 'Availability'] },
      cancelBooking: { invalidatesTags: ['Bookings', 'Availability', 'Earnings'] },
      acceptWeatherCancellation: { invalidatesTags: ['Bookings', 'Availability'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listBookingPages: build.infiniteQuery<BookingPage, BookingFilter, Cursor>({
        ...definePagedQuery((filter: BookingFilter) => ({
          url: '/bookings',
          params: { ...filter },
        })),
        providesTags: ['Bookings'],
      }),
    }),
  });

export const {
  useAcceptBookingMutation,
  useAcceptWeatherCancellationMutation,
  useCancelBookingMutation,
  useCreateBookingMutation,
  useDeclineBookingMutation,
  useDismissWeatherCancellationMutation,
  useGetBookingCountsQuery,
  useGetBookingQuery,
  useLazyGetCancellationPreviewQuery,
  useGetQuoteQuery,
  useGetReceiptQuery,
  useListBookingPagesInfiniteQuery,
  usePayBookingMutation,
  useProposeWeatherCancellationMutation,
  useReplaceDepositCardMutation,
} = bookingsApi;

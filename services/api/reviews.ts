import {
  generatedApi,
  type ListListingReviewsApiArg,
  type ListUserReviewsApiArg,
  type ReviewPage,
} from './generated';
import { definePagedQuery, type Cursor } from './pagination';

const reviewsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      createReview: { invalidatesTags: ['Bookings', 'Reviews'] },
      // The server announces the other party's review as a change of the booking.
      getTripReviews: { providesTags: ['Bookings', 'Reviews'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listListingReviewPages: build.infiniteQuery<ReviewPage, ListListingReviewsApiArg, Cursor>({
        ...definePagedQuery(({ listingId }: ListListingReviewsApiArg) => ({
          url: `/listings/${listingId}/reviews`,
        })),
        providesTags: ['Reviews'],
      }),
      listUserReviewPages: build.infiniteQuery<ReviewPage, ListUserReviewsApiArg, Cursor>({
        ...definePagedQuery(({ userId, role }: ListUserReviewsApiArg) => ({
          url: `/users/${userId}/reviews`,
          params: { role },
        })),
        providesTags: ['Reviews'],
      }),
    }),
  });

export const {
  useCreateReviewMutation,
  useGetListingReviewSummaryQuery,
  useGetTripReviewsQuery,
  useGetUserProfileQuery,
  useListListingReviewPagesInfiniteQuery,
  useListUserReviewPagesInfiniteQuery,
} = reviewsApi;

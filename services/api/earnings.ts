import { generatedApi, type PayoutPage, type TripEarningPage } from './generated';
import { definePagedQuery, type Cursor } from './pagination';

const earningsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      createPayoutAccountLink: { invalidatesTags: [] },
      getSuperOwnerProgress: { providesTags: ['SuperOwner', 'Bookings'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listPayoutPages: build.infiniteQuery<PayoutPage, void, Cursor>({
        ...definePagedQuery<void>(() => ({ url: '/payouts' })),
        providesTags: ['Earnings'],
      }),
      listTripEarningPages: build.infiniteQuery<TripEarningPage, void, Cursor>({
        ...definePagedQuery<void>(() => ({ url: '/earnings/trips' })),
        providesTags: ['Earnings'],
      }),
    }),
  });

export const {
  useCreatePayoutAccountLinkMutation,
  useCreatePayoutMutation,
  useGetEarningsQuery,
  useGetSuperOwnerProgressQuery,
  useListEarningMonthsQuery,
  useListPayoutPagesInfiniteQuery,
  useListTripEarningPagesInfiniteQuery,
  useListTripEarningsQuery,
  useSyncPayoutAccountMutation,
} = earningsApi;

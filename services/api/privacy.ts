import { generatedApi, type BlockedUserPage } from './generated';
import { definePagedQuery, type Cursor } from './pagination';

const privacyApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      requestDeletion: { invalidatesTags: ['Deletion', 'Me', 'Listings', 'Bookings'] },
      withdrawDeletion: { invalidatesTags: ['Deletion', 'Me'] },
      blockUser: { invalidatesTags: ['Blocks', 'Search'] },
      unblockUser: { invalidatesTags: ['Blocks', 'Search'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listBlockedUserPages: build.infiniteQuery<BlockedUserPage, void, Cursor>({
        ...definePagedQuery<void>(() => ({ url: '/me/blocks' })),
        providesTags: ['Blocks'],
      }),
    }),
  });

export const {
  useBlockUserMutation,
  useGetDeletionStatusQuery,
  useListBlockedUserPagesInfiniteQuery,
  useReportAbuseMutation,
  useRequestDeletionMutation,
  useUnblockUserMutation,
  useWithdrawDeletionMutation,
} = privacyApi;

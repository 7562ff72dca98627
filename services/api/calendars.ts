import type { LocalFile } from '@/services/device/types';

import { generatedApi, type CalendarSync } from './generated';

const BLOCK_CHANGE = { invalidatesTags: ['Calendars', 'Availability'] } as const;

const calendarsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      // Its conflicts end when the trip is cancelled.
      getCalendarSync: { providesTags: ['Calendars', 'Bookings'] },
      subscribeToCalendar: BLOCK_CHANGE,
      syncCalendar: BLOCK_CHANGE,
      removeCalendar: BLOCK_CHANGE,
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      uploadCalendar: build.mutation<CalendarSync, { listingId: string; file: LocalFile }>({
        ...BLOCK_CHANGE,
        query: ({ listingId, file }) => ({
          url: `/listings/${listingId}/calendar-imports`,
          method: 'POST',
          upload: { file },
        }),
      }),
    }),
  });

export const {
  useCreateCalendarExportMutation,
  useGetCalendarSyncQuery,
  useRemoveCalendarMutation,
  useRevokeCalendarExportMutation,
  useSubscribeToCalendarMutation,
  useSyncCalendarMutation,
  useUploadCalendarMutation,
} = calendarsApi;

import type { LocalFile } from '@/services/device/types';

import type { ApiDependencies } from './baseQuery';
import { generatedApi, type CalendarSync } from './generated';
import { buildFormData } from './multipart';

const BLOCK_CHANGE = { invalidatesTags: ['Calendars', 'Availability'] } as const;

const calendarsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      subscribeToCalendar: BLOCK_CHANGE,
      syncCalendar: BLOCK_CHANGE,
      removeCalendar: BLOCK_CHANGE,
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      uploadCalendar: build.mutation<CalendarSync, { listingId: string; file: LocalFile }>({
        ...BLOCK_CHANGE,
        async queryFn({ listingId, file }, { extra }, _extraOptions, sendRequest) {
          const result = await sendRequest({
            url: `/listings/${listingId}/calendar-imports`,
            method: 'POST',
            body: await buildFormData((extra as ApiDependencies).device.files, file),
          });
          return result.error ? { error: result.error } : { data: result.data as CalendarSync };
        },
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

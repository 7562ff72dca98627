import { generatedApi, type DamageRecordPage, type ListDamageRecordsApiArg } from './generated';
import { definePagedQuery, type Cursor } from './pagination';

const handoversApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      checkIn: { invalidatesTags: ['Bookings'] },
      checkOut: { invalidatesTags: ['Bookings', 'Earnings', 'Handovers'] },
      // The server announces the other party's photos as a change of the booking.
      getHandovers: {
        providesTags: ['Bookings', 'Handovers'],
        // A handover that a restart interrupted must still open without a signal.
        keepUnusedDataFor: Infinity,
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listDamageRecordPages: build.infiniteQuery<DamageRecordPage, ListDamageRecordsApiArg, Cursor>(
        {
          ...definePagedQuery(({ listingId, isRepaired }: ListDamageRecordsApiArg) => ({
            url: `/listings/${listingId}/damage-records`,
            params: { isRepaired },
          })),
          providesTags: ['Handovers'],
        },
      ),
    }),
  });

export const {
  useAddHandoverPhotosMutation,
  useCheckInMutation,
  useCheckOutMutation,
  useGetHandoversQuery,
  useLazyGetBookingAtTimeQuery,
  useListDamageRecordPagesInfiniteQuery,
  useUpdateDamageRecordMutation,
} = handoversApi;

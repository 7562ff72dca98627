import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { z } from 'zod';

import { useSearchCriteria } from '@/hooks/explore/useSearchCriteria';
import { useGetQuoteQuery } from '@/services/api/bookings';
import { generatedApi } from '@/services/api/generated';
import { useGetAlternativeDatesQuery, useGetListingQuery } from '@/services/api/search';
import { useAppDispatch } from '@/stores/hooks';
import { datesChanged } from '@/stores/searchSlice';
import type { DateRange } from '@/utils/dateSelection';

const linkedDatesSchema = z
  .object({ startDate: z.iso.date(), endDate: z.iso.date() })
  .refine(({ startDate, endDate }) => startDate <= endDate);

/** Loads a listing and what the searched dates mean for it. Dates in a link replace the searched ones. */
export function useListingDetail({
  listingId,
  startDate,
  endDate,
}: { listingId: string } & Partial<DateRange>) {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const linkedDates = linkedDatesSchema.safeParse({ startDate, endDate }).data;
    if (linkedDates) dispatch(datesChanged(linkedDates));
  }, [dispatch, startDate, endDate]);

  const { dates } = useSearchCriteria();
  const query = useGetListingQuery({ listingId });
  const trip = dates && query.currentData?.isOwn === false ? { listingId, ...dates } : skipToken;
  const { currentData: alternatives } = useGetAlternativeDatesQuery(trip);
  const { currentData: quote } = useGetQuoteQuery(alternatives?.isAvailable ? trip : skipToken);

  function refetchAll() {
    dispatch(generatedApi.util.invalidateTags(['Availability', 'Reviews']));
    return query.refetch();
  }

  return {
    query,
    refetchAll,
    dates,
    total: quote?.total,
    /** Present only when the searched dates cannot be booked. */
    alternatives: alternatives?.isAvailable === false ? alternatives : undefined,
  };
}

import { useMemo } from 'react';

import { useGetUnavailabilityQuery } from '@/services/api/search';
import type { DateRange } from '@/utils/dateSelection';
import { indexTripOptions, isRangeBookable } from '@/utils/tripOptions';

import { useSearchCriteria } from './useSearchCriteria';

/** Loads the trips that a listing can take. `bookableDates` is the search's dates, if it is one of them. */
export function useTripCalendar(listingId: string) {
  const { dates } = useSearchCriteria();
  const query = useGetUnavailabilityQuery({ listingId });
  const options = query.currentData?.tripOptions;
  const tripOptions = useMemo(() => indexTripOptions(options ?? []), [options]);
  const bookableDates: DateRange | null =
    dates && isRangeBookable(tripOptions, dates) ? dates : null;
  return { query, tripOptions, bookableDates, lastDate: options?.at(-1)?.latestEndDate };
}

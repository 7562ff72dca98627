import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { toast } from 'sonner-native';

import { availabilityStrings as strings } from '@/constants/strings/availability';
import { getErrorMessage } from '@/services/api/errors';
import type { OwnerCalendarEntry } from '@/services/api/generated';
import {
  listingsApi,
  useBlockDatesMutation,
  useGetOwnerCalendarQuery,
  useUnblockDatesMutation,
} from '@/services/api/listings';
import { useAppDispatch } from '@/stores/hooks';
import { formatDateRange, listDatesInRange } from '@/utils/calendarDates';
import {
  EMPTY_SELECTION,
  getSelectedRange,
  isDateSelected,
  selectDay,
  type DateSelection,
} from '@/utils/dateSelection';

/** Of several entries on one date, the day shows the first of these kinds. */
const KIND_PRIORITY = ['booking', 'block', 'imported_block'] as const;

function findEntry(entries: OwnerCalendarEntry[], date: string): OwnerCalendarEntry | undefined {
  const entriesOnDate = entries.filter((entry) => isDateSelected(entry, date));
  // Entries are in order of start date, so a turnaround day belongs to the trip that starts on it.
  return KIND_PRIORITY.map((kind) => entriesOnDate.findLast((entry) => entry.kind === kind)).find(
    Boolean,
  );
}

export function useOwnerCalendar(listingId: string) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const query = useGetOwnerCalendarQuery({ listingId });
  const [blockDates, blocking] = useBlockDatesMutation();
  const [unblockDates, unblocking] = useUnblockDatesMutation();
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const [errorMessage, setErrorMessage] = useState<string>();

  const getEntry = (date: string) => findEntry(query.currentData?.items ?? [], date);
  const range = getSelectedRange(selection);
  const selectedDates = range ? listDatesInRange(range.startDate, range.endDate) : [];
  const selectedKinds = new Set(selectedDates.map((date) => getEntry(date)?.kind ?? 'free'));

  function changeSelection(nextSelection: DateSelection): void {
    setSelection(nextSelection);
    setErrorMessage(undefined);
  }

  function pressDay(date: string): void {
    const bookingId = getEntry(date)?.bookingId;
    if (bookingId) navigation.navigate('TripDetail', { bookingId });
    else changeSelection(selectDay(selection, date));
  }

  async function setBlocked(isBlocked: boolean): Promise<void> {
    if (!range) return;
    try {
      const changeDates = isBlocked ? blockDates : unblockDates;
      const value = await changeDates({ listingId, blockDates: range }).unwrap();
      // Marks the days in the same render that clears the selection.
      dispatch(
        listingsApi.util.upsertQueryEntries([
          { endpointName: 'getOwnerCalendar', arg: { listingId }, value },
        ]),
      );
      const dates = formatDateRange(range.startDate, range.endDate);
      toast.success(isBlocked ? strings.blocked(dates) : strings.unblocked(dates));
      changeSelection(EMPTY_SELECTION);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return {
    query,
    selection,
    range,
    dayCount: selectedDates.length,
    selectedKinds,
    errorMessage,
    isBlocking: blocking.isLoading,
    isUnblocking: unblocking.isLoading,
    getEntry,
    pressDay,
    clearSelection: () => changeSelection(EMPTY_SELECTION),
    setBlocked,
  };
}

export type OwnerCalendarState = ReturnType<typeof useOwnerCalendar>;

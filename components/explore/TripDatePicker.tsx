import { useState } from 'react';

import { CalendarSkeleton, QueryView, RangeCalendar } from '@/components/ui';
import { dateStrings } from '@/constants/strings/explore';
import { useTripCalendar } from '@/hooks/explore/useTripCalendar';
import { useGetListingQuery } from '@/services/api/search';
import { formatTimeOfDay } from '@/utils/calendarDates';
import {
  EMPTY_SELECTION,
  getSelectedRange,
  type DateRange,
  type DateSelection,
} from '@/utils/dateSelection';
import { getTown } from '@/utils/listingFacts';
import { pluralize } from '@/utils/text';
import { isRangeBookable, selectTripDay } from '@/utils/tripOptions';

import { DatePickerLayout } from './DatePickerLayout';

interface TripDatePickerProps {
  listingId: string;
  /** Opens the calendar with this pick-up day selected. */
  startDate?: string;
  isRequired: boolean;
  onSubmit: (dates: DateRange | null) => void;
}

/** Picks dates among the trips that one listing can take. */
export function TripDatePicker({
  listingId,
  startDate,
  isRequired,
  onSubmit,
}: TripDatePickerProps) {
  const { query, tripOptions, bookableDates, lastDate } = useTripCalendar(listingId);
  const { currentData: listing } = useGetListingQuery({ listingId });
  const [editedSelection, setEditedSelection] = useState<DateSelection | null>(
    startDate ? { startDate, endDate: null } : null,
  );
  const selection = editedSelection ?? bookableDates ?? EMPTY_SELECTION;
  const dates = getSelectedRange(selection);
  const minimumDays = query.currentData?.minimumDays ?? 1;

  function getHint(): string {
    if (selection.startDate === null) return dateStrings.chooseStart;
    if (selection.endDate === null) {
      return minimumDays > 1
        ? dateStrings.chooseEndWithMinimum(pluralize(minimumDays, 'day'))
        : dateStrings.chooseEnd;
    }
    if (!listing) return '';

    return dateStrings.pickUp(formatTimeOfDay(listing.handoverTime), getTown(listing));
  }

  return (
    <DatePickerLayout
      selection={selection}
      hint={getHint()}
      canSubmit={
        dates ? isRangeBookable(tripOptions, dates) : !isRequired && query.currentData !== undefined
      }
      onClear={() => setEditedSelection(EMPTY_SELECTION)}
      onSubmit={() => onSubmit(dates)}
    >
      <QueryView query={query} skeleton={<CalendarSkeleton />}>
        {({ today }) => (
          <RangeCalendar
            range={selection}
            minDate={today}
            maxDate={lastDate ?? today}
            isDayDisabled={(date) => selectTripDay(tripOptions, selection, date) === null}
            onPressDay={(date) => setEditedSelection(selectTripDay(tripOptions, selection, date))}
          />
        )}
      </QueryView>
    </DatePickerLayout>
  );
}

import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { RangeCalendar } from '@/components/ui';
import { dateStrings } from '@/constants/strings/explore';
import { useSearchCriteria } from '@/hooks/explore/useSearchCriteria';
import { useToday } from '@/hooks/useToday';
import { toApiError } from '@/services/api/errors';
import { useSearchListingsQuery } from '@/services/api/search';
import { addCalendarMonths } from '@/utils/calendarMonths';
import {
  EMPTY_SELECTION,
  getSelectedRange,
  selectDay,
  type DateRange,
} from '@/utils/dateSelection';
import { buildSearchParameters, formatMatchCount } from '@/utils/searchCriteria';

import { DatePickerLayout } from './DatePickerLayout';

const MONTH_COUNT = 12;

/** Picks dates for any listing. A trial search counts the matches and validates the range. */
export function SearchDatePicker({ onSubmit }: { onSubmit: (dates: DateRange | null) => void }) {
  const criteria = useSearchCriteria();
  const [selection, setSelection] = useState(criteria.dates ?? EMPTY_SELECTION);
  const dates = getSelectedRange(selection);
  const trial = useSearchListingsQuery(
    selection.endDate === null ? skipToken : buildSearchParameters({ ...criteria, dates }),
  );
  const error = trial.isError ? toApiError(trial.error) : null;
  const refusal = error?.status === 422 ? error.message : null;
  const today = useToday();

  function getHint(): string {
    if (selection.startDate === null) return dateStrings.chooseStart;
    if (selection.endDate === null) return dateStrings.chooseEnd;
    if (error) return error.message;
    return trial.currentData
      ? dateStrings.matches(formatMatchCount(trial.currentData.matchCount ?? 0))
      : dateStrings.checking;
  }

  return (
    <DatePickerLayout
      selection={selection}
      hint={getHint()}
      isHintError={refusal !== null}
      canSubmit={refusal === null && !trial.isFetching}
      onClear={() => setSelection(EMPTY_SELECTION)}
      onSubmit={() => onSubmit(dates)}
    >
      <RangeCalendar
        range={selection}
        minDate={today}
        maxDate={addCalendarMonths(today, MONTH_COUNT)}
        onPressDay={(date) => setSelection(selectDay(selection, date))}
      />
    </DatePickerLayout>
  );
}

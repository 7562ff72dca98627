import { countDaysBetween, formatDateRange } from './calendarDates';
import { joinFacts, pluralize } from './text';

/** A range of calendar dates, both included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** A range that is being chosen: empty, a start alone, or complete. */
export interface DateSelection {
  startDate: string | null;
  endDate: string | null;
}

export const EMPTY_SELECTION: DateSelection = { startDate: null, endDate: null };

/** A press on or after an open start completes the range. Any other press starts a new one. */
export function selectDay({ startDate, endDate }: DateSelection, date: string): DateSelection {
  const isCompleting = startDate !== null && endDate === null && date >= startDate;
  return isCompleting ? { startDate, endDate: date } : { startDate: date, endDate: null };
}

export function isDateSelected({ startDate, endDate }: DateSelection, date: string): boolean {
  return startDate !== null && date >= startDate && date <= (endDate ?? startDate);
}

/** A start without an end is a range of one date. */
export function getSelectedRange({ startDate, endDate }: DateSelection): DateRange | null {
  return startDate === null ? null : { startDate, endDate: endDate ?? startDate };
}

/** "Mar 12 – 15 · 3 days". A trip that ends on its start date counts as one day. */
export function formatTripDates({ startDate, endDate }: DateRange): string {
  const dayCount = Math.max(1, countDaysBetween(startDate, endDate));
  return joinFacts(formatDateRange(startDate, endDate), pluralize(dayCount, 'day'));
}

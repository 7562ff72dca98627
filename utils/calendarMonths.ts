import { addMonths } from 'date-fns/addMonths';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { getCalendars } from 'expo-localization';

import { addCalendarDays, formatCalendarDate, toCalendarDate, toLocalDate } from './calendarDates';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
const REFERENCE_SUNDAY = '2000-01-02';

/** Returns the device's first day of the week, where 0 is Sunday. */
function getFirstWeekday(): (typeof WEEKDAYS)[number] {
  // expo-localization counts from 1 for Sunday.
  return WEEKDAYS[(getCalendars()[0].firstWeekday ?? 1) - 1] ?? 0;
}

export function listWeekdayInitials(): string[] {
  const firstDate = addCalendarDays(REFERENCE_SUNDAY, getFirstWeekday());
  return WEEKDAYS.map((offset) =>
    formatCalendarDate(addCalendarDays(firstDate, offset), { weekday: 'narrow' }),
  );
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function addCalendarMonths(date: string, monthCount: number): string {
  return toCalendarDate(addMonths(toLocalDate(date), monthCount));
}

/** Lists the first day of each month from that of `startDate` to that of `endDate`. */
export function listMonths(startDate: string, endDate: string): string[] {
  return eachMonthOfInterval({ start: toLocalDate(startDate), end: toLocalDate(endDate) }).map(
    toCalendarDate,
  );
}

export function countWeeksInMonth(date: string): number {
  return getWeeksInMonth(toLocalDate(date), { weekStartsOn: getFirstWeekday() });
}

/** Lists the weeks of the month that contains `date`, with null for the days of other months. */
export function listWeeks(date: string): (string | null)[][] {
  const monthStart = getMonthStart(date);
  const firstDate = toCalendarDate(
    startOfWeek(toLocalDate(monthStart), { weekStartsOn: getFirstWeekday() }),
  );
  return Array.from({ length: countWeeksInMonth(date) }, (_, weekIndex) =>
    WEEKDAYS.map((offset) => {
      const day = addCalendarDays(firstDate, weekIndex * WEEKDAYS.length + offset);
      return getMonthStart(day) === monthStart ? day : null;
    }),
  );
}

/**
 * A calendar date is a `YYYY-MM-DD` string with no time zone. It is parsed and formatted in one
 * fixed zone, so the device's zone never shifts it, and two dates compare correctly as strings.
 */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { formatWithOptions } from './dateFormat';

const MONTH_AND_DAY = { month: 'short', day: 'numeric' } as const;

/** Returns the calendar date that `localDate` has on the device, as a date picker reports it. */
export function toCalendarDate(localDate: Date): string {
  return formatISO(localDate, { representation: 'date' });
}

/** Returns midnight of `date` on the device, as a date picker expects it. */
export function toLocalDate(date: string): Date {
  return parseISO(date);
}

/** Returns the calendar date of `instant` in `timeZone`, which defaults to the device's. */
export function getDateInZone(instant: string | number | Date, timeZone?: string): string {
  const options = { year: 'numeric', month: '2-digit', day: '2-digit', timeZone } as const;
  const [month, day, year] = formatWithOptions(new Date(instant), options, 'en-US').split('/');
  return `${year}-${month}-${day}`;
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

/** Lists the dates from `startDate` to `endDate`, both included. */
export function listDatesInRange(startDate: string, endDate: string): string[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, offset) =>
    addCalendarDays(startDate, offset),
  );
}

/** A date-only ISO string (`YYYY-MM-DD` or `YYYY-MM`) is parsed as UTC by the language standard. */
export function formatCalendarDate(
  date: string,
  options: Intl.DateTimeFormatOptions,
  locale?: string,
): string {
  return formatWithOptions(new Date(date), { ...options, timeZone: 'UTC' }, locale);
}

/** "Mar 12" */
export function formatDate(date: string): string {
  return formatCalendarDate(date, MONTH_AND_DAY);
}

/** "Fri, Mar 12" */
export function formatWeekdayDate(date: string): string {
  return formatCalendarDate(date, { weekday: 'short', ...MONTH_AND_DAY });
}

/** "March 12, 2027" */
export function formatLongDate(date: string): string {
  return formatCalendarDate(date, { year: 'numeric', month: 'long', day: 'numeric' });
}

/** "Friday, March 12, 2027" */
export function formatFullDate(date: string): string {
  return formatCalendarDate(date, {
    weekday: 'long',
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
}

/** "March 2027" */
export function formatMonth(date: string): string {
  return formatCalendarDate(date, { year: 'numeric', month: 'long' });
}

/** "Mar" */
export function formatShortMonth(date: string): string {
  return formatCalendarDate(date, { month: 'short' });
}

/** "Mar 12 – 15", or "12 – 15 Mar" where the day comes first. Hermes has no `formatRange`. */
export function formatDateRange(startDate: string, endDate: string, locale?: string): string {
  const start = formatCalendarDate(startDate, MONTH_AND_DAY, locale);
  const end = formatCalendarDate(endDate, MONTH_AND_DAY, locale);
  if (startDate === endDate) return start;
  if (startDate.slice(0, 7) !== endDate.slice(0, 7)) return `${start} – ${end}`;

  const formatDay = (date: string) => formatCalendarDate(date, { day: 'numeric' }, locale);
  const isDayFirst = formatCalendarDate('2000-12-31', MONTH_AND_DAY, locale).startsWith('31');
  return isDayFirst ? `${formatDay(startDate)} – ${end}` : `${start} – ${formatDay(endDate)}`;
}

/** Formats a wall-clock `time` of the form `HH:mm` or `HH:mm:ss`: "10:00 AM". */
export function formatTimeOfDay(time: string): string {
  return formatCalendarDate(`2000-01-01T${time}Z`, { hour: 'numeric', minute: '2-digit' });
}

/** Formats instants in `timeZone`, usually the listing's. The default is the device's zone. */
import { commonStrings } from '@/constants/strings/common';

import { countDaysBetween, formatCalendarDate, formatDate, getDateInZone } from './calendarDates';
import { formatWithOptions } from './dateFormat';
import { pluralize } from './text';

type Instant = string | number | Date;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** "10:00 AM" */
export function formatTime(instant: Instant, timeZone?: string): string {
  return formatWithOptions(new Date(instant), { hour: 'numeric', minute: '2-digit', timeZone });
}

/** "Mar 1" */
export function formatInstantDate(instant: Instant, timeZone?: string): string {
  return formatDate(getDateInZone(instant, timeZone));
}

/** "Mar 10, 10:00 AM" */
export function formatDateTime(instant: Instant, timeZone?: string): string {
  return `${formatInstantDate(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** "Fri, Mar 12, 10:00 AM" */
export function formatWeekdayDateTime(instant: Instant, timeZone?: string): string {
  const date = formatWithOptions(new Date(instant), {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    timeZone,
  });
  return `${date}, ${formatTime(instant, timeZone)}`;
}

/** "35 min", "21 h" or "2 days". Rounds down, so that a deadline is never overstated. */
export function formatDuration(durationMs: number): string {
  if (durationMs >= 2 * DAY_MS) return pluralize(Math.floor(durationMs / DAY_MS), 'day');
  if (durationMs >= HOUR_MS) return `${Math.floor(durationMs / HOUR_MS)} h`;
  return `${Math.max(1, Math.floor(durationMs / MINUTE_MS))} min`;
}

/** "21 h left" */
export function formatTimeLeft(deadline: Instant, now: Instant): string {
  const remainingMs = new Date(deadline).getTime() - new Date(now).getTime();
  return remainingMs > 0
    ? commonStrings.timeLeft(formatDuration(remainingMs))
    : commonStrings.noTimeLeft;
}

/** "Today", "Yesterday", "Mon" within the last week, then "Feb 21", with the year if it differs. */
export function formatRelativeDay(instant: Instant, now: Instant): string {
  const date = getDateInZone(instant);
  const today = getDateInZone(now);
  const daysAgo = countDaysBetween(date, today);
  if (daysAgo <= 0) return commonStrings.today;
  if (daysAgo === 1) return commonStrings.yesterday;
  if (daysAgo < 7) return formatCalendarDate(date, { weekday: 'short' });
  const year = date.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
  return formatCalendarDate(date, { year, month: 'short', day: 'numeric' });
}

/** The time for an instant of today, and otherwise the relative day. */
export function formatListTimestamp(instant: Instant, now: Instant): string {
  return getDateInZone(instant) >= getDateInZone(now)
    ? formatTime(instant)
    : formatRelativeDay(instant, now);
}

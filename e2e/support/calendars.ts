import { randomUUID } from 'node:crypto';

import type { ApiClient } from './api';

/** Builds a calendar with one all-day event. `endDate` is exclusive, as DTEND is. */
export function buildCalendar(startDate: string, endDate: string): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:Other platform',
    'BEGIN:VEVENT',
    'UID:stay',
    `DTSTART;VALUE=DATE:${startDate.replaceAll('-', '')}`,
    `DTEND;VALUE=DATE:${endDate.replaceAll('-', '')}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ].join('\r\n');
}

/** Publishes `body` on the dev entry's stand-in network, and returns its URL. */
export async function publishFeed(devApi: ApiClient, body: string): Promise<string> {
  const url = `https://calendars.example/${randomUUID()}.ics`;
  await devApi.put('/dev/web-pages', { url, body });
  return url;
}

import type { CalendarSync, ImportedCalendar } from '@/services/api/generated';

import { defineRoute } from './routes';

export function buildImportedCalendar(overrides: Partial<ImportedCalendar> = {}): ImportedCalendar {
  return {
    id: 'calendar-1',
    name: 'calendars.example',
    isSubscription: true,
    syncedAt: '2027-03-01T12:00:00Z',
    lastError: null,
    isStale: false,
    blockCount: 2,
    ...overrides,
  };
}

export function createCalendarsStandIn() {
  const state: CalendarSync = { calendars: [], conflicts: [], exportUrl: null };
  const routes = [
    defineRoute<CalendarSync>('GET /listings/:id/calendar-sync', () => state),
    defineRoute<CalendarSync>('POST /listings/:id/calendar-feeds', () => {
      state.calendars.push(buildImportedCalendar());
      return state;
    }),
  ];
  return { state, routes };
}

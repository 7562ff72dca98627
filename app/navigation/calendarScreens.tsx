import { CalendarSyncScreen } from '@/app/owner/CalendarSyncScreen';

import { Stack } from './stack';
import type { LinkPaths } from './types';

export type CalendarParamList = {
  CalendarSync: { listingId: string };
};

export const calendarLinks: LinkPaths<CalendarParamList> = {
  CalendarSync: 'listings/:listingId/calendar-sync',
};

export const calendarScreens = (
  <Stack.Group>
    <Stack.Screen name="CalendarSync" component={CalendarSyncScreen} />
  </Stack.Group>
);

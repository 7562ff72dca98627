import { ListingWizardScreen } from '@/app/listing-wizard/ListingWizardScreen';
import { AvailabilitySettingsScreen } from '@/app/owner/AvailabilitySettingsScreen';
import { OwnerCalendarScreen } from '@/app/owner/OwnerCalendarScreen';

import { Stack } from './stack';
import type { LinkPaths } from './types';

export type ListingParamList = {
  ListingWizard: { listingId?: string; step?: string } | undefined;
  /** The wizard hides the link to the settings, which its own form holds at that moment. */
  OwnerCalendar: { listingId: string; hidesSettings?: boolean };
  AvailabilitySettings: { listingId: string };
};

export const listingLinks: LinkPaths<ListingParamList> = {
  ListingWizard: 'my-listings/edit/:listingId?',
  OwnerCalendar: 'my-listings/:listingId/calendar',
  AvailabilitySettings: 'my-listings/:listingId/availability',
};

export const listingScreens = (
  <Stack.Group>
    <Stack.Screen name="ListingWizard" component={ListingWizardScreen} />
    <Stack.Screen name="OwnerCalendar" component={OwnerCalendarScreen} />
    <Stack.Screen name="AvailabilitySettings" component={AvailabilitySettingsScreen} />
  </Stack.Group>
);

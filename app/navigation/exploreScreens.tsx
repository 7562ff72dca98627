import { ChooseDatesScreen } from '@/app/renter/ChooseDatesScreen';
import { ListingDetailScreen } from '@/app/renter/ListingDetailScreen';
import { PlaceSearchScreen } from '@/app/renter/PlaceSearchScreen';
import { SavedListingsScreen } from '@/app/renter/SavedListingsScreen';

import { Stack } from './stack';
import type { LinkPaths } from './types';

export type ExploreParamList = {
  PlaceSearch: undefined;
  /** With `isBooking`, the chosen dates lead on to Checkout. */
  ChooseDates: { listingId: string; startDate?: string; isBooking?: boolean } | undefined;
  ListingDetail: { listingId: string; startDate?: string; endDate?: string };
  SavedListings: undefined;
};

export const exploreLinks: LinkPaths<ExploreParamList> = {
  PlaceSearch: 'places',
  ChooseDates: 'dates',
  ListingDetail: 'listings/:listingId',
  SavedListings: 'saved',
};

export const exploreScreens = (
  <Stack.Group>
    <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
    <Stack.Screen name="ChooseDates" component={ChooseDatesScreen} />
    <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
    <Stack.Screen name="SavedListings" component={SavedListingsScreen} />
  </Stack.Group>
);

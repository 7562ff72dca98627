import { Stack } from './stack';
import type { LinkPaths } from './types';

export type ExploreParamList = {
  PlaceSearch: undefined;
  ChooseDates: { listingId?: string } | undefined;
  ListingDetail: { listingId: string };
  SavedListings: undefined;
};

export const exploreLinks: LinkPaths<ExploreParamList> = {
  PlaceSearch: 'places',
  ChooseDates: 'dates',
  ListingDetail: 'listings/:listingId',
  SavedListings: 'saved',
};

export const exploreScreens = <Stack.Group>{null}</Stack.Group>;

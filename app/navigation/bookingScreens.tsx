import { Stack } from './stack';
import type { LinkPaths } from './types';

export type BookingParamList = {
  Checkout: { listingId: string; startDate: string; endDate: string };
  TripDetail: { bookingId: string };
  ReplaceCard: { bookingId: string };
  Receipt: { bookingId: string };
};

export const bookingLinks: LinkPaths<BookingParamList> = {
  Checkout: 'checkout/:listingId',
  TripDetail: 'trips/:bookingId',
  ReplaceCard: 'trips/:bookingId/card',
  Receipt: 'trips/:bookingId/receipt',
};

export const bookingScreens = <Stack.Group>{null}</Stack.Group>;

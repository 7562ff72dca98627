import { CheckoutScreen } from '@/app/booking/CheckoutScreen';
import { ReceiptScreen } from '@/app/booking/ReceiptScreen';
import { ReplaceCardScreen } from '@/app/booking/ReplaceCardScreen';
import { TripDetailScreen } from '@/app/booking/TripDetailScreen';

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

export const bookingScreens = (
  <Stack.Group>
    <Stack.Screen name="Checkout" component={CheckoutScreen} />
    <Stack.Screen name="TripDetail" component={TripDetailScreen} />
    <Stack.Screen name="ReplaceCard" component={ReplaceCardScreen} />
    <Stack.Screen name="Receipt" component={ReceiptScreen} />
  </Stack.Group>
);

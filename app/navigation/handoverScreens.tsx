import { Stack } from './stack';
import type { LinkPaths } from './types';

export type HandoverParamList = {
  Handover: { bookingId: string; stage: 'checkin' | 'checkout' };
  HandoverComparison: { bookingId: string };
  ReportProblem: { bookingId: string };
  Dispute: { bookingId: string };
  WriteReview: { bookingId: string };
  ListingReviews: { listingId: string };
  UserProfile: { userId: string };
  DamageRecords: { listingId: string };
  BookingLookup: { listingId: string };
};

export const handoverLinks: LinkPaths<HandoverParamList> = {
  Handover: 'trips/:bookingId/handover/:stage',
  HandoverComparison: 'trips/:bookingId/comparison',
  ReportProblem: 'trips/:bookingId/report',
  Dispute: 'trips/:bookingId/dispute',
  WriteReview: 'trips/:bookingId/review',
  ListingReviews: 'listings/:listingId/reviews',
  UserProfile: 'users/:userId',
  DamageRecords: 'my-listings/:listingId/damage',
  BookingLookup: 'my-listings/:listingId/lookup',
};

export const handoverScreens = <Stack.Group>{null}</Stack.Group>;

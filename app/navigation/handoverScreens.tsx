import { BookingLookupScreen } from '@/app/handover/BookingLookupScreen';
import { DamageRecordsScreen } from '@/app/handover/DamageRecordsScreen';
import { DisputeScreen } from '@/app/handover/DisputeScreen';
import { HandoverComparisonScreen } from '@/app/handover/HandoverComparisonScreen';
import { HandoverScreen } from '@/app/handover/HandoverScreen';
import { ReportProblemScreen } from '@/app/handover/ReportProblemScreen';
import { ListingReviewsScreen } from '@/app/review/ListingReviewsScreen';
import { UserProfileScreen } from '@/app/review/UserProfileScreen';
import { WriteReviewScreen } from '@/app/review/WriteReviewScreen';
import type { InspectionStage, Role } from '@/services/api/generated';

import { Stack } from './stack';
import type { LinkPaths } from './types';

export type HandoverParamList = {
  Handover: { bookingId: string; stage: InspectionStage };
  HandoverComparison: { bookingId: string };
  ReportProblem: { bookingId: string };
  Dispute: { bookingId: string };
  WriteReview: { bookingId: string };
  ListingReviews: { listingId: string };
  UserProfile: { userId: string; role?: Role };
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

export const handoverScreens = (
  <Stack.Group>
    <Stack.Screen name="Handover" component={HandoverScreen} />
    <Stack.Screen name="HandoverComparison" component={HandoverComparisonScreen} />
    <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
    <Stack.Screen name="Dispute" component={DisputeScreen} />
    <Stack.Screen name="WriteReview" component={WriteReviewScreen} />
    <Stack.Screen name="ListingReviews" component={ListingReviewsScreen} />
    <Stack.Screen name="UserProfile" component={UserProfileScreen} />
    <Stack.Screen name="DamageRecords" component={DamageRecordsScreen} />
    <Stack.Screen name="BookingLookup" component={BookingLookupScreen} />
  </Stack.Group>
);

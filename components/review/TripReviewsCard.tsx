import { Card, Divider, Notice } from '@/components/ui';
import { reviewStrings, tripReviewStrings } from '@/constants/strings/reviews';
import type { BookingDetail, TripReviews } from '@/services/api/generated';
import { formatInstantDate } from '@/utils/instants';

import { ReviewRow } from './ReviewRow';

interface TripReviewsCardProps {
  booking: BookingDetail;
  reviews: TripReviews;
}

export function TripReviewsCard({ booking, reviews }: TripReviewsCardProps) {
  const { ownReview, receivedReview, hasOtherPartyReviewed, deadline } = reviews;
  if (deadline === null || !(ownReview || hasOtherPartyReviewed)) return null;
  const name = booking.otherParty.firstName;

  return (
    <Card title={reviewStrings.title}>
      {receivedReview && <ReviewRow review={receivedReview} />}
      {receivedReview && ownReview && <Divider />}
      {ownReview && <ReviewRow review={ownReview} title={tripReviewStrings.you} />}
      {ownReview?.publishedAt === null && (
        <Notice
          icon="eye-off-outline"
          message={tripReviewStrings.hiddenUntil(
            name,
            formatInstantDate(deadline, booking.timeZone),
          )}
        />
      )}
      {hasOtherPartyReviewed && !receivedReview && (
        <Notice icon="eye-off-outline" message={tripReviewStrings.waitingForYou(name)} />
      )}
    </Card>
  );
}

import { skipToken } from '@reduxjs/toolkit/query';

import { DisputeSummaryCard } from '@/components/dispute/DisputeSummaryCard';
import { TripReviewsCard } from '@/components/review/TripReviewsCard';
import { QuerySection } from '@/components/ui';
import { disputeStrings } from '@/constants/strings/disputes';
import { comparisonStrings } from '@/constants/strings/handovers';
import { reviewStrings } from '@/constants/strings/reviews';
import { useGetDisputeQuery } from '@/services/api/disputes';
import type { BookingDetail } from '@/services/api/generated';
import { useGetHandoversQuery } from '@/services/api/handovers';
import { useGetTripReviewsQuery } from '@/services/api/reviews';

import { HandoverSummaryCard } from './HandoverSummaryCard';

/** The dispute, handover and review cards of Trip Detail, each once the trip has one. */
export function TripRecordsSection({ booking }: { booking: BookingDetail }) {
  const { id: bookingId, checkedInAt, completedAt, disputedAt } = booking;
  const disputeQuery = useGetDisputeQuery(disputedAt ? { bookingId } : skipToken);
  const handoversQuery = useGetHandoversQuery(checkedInAt ? { bookingId } : skipToken);
  const reviewsQuery = useGetTripReviewsQuery(completedAt ? { bookingId } : skipToken);

  return (
    <>
      {disputedAt !== null && (
        <QuerySection
          query={disputeQuery}
          errorMessage={disputeStrings.loadFailed}
          skeletonHeight={150}
        >
          {(dispute) => <DisputeSummaryCard booking={booking} dispute={dispute} />}
        </QuerySection>
      )}
      {checkedInAt !== null && (
        <QuerySection
          query={handoversQuery}
          errorMessage={comparisonStrings.loadFailed}
          skeletonHeight={200}
        >
          {(handovers) => <HandoverSummaryCard booking={booking} handovers={handovers} />}
        </QuerySection>
      )}
      <QuerySection query={reviewsQuery} errorMessage={reviewStrings.loadFailed}>
        {(reviews) => <TripReviewsCard booking={booking} reviews={reviews} />}
      </QuerySection>
    </>
  );
}

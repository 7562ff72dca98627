import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import { Button, Card, Divider, QuerySection, Text } from '@/components/ui';
import { reviewStrings } from '@/constants/strings/reviews';
import type { ListingReviewSummary } from '@/services/api/generated';
import { useGetListingReviewSummaryQuery } from '@/services/api/reviews';

import { RatingBreakdown } from './RatingBreakdown';
import { ReviewRow } from './ReviewRow';

const PREVIEW_LINE_COUNT = 5;

export function ListingReviewsSection({ listingId }: { listingId: string }) {
  const query = useGetListingReviewSummaryQuery({ listingId });

  return (
    <QuerySection query={query} errorMessage={reviewStrings.loadFailed} skeletonHeight={160}>
      {(summary) =>
        summary.ratingCount === 0 ? (
          <Card title={reviewStrings.emptyTitle}>
            <Text variant="small" color="textSecondary">
              {reviewStrings.emptyListing}
            </Text>
          </Card>
        ) : (
          <LatestReviewsCard listingId={listingId} summary={summary} />
        )
      }
    </QuerySection>
  );
}

function LatestReviewsCard({
  listingId,
  summary,
}: {
  listingId: string;
  summary: ListingReviewSummary;
}) {
  const navigation = useNavigation();
  const hasMoreReviews = summary.ratingCount > summary.latestReviews.length;

  return (
    <Card title={reviewStrings.title}>
      <RatingBreakdown summary={summary} />
      {summary.latestReviews.map((review) => (
        <Fragment key={review.id}>
          <Divider />
          <ReviewRow
            review={review}
            maxLineCount={hasMoreReviews ? PREVIEW_LINE_COUNT : undefined}
          />
        </Fragment>
      ))}
      {hasMoreReviews && (
        <Button
          variant="outline"
          size="small"
          label={reviewStrings.seeAll(summary.ratingCount)}
          onPress={() => navigation.navigate('ListingReviews', { listingId })}
        />
      )}
    </Card>
  );
}

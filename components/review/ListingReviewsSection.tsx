import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import { QuerySection } from '@/components/handover/QuerySection';
import { Button, Card, Divider, Text } from '@/components/ui';
import { reviewStrings } from '@/constants/strings/reviews';
import { useGetListingReviewSummaryQuery } from '@/services/api/reviews';

import { RatingBreakdown } from './RatingBreakdown';
import { ReviewRow } from './ReviewRow';

const PREVIEW_LINE_COUNT = 5;

export function ListingReviewsSection({ listingId }: { listingId: string }) {
  const navigation = useNavigation();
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
          <Card title={reviewStrings.title}>
            <RatingBreakdown summary={summary} />
            {summary.latestReviews.map((review) => (
              <Fragment key={review.id}>
                <Divider />
                <ReviewRow review={review} maxLineCount={PREVIEW_LINE_COUNT} />
              </Fragment>
            ))}
            <Button
              variant="outline"
              size="small"
              label={reviewStrings.seeAll(summary.ratingCount)}
              onPress={() => navigation.navigate('ListingReviews', { listingId })}
            />
          </Card>
        )
      }
    </QuerySection>
  );
}

import type { RootScreenProps } from '@/app/navigation/types';
import { RatingBreakdown } from '@/components/review/RatingBreakdown';
import { ReviewRow } from '@/components/review/ReviewRow';
import { BackHeader, Card, EmptyState, ListSkeleton, PagedList, Screen } from '@/components/ui';
import { reviewStrings } from '@/constants/strings/reviews';
import {
  useGetListingReviewSummaryQuery,
  useListListingReviewPagesInfiniteQuery,
} from '@/services/api/reviews';

export function ListingReviewsScreen({ route }: RootScreenProps<'ListingReviews'>) {
  const { listingId } = route.params;
  const query = useListListingReviewPagesInfiniteQuery({ listingId });
  const { currentData: summary } = useGetListingReviewSummaryQuery({ listingId });
  const header = summary?.ratingCount ? (
    <Card>
      <RatingBreakdown summary={summary} />
    </Card>
  ) : null;

  return (
    <Screen header={<BackHeader title={reviewStrings.title} />}>
      <PagedList
        query={query}
        skeleton={<ListSkeleton variant="avatar" />}
        header={header}
        empty={
          <EmptyState
            icon="star-outline"
            title={reviewStrings.emptyTitle}
            message={reviewStrings.emptyListing}
          />
        }
        renderItem={(review) => (
          <Card>
            <ReviewRow review={review} />
          </Card>
        )}
      />
    </Screen>
  );
}

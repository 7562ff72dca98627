import { StyleSheet } from 'react-native';

import { Column, ProgressBar, Row, Text } from '@/components/ui';
import { reviewStrings } from '@/constants/strings/reviews';
import type { ListingReviewSummary } from '@/services/api/generated';
import { formatRating } from '@/utils/numbers';
import { pluralize } from '@/utils/text';

import { Stars } from './Stars';

export function RatingBreakdown({ summary }: { summary: ListingReviewSummary }) {
  const { ratingAvg, ratingCount, starCounts } = summary;
  if (ratingAvg === null) return null;
  const shares = starCounts.map((count, index) => ({ stars: index + 1, count })).reverse();

  return (
    <Row gap="xl">
      <Column gap="none" style={styles.average}>
        <Text variant="display">{formatRating(ratingAvg)}</Text>
        <Stars value={Math.round(ratingAvg)} />
        <Text variant="caption" color="textSecondary">
          {pluralize(ratingCount, 'review')}
        </Text>
      </Column>
      <Column fill gap="none">
        {shares.map(({ stars, count }) => (
          <Row key={stars}>
            <Text aria-hidden variant="caption" color="textSecondary" style={styles.digit}>
              {stars}
            </Text>
            <Column fill>
              <ProgressBar
                progress={count / ratingCount}
                label={reviewStrings.starShare(
                  pluralize(stars, 'star'),
                  pluralize(count, 'review'),
                )}
              />
            </Column>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  average: { alignItems: 'center' },
  digit: { fontVariant: ['tabular-nums'] },
});

import { commonStrings } from '@/constants/strings/common';
import { formatNumber, formatRating } from '@/utils/numbers';
import { pluralize } from '@/utils/text';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface RatingProps {
  average: number | null;
  count: number;
  /** Shows "(48 reviews)" instead of "(48)". */
  isVerbose?: boolean;
}

export function Rating({ average, count, isVerbose }: RatingProps) {
  const score = average !== null && count > 0 ? formatRating(average) : null;
  const reviews = pluralize(count, 'review');
  return (
    <Row
      accessible
      role="img"
      aria-label={score ? commonStrings.ratingLabel(score, reviews) : commonStrings.unrated}
      gap="xs"
    >
      <Icon name={score ? 'star' : 'star-outline'} size={16} color="accentIcon" />
      <Text variant="smallStrong">{score ?? commonStrings.unrated}</Text>
      {score !== null && (
        <Text variant="small" color="textSecondary">
          ({isVerbose ? reviews : formatNumber(count)})
        </Text>
      )}
    </Row>
  );
}

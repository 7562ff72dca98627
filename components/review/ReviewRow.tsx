import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Avatar, Column, Row, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/spacing';
import { reviewStrings } from '@/constants/strings/reviews';
import type { ReviewItem } from '@/services/api/generated';
import { formatMonth, getDateInZone } from '@/utils/calendarDates';

import { Stars } from './Stars';

interface ReviewRowProps {
  review: ReviewItem;
  /** Replaces the author's name. */
  title?: string;
  maxLineCount?: number;
}

export function ReviewRow({ review, title = review.authorName, maxLineCount }: ReviewRowProps) {
  const navigation = useNavigation();

  // `navigate` would replace the profile that the review is listed on.
  function openProfile() {
    navigation.dispatch(
      StackActions.push('UserProfile', { userId: review.authorId, role: review.authorRole }),
    );
  }

  return (
    <Column gap="sm">
      <Row>
        <Touchable
          aria-label={reviewStrings.viewProfile(review.authorName)}
          onPress={openProfile}
          style={styles.author}
        >
          <Avatar name={review.authorName} url={review.authorAvatarUrl} size={40} />
          <Column fill gap="none">
            <Text variant="cardTitle" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatMonth(getDateInZone(review.createdAt))}
            </Text>
          </Column>
        </Touchable>
        <Stars value={review.stars} />
      </Row>
      {review.text !== '' && (
        <Text variant="small" color="textBody" numberOfLines={maxLineCount}>
          {review.text}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  author: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
  },
});

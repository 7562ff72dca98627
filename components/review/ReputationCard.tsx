import { StyleSheet } from 'react-native';

import { Card, Column, Icon, Row, Text, type IconName } from '@/components/ui';
import { commonStrings } from '@/constants/strings/common';
import { userProfileStrings } from '@/constants/strings/reviews';
import type { PublicUser, Role } from '@/services/api/generated';
import { formatNumber, formatPercent, formatRating } from '@/utils/numbers';

export function ReputationCard({ user, role }: { user: PublicUser; role: Role }) {
  const rating = user.ratingAvg === null ? commonStrings.unrated : formatRating(user.ratingAvg);
  return (
    <Card>
      <Row>
        <Figure icon="star-outline" value={rating} label={userProfileStrings.rating} />
        <Figure
          icon="comment-text-outline"
          value={formatNumber(user.ratingCount)}
          label={userProfileStrings.reviews}
        />
        <Figure
          icon="bag-suitcase-outline"
          value={formatNumber(user.tripCount)}
          label={userProfileStrings.trips}
        />
        {role === 'owner' && user.answerRate !== null && (
          <Figure
            icon="clock-check-outline"
            value={formatPercent(user.answerRate)}
            label={userProfileStrings.answers}
          />
        )}
      </Row>
    </Card>
  );
}

function Figure({ icon, value, label }: { icon: IconName; value: string; label: string }) {
  return (
    <Column accessible fill gap="none" style={styles.figure}>
      <Icon name={icon} size={24} color="accentIcon" />
      <Text variant="bodyStrong">{value}</Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: 'center' } });

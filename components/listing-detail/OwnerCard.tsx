import { useNavigation } from '@react-navigation/native';

import { SuperOwnerBadge } from '@/components/listing/SuperOwnerBadge';
import { Avatar, Button, Card, Column, Row, Text, Touchable } from '@/components/ui';
import { listingDetailStrings as strings } from '@/constants/strings/listingDetail';
import { useOpenConversation } from '@/hooks/chat/useOpenConversation';
import type { ListingDetail } from '@/services/api/generated';
import { formatPercent } from '@/utils/numbers';
import { joinFacts, pluralize } from '@/utils/text';

export function OwnerCard({ listing }: { listing: ListingDetail }) {
  const navigation = useNavigation();
  const { openConversation, isOpening } = useOpenConversation();
  const { id, firstName, avatarUrl, tripCount, answerRate, superOwner } = listing.owner;
  const record = joinFacts(
    tripCount > 0 ? pluralize(tripCount, 'trip') : strings.newOwner,
    answerRate !== null && strings.answerRate(formatPercent(answerRate)),
  );

  return (
    <Card>
      <Touchable
        role="link"
        accessibilityHint={strings.ownerProfile(firstName)}
        onPress={() => navigation.navigate('UserProfile', { userId: id, role: 'owner' })}
      >
        <Row gap="md">
          <Avatar name={firstName} url={avatarUrl} />
          <Column fill gap="none">
            <Row justify="between">
              <Text variant="cardTitle" numberOfLines={1}>
                {firstName}
              </Text>
              {superOwner && <SuperOwnerBadge />}
            </Row>
            <Text variant="small" color="textSecondary">
              {record}
            </Text>
          </Column>
        </Row>
      </Touchable>
      {!listing.isOwn && (
        <Button
          variant="outline"
          size="small"
          icon="message-outline"
          label={strings.messageOwner}
          loading={isOpening}
          onPress={() => openConversation({ listingId: listing.id })}
        />
      )}
    </Card>
  );
}

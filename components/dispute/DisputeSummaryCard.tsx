import { useNavigation } from '@react-navigation/native';

import { Button, Card, Column, IconCircle, Row, Text } from '@/components/ui';
import { disputeStrings, reasonStrings } from '@/constants/strings/disputes';

import { DisputeStatusBadge, type DisputeProps } from './DisputeStatusBadge';
import { REASON_ICONS } from './reasonIcons';

export function DisputeSummaryCard({ booking, dispute }: DisputeProps) {
  const navigation = useNavigation();
  return (
    <Card title={disputeStrings.title}>
      <Row gap="md">
        <IconCircle icon={REASON_ICONS[dispute.reason]} />
        <Column fill gap="xs">
          <Text variant="bodyStrong">{reasonStrings[dispute.reason].label}</Text>
          <DisputeStatusBadge booking={booking} dispute={dispute} />
        </Column>
      </Row>
      <Button
        size="small"
        variant={dispute.canAnswer ? 'primary' : 'outline'}
        label={dispute.canAnswer ? disputeStrings.answer : disputeStrings.open}
        onPress={() => navigation.navigate('Dispute', { bookingId: booking.id })}
      />
    </Card>
  );
}

import { AmountRow, Card, Column, Divider, Text } from '@/components/ui';
import { disputeStrings } from '@/constants/strings/disputes';
import type { BookingDetail, DisputeDecision } from '@/services/api/generated';
import { formatMoney } from '@/utils/money';

interface DecisionCardProps {
  booking: BookingDetail;
  decision: DisputeDecision;
}

function listAmounts({ booking, decision }: DecisionCardProps): [label: string, amount: number][] {
  if (booking.role === 'renter') {
    return [
      [disputeStrings.refundToYou, decision.renterRefund],
      [disputeStrings.awardFromYou, decision.depositAward],
    ];
  }
  return [
    [disputeStrings.refundTo(booking.otherParty.firstName), decision.renterRefund],
    [disputeStrings.yourEarning, decision.ownerShare],
    [disputeStrings.awardToYou, decision.depositAward],
  ];
}

export function DecisionCard({ booking, decision }: DecisionCardProps) {
  return (
    <Card title={disputeStrings.decisionTitle}>
      <Text color="textBody">{decision.note}</Text>
      <Divider />
      <Column gap="sm">
        {listAmounts({ booking, decision }).map(([label, amount]) => (
          <AmountRow key={label} label={label} value={formatMoney(amount, booking.currency)} />
        ))}
      </Column>
    </Card>
  );
}

import { Badge } from '@/components/ui';
import { disputeStrings } from '@/constants/strings/disputes';
import type { BookingDetail, TripDispute } from '@/services/api/generated';

export interface DisputeProps {
  booking: BookingDetail;
  dispute: TripDispute;
}

export function DisputeStatusBadge({ booking, dispute }: DisputeProps) {
  const { status } = disputeStrings;
  if (dispute.decision) return <Badge tone="success" icon="check-circle" label={status.decided} />;
  if (dispute.canAnswer)
    return <Badge tone="error" icon="alert-circle-outline" label={status.answerNeeded} />;
  if (dispute.isDecidable)
    return <Badge tone="info" icon="scale-balance" label={status.inReview} />;
  return (
    <Badge
      tone="waiting"
      icon="clock-outline"
      label={status.waitingFor(booking.otherParty.firstName)}
    />
  );
}

import { Button, Card } from '@/components/ui';
import { tripDetailStrings as strings } from '@/constants/strings/tripDetail';
import { useOpenConversation } from '@/hooks/chat/useOpenConversation';
import type { BookingDetail } from '@/services/api/generated';

import { PartyRow } from './PartyRow';

export function PartyCard({ booking }: { booking: BookingDetail }) {
  const { openConversation, isOpening } = useOpenConversation();
  return (
    <Card padding="compact">
      <PartyRow
        booking={booking}
        fullName={booking.otherPartyContact?.fullName}
        right={
          <Button
            variant="outline"
            size="small"
            label={strings.message}
            accessibilityLabel={strings.messageLabel(booking.otherParty.firstName)}
            loading={isOpening}
            onPress={() => void openConversation({ bookingId: booking.id })}
          />
        }
      />
    </Card>
  );
}

import { toast } from 'sonner-native';

import { Button, ConfirmSheet, Row } from '@/components/ui';
import { requestsStrings as strings } from '@/constants/strings/trips';
import { useConfirmation } from '@/hooks/form/useConfirmation';
import { showErrorToast } from '@/hooks/toasts';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useAcceptBookingMutation, useDeclineBookingMutation } from '@/services/api/bookings';
import type { BookingSummary } from '@/services/api/generated';

interface AnswerButtonsProps {
  booking: BookingSummary;
  size?: 'large' | 'small';
}

export function AnswerButtons({ booking, size }: AnswerButtonsProps) {
  const name = booking.otherParty.firstName;
  const isOffline = useIsOffline();
  const [acceptBooking, acceptance] = useAcceptBookingMutation();
  const [declineBooking] = useDeclineBookingMutation();
  const decline = useConfirmation(
    () => declineBooking({ bookingId: booking.id }).unwrap(),
    strings.declined,
  );

  function accept() {
    acceptBooking({ bookingId: booking.id })
      .unwrap()
      .then(() => toast.success(strings.accepted(name)), showErrorToast);
  }

  return (
    <Row gap="md">
      <Button
        fill
        variant="outline"
        size={size}
        label={strings.decline}
        accessibilityLabel={strings.declineLabel(name)}
        disabled={isOffline || acceptance.isLoading}
        onPress={decline.open}
      />
      <Button
        fill
        haptic
        size={size}
        label={strings.accept}
        accessibilityLabel={strings.acceptLabel(name)}
        loading={acceptance.isLoading}
        disabled={isOffline}
        onPress={accept}
      />
      <ConfirmSheet
        {...decline.sheetProps}
        isDestructive
        title={strings.declineTitle(name)}
        message={strings.declineMessage(name)}
        confirmLabel={strings.confirmDecline}
        cancelLabel={strings.keep}
      />
    </Row>
  );
}

import { Button, ConfirmSheet } from '@/components/ui';
import { cancellationStrings as strings } from '@/constants/strings/tripDetail';
import { useConfirmation } from '@/hooks/form/useConfirmation';
import { useCancelBookingMutation } from '@/services/api/bookings';

export function WithdrawalButton({ bookingId }: { bookingId: string }) {
  const [cancelBooking] = useCancelBookingMutation();
  const withdrawal = useConfirmation(
    // The expected refund keeps a request that was accepted meanwhile from being cancelled at a cost.
    () => cancelBooking({ bookingId, body: { expectedRefund: 0 } }).unwrap(),
    strings.withdrawn,
  );
  return (
    <>
      <Button variant="destructive" label={strings.withdraw} onPress={withdrawal.open} />
      <ConfirmSheet
        {...withdrawal.sheetProps}
        isDestructive
        title={strings.withdrawTitle}
        message={strings.withdrawMessage}
        confirmLabel={strings.withdraw}
        cancelLabel={strings.keepRequest}
      />
    </>
  );
}

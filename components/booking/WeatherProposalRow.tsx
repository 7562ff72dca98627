import { ConfirmSheet, MenuRow } from '@/components/ui';
import { weatherStrings as strings } from '@/constants/strings/tripDetail';
import { useConfirmation } from '@/hooks/form/useConfirmation';
import { useProposeWeatherCancellationMutation } from '@/services/api/bookings';
import type { BookingDetail } from '@/services/api/generated';
import { formatMoney } from '@/utils/money';

export function WeatherProposalRow({ booking }: { booking: BookingDetail }) {
  const [proposeCancellation] = useProposeWeatherCancellationMutation();
  const proposal = useConfirmation(
    () => proposeCancellation({ bookingId: booking.id }).unwrap(),
    strings.proposed,
  );
  const total = formatMoney(booking.total, booking.currency);
  return (
    <>
      <MenuRow
        icon="weather-windy"
        label={strings.propose}
        description={strings.proposeHint}
        onPress={proposal.open}
      />
      <ConfirmSheet
        {...proposal.sheetProps}
        title={strings.proposeTitle}
        message={strings.proposeMessage(booking.otherParty.firstName, total)}
        confirmLabel={strings.confirmProposal}
        cancelLabel={strings.notNow}
      />
    </>
  );
}

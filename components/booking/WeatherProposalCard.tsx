import { toast } from 'sonner-native';

import { Button, Card, ConfirmSheet, IconHeading, Row } from '@/components/ui';
import { weatherStrings as strings } from '@/constants/strings/tripDetail';
import { useConfirmation } from '@/hooks/form/useConfirmation';
import { showErrorToast } from '@/hooks/toasts';
import {
  useAcceptWeatherCancellationMutation,
  useDismissWeatherCancellationMutation,
} from '@/services/api/bookings';
import type { BookingDetail } from '@/services/api/generated';
import { formatMoney } from '@/utils/money';

/** An open proposal to cancel for weather, for the party who made it or the one who answers. */
export function WeatherProposalCard({ booking }: { booking: BookingDetail }) {
  const request = { bookingId: booking.id };
  const [acceptProposal] = useAcceptWeatherCancellationMutation();
  const [dismissProposal, dismissal] = useDismissWeatherCancellationMutation();
  const agreement = useConfirmation(() => acceptProposal(request).unwrap(), strings.cancelled);
  const name = booking.otherParty.firstName;
  const isOwnProposal = booking.weatherProposedBy === booking.role;
  const consequence = strings.consequence(formatMoney(booking.total, booking.currency));

  function dismiss() {
    dismissProposal(request)
      .unwrap()
      .then(() => toast.success(strings.dismissed), showErrorToast);
  }

  return (
    <Card>
      <IconHeading
        icon="weather-windy"
        title={isOwnProposal ? strings.waitingTitle(name) : strings.receivedTitle(name)}
        message={isOwnProposal ? strings.waitingMessage : consequence}
      />
      <Row gap="md">
        <Button
          fill
          variant="outline"
          size="small"
          label={isOwnProposal ? strings.withdraw : strings.refuse}
          loading={dismissal.isLoading}
          onPress={dismiss}
        />
        {booking.allowedActions.includes('accept_weather_cancellation') && (
          <Button fill size="small" label={strings.agree} onPress={agreement.open} />
        )}
      </Row>
      <ConfirmSheet
        {...agreement.sheetProps}
        isDestructive
        title={strings.agreeTitle}
        message={consequence}
        confirmLabel={strings.confirmAgreement}
        cancelLabel={strings.notNow}
      />
    </Card>
  );
}

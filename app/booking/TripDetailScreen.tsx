import { useIsFocused } from '@react-navigation/native';

import type { RootScreenProps } from '@/app/navigation/types';
import { AnswerButtons } from '@/components/booking/AnswerButtons';
import { CancellationButton } from '@/components/booking/CancellationButton';
import { DeclinedDepositNotice } from '@/components/booking/DeclinedDepositNotice';
import { PartyCard } from '@/components/booking/PartyCard';
import { PickupCard } from '@/components/booking/PickupCard';
import { TripMenu } from '@/components/booking/TripMenu';
import { TripMoneyCard } from '@/components/booking/TripMoneyCard';
import { TripSummaryCard } from '@/components/booking/TripSummaryCard';
import { WeatherProposalCard } from '@/components/booking/WeatherProposalCard';
import { WithdrawalButton } from '@/components/booking/WithdrawalButton';
import { TripRecordsSection } from '@/components/handover/TripRecordsSection';
import {
  BackHeader,
  Button,
  Card,
  EmptyState,
  QueryView,
  Screen,
  ScrollBody,
  Text,
} from '@/components/ui';
import { tripDetailStrings as strings } from '@/constants/strings/tripDetail';
import { usePrimaryTripAction } from '@/hooks/booking/usePrimaryTripAction';
import { useGetBookingQuery } from '@/services/api/bookings';
import { toApiError } from '@/services/api/errors';
import type { BookingDetail } from '@/services/api/generated';

// The allowed actions also change with time alone, as when check-in opens, and no event says so.
const POLLING_INTERVAL_MS = 60_000;

function getTitle(booking: BookingDetail | undefined): string {
  if (!booking) return strings.loadingTitle;
  if (booking.role === 'renter') return strings.renterTitle;
  return strings.ownerTitle(booking.otherParty.firstName);
}

function TripSections({ booking }: { booking: BookingDetail }) {
  return (
    <>
      {booking.depositState === 'declined' && <DeclinedDepositNotice booking={booking} />}
      {booking.weatherProposedBy !== null && <WeatherProposalCard booking={booking} />}
      <TripSummaryCard booking={booking} />
      <TripRecordsSection booking={booking} />
      <PickupCard booking={booking} />
      <PartyCard booking={booking} />
      <TripMoneyCard booking={booking} />
      {booking.rules !== '' && booking.endedAt === null && (
        <Card title={strings.rules}>
          <Text variant="small" color="textBody">
            {booking.rules}
          </Text>
        </Card>
      )}
      <TripMenu booking={booking} />
      {booking.allowedActions.includes('withdraw') && <WithdrawalButton bookingId={booking.id} />}
      {booking.allowedActions.includes('cancel') && <CancellationButton booking={booking} />}
    </>
  );
}

export function TripDetailScreen({ route, navigation }: RootScreenProps<'TripDetail'>) {
  const query = useGetBookingQuery(
    { bookingId: route.params.bookingId },
    { pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0, skipPollingIfUnfocused: true },
  );
  const booking = query.currentData;
  const primaryAction = usePrimaryTripAction(booking);
  const isMissing = query.error !== undefined && toApiError(query.error).status === 404;

  const footer = booking?.allowedActions.includes('accept') ? (
    <AnswerButtons booking={booking} />
  ) : (
    primaryAction && <Button {...primaryAction} />
  );

  return (
    // A notification can change `bookingId`, and an open sheet must not then act on the other trip.
    <Screen
      key={route.params.bookingId}
      header={<BackHeader title={getTitle(booking)} />}
      footer={footer}
    >
      {isMissing ? (
        <ScrollBody>
          <EmptyState
            icon="bag-suitcase-off-outline"
            title={strings.notFoundTitle}
            message={strings.notFoundMessage}
            action={{ label: strings.goBack, onPress: () => navigation.goBack() }}
          />
        </ScrollBody>
      ) : (
        <QueryView query={query}>
          {(loadedBooking) => (
            // The key scrolls back to the top, where a new state or proposal is shown.
            <ScrollBody
              key={`${loadedBooking.state}:${loadedBooking.weatherProposedBy}`}
              onRefresh={query.refetch}
            >
              <TripSections booking={loadedBooking} />
            </ScrollBody>
          )}
        </QueryView>
      )}
    </Screen>
  );
}

import type { RootScreenProps } from '@/app/navigation/types';
import { CardFields } from '@/components/booking/CardFields';
import { PayButton } from '@/components/booking/PayButton';
import {
  BackHeader,
  Card,
  EmptyState,
  FormBody,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
  Text,
  ThumbnailRow,
} from '@/components/ui';
import { priceStrings, replaceCardStrings as strings } from '@/constants/strings/checkout';
import { useCardReplacement } from '@/hooks/booking/useCardReplacement';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { BookingDetail } from '@/services/api/generated';
import { formatDateRange } from '@/utils/calendarDates';
import { formatMoney } from '@/utils/money';
import { joinFacts } from '@/utils/text';

function ReasonCard({ booking, isPayment }: { booking: BookingDetail; isPayment: boolean }) {
  return (
    <Card>
      <ThumbnailRow
        imageUrl={booking.listing.photoUrl}
        title={booking.listing.title}
        subtitle={formatDateRange(booking.startDate, booking.endDate)}
      />
      <Text variant="small" color="textSecondary">
        {isPayment ? strings.paymentReason : strings.depositReason}
      </Text>
      {booking.depositAmount > 0 && (
        <Notice
          icon="shield-check-outline"
          message={priceStrings.deposit}
          value={formatMoney(booking.depositAmount, booking.currency)}
        />
      )}
    </Card>
  );
}

function getButtonLabel(booking: BookingDetail, isPayment: boolean): string {
  return isPayment
    ? joinFacts(strings.book, formatMoney(booking.total, booking.currency))
    : joinFacts(strings.holdDeposit, formatMoney(booking.depositAmount, booking.currency));
}

export function ReplaceCardScreen({ route, navigation }: RootScreenProps<'ReplaceCard'>) {
  const { bookingId } = route.params;
  const openTrip = () => navigation.popTo('TripDetail', { bookingId });
  const { bookingQuery, cardForm, isPayment, needsCard } = useCardReplacement(bookingId, openTrip);
  const isOffline = useIsOffline();
  const label = bookingQuery.currentData && getButtonLabel(bookingQuery.currentData, isPayment);

  return (
    <Screen
      header={<BackHeader title={strings.title} />}
      offlineMessage={strings.offline}
      footer={
        needsCard && label && <PayButton form={cardForm} label={label} disabled={isOffline} />
      }
    >
      <QueryView query={bookingQuery}>
        {(booking) =>
          needsCard ? (
            <FormBody>
              <ReasonCard booking={booking} isPayment={isPayment} />
              <CardFields form={cardForm} />
            </FormBody>
          ) : (
            <ScrollBody>
              <EmptyState
                icon="credit-card-check-outline"
                title={strings.notNeededTitle}
                message={cardForm.refusal ?? strings.notNeededMessage}
                action={{ label: strings.backToTrip, onPress: openTrip }}
              />
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}

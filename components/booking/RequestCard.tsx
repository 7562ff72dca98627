import { useNavigation } from '@react-navigation/native';

import { Badge, Card, Divider, Text, ThumbnailRow, Touchable } from '@/components/ui';
import { requestsStrings } from '@/constants/strings/trips';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { BookingSummary } from '@/services/api/generated';
import { formatDateRange } from '@/utils/calendarDates';
import { formatTimeLeft } from '@/utils/instants';
import { formatMoney } from '@/utils/money';
import { joinFacts, pluralize } from '@/utils/text';

import { AnswerButtons } from './AnswerButtons';
import { PartyRow } from './PartyRow';

export function RequestCard({ booking }: { booking: BookingSummary }) {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { listing, expiresAt } = booking;
  const dates = formatDateRange(booking.startDate, booking.endDate);
  return (
    <Card>
      <PartyRow
        booking={booking}
        right={
          expiresAt !== null && (
            <Badge tone="waiting" icon="clock-outline" label={formatTimeLeft(expiresAt, now)} />
          )
        }
      />
      <Divider />
      <Touchable onPress={() => navigation.navigate('TripDetail', { bookingId: booking.id })}>
        <ThumbnailRow
          imageUrl={listing.photoUrl}
          title={listing.title}
          subtitle={joinFacts(dates, pluralize(booking.days, 'day'))}
        >
          <Text variant="small" color="textSecondary">
            <Text variant="bodyStrong">{formatMoney(booking.ownerEarning, booking.currency)}</Text>{' '}
            {requestsStrings.forYou}
          </Text>
        </ThumbnailRow>
      </Touchable>
      {booking.allowedActions.includes('accept') && (
        // The key resets the buttons' state when the list recycles this card.
        <AnswerButtons key={booking.id} booking={booking} size="small" />
      )}
    </Card>
  );
}

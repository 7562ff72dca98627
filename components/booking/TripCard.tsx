import { useNavigation } from '@react-navigation/native';

import { Card, ThumbnailRow } from '@/components/ui';
import type { BookingSummary } from '@/services/api/generated';
import { formatDateRange } from '@/utils/calendarDates';
import { getTown } from '@/utils/listingFacts';
import { formatMoney } from '@/utils/money';
import { joinFacts } from '@/utils/text';

import { BookingBadge } from './BookingBadge';

function describeTrip(booking: BookingSummary): string {
  const dates = formatDateRange(booking.startDate, booking.endDate);
  if (booking.role === 'renter') return joinFacts(dates, getTown(booking.listing));
  const earning = booking.ownerEarning > 0 && formatMoney(booking.ownerEarning, booking.currency);
  return joinFacts(dates, booking.otherParty.firstName, earning);
}

export function TripCard({ booking }: { booking: BookingSummary }) {
  const navigation = useNavigation();
  return (
    <Card
      padding="compact"
      onPress={() => navigation.navigate('TripDetail', { bookingId: booking.id })}
    >
      <ThumbnailRow
        imageUrl={booking.listing.photoUrl}
        title={booking.listing.title}
        subtitle={describeTrip(booking)}
      >
        <BookingBadge booking={booking} />
      </ThumbnailRow>
    </Card>
  );
}

import { Card, Divider, ThumbnailRow, Timeline } from '@/components/ui';
import { tripDetailStrings } from '@/constants/strings/tripDetail';
import type { BookingDetail } from '@/services/api/generated';
import { formatDateRange } from '@/utils/calendarDates';
import { formatMoney } from '@/utils/money';
import { joinFacts, pluralize } from '@/utils/text';

import { BookingBadge } from './BookingBadge';
import { LocalTimeNote } from './LocalTimeNote';
import { buildTripProgress } from './tripProgress';

export function TripSummaryCard({ booking }: { booking: BookingDetail }) {
  const paidAmount = booking.capturedAmount - booking.refundedAmount;
  const subtitle = joinFacts(
    formatDateRange(booking.startDate, booking.endDate),
    booking.role === 'renter' && paidAmount > 0
      ? tripDetailStrings.paid(formatMoney(paidAmount, booking.currency))
      : pluralize(booking.days, 'day'),
  );
  return (
    <Card>
      <ThumbnailRow
        imageUrl={booking.listing.photoUrl}
        title={booking.listing.title}
        subtitle={subtitle}
      >
        <BookingBadge booking={booking} />
      </ThumbnailRow>
      <Divider />
      <Timeline items={buildTripProgress(booking)} />
      <LocalTimeNote trip={booking} />
    </Card>
  );
}

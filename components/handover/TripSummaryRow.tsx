import type { PropsWithChildren } from 'react';

import { ThumbnailRow } from '@/components/ui';
import type { BookingDetail } from '@/services/api/generated';
import { formatDateRange } from '@/utils/calendarDates';
import { joinFacts } from '@/utils/text';

export function TripSummaryRow({
  booking,
  children,
}: PropsWithChildren<{ booking: BookingDetail }>) {
  const dates = formatDateRange(booking.startDate, booking.endDate);
  return (
    <ThumbnailRow
      imageUrl={booking.listing.photoUrl}
      title={booking.listing.title}
      subtitle={joinFacts(dates, booking.otherParty.firstName)}
    >
      {children}
    </ThumbnailRow>
  );
}

import { Badge } from '@/components/ui';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { BookingSummary } from '@/services/api/generated';

import { getBookingStatus } from './bookingStatus';

export function BookingBadge({ booking }: { booking: BookingSummary }) {
  return <Badge {...getBookingStatus(booking, useCurrentTime())} />;
}

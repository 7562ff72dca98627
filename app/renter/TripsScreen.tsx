import { useNavigation } from '@react-navigation/native';

import { BookingListScreen } from '@/components/booking/BookingListScreen';
import { FeaturedTripCard } from '@/components/booking/FeaturedTripCard';
import { TripCard } from '@/components/booking/TripCard';
import { EmptyState } from '@/components/ui';
import { tripsStrings as strings } from '@/constants/strings/trips';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useGetBookingCountsQuery } from '@/services/api/bookings';
import type { BookingCounts, BookingSummary } from '@/services/api/generated';
import { formatDuration } from '@/utils/instants';
import { pluralize } from '@/utils/text';

function getSubtitle(counts: BookingCounts | undefined, now: number): string {
  if (counts?.nextStartsAt) {
    const remainingMs = Date.parse(counts.nextStartsAt) - now;
    return remainingMs > 0
      ? strings.startsIn(formatDuration(remainingMs))
      : strings.readyForCheckIn;
  }
  if (counts?.active) return strings.inProgress(pluralize(counts.active, 'trip'));
  if (counts?.pending) return strings.waiting(pluralize(counts.pending, 'request'));
  return strings.defaultSubtitle;
}

function hasAnyTrip(counts: BookingCounts): boolean {
  return counts.hasPast || counts.pending + counts.confirmed + counts.active > 0;
}

function renderTrip(booking: BookingSummary, index: number) {
  const isFeatured = booking.state === 'active' || (booking.state === 'confirmed' && index === 0);
  return isFeatured ? <FeaturedTripCard booking={booking} /> : <TripCard booking={booking} />;
}

export function TripsScreen() {
  const navigation = useNavigation();
  const { suspended } = useCurrentUser();
  const now = useCurrentTime();
  const { data: counts } = useGetBookingCountsQuery({ role: 'renter' });
  const explore = {
    label: strings.explore,
    onPress: () => navigation.navigate('Tabs', { screen: 'Explore' }),
  };

  return (
    <BookingListScreen
      userRole="renter"
      title={strings.title}
      subtitle={getSubtitle(counts, now)}
      segments={['upcoming', 'active', 'past']}
      badgeCounts={{ active: counts?.active }}
      renderBooking={renderTrip}
      renderEmptyState={(segment) => (
        <EmptyState
          icon="sail-boat"
          title={
            counts && hasAnyTrip(counts) ? strings.emptyTitles[segment] : strings.neverBookedTitle
          }
          message={strings.emptyMessage}
          action={suspended ? undefined : explore}
        />
      )}
    />
  );
}

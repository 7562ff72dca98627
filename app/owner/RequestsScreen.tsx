import { useNavigation } from '@react-navigation/native';

import { BookingListScreen } from '@/components/booking/BookingListScreen';
import { RequestCard } from '@/components/booking/RequestCard';
import { TripCard } from '@/components/booking/TripCard';
import { EmptyState } from '@/components/ui';
import { requestsStrings as strings } from '@/constants/strings/trips';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useGetBookingCountsQuery } from '@/services/api/bookings';
import type { BookingCounts, BookingSummary } from '@/services/api/generated';

function getSubtitle(counts: BookingCounts | undefined): string {
  if (!counts) return strings.defaultSubtitle;
  return counts.pending > 0 ? strings.waiting(counts.pending) : strings.allAnswered;
}

function renderBooking(booking: BookingSummary) {
  const BookingCard = booking.state === 'requested' ? RequestCard : TripCard;
  return <BookingCard booking={booking} />;
}

export function RequestsScreen() {
  const navigation = useNavigation();
  const { suspended } = useCurrentUser();
  const { data: counts } = useGetBookingCountsQuery({ role: 'owner' });
  const viewListings = {
    label: strings.viewListings,
    onPress: () => navigation.navigate('Tabs', { screen: 'MyListings' }),
  };

  return (
    <BookingListScreen
      userRole="owner"
      title={strings.title}
      subtitle={getSubtitle(counts)}
      segments={['pending', 'upcoming', 'active', 'past']}
      renderBooking={renderBooking}
      renderEmptyState={(segment) => (
        <EmptyState
          {...strings.empty[segment]}
          icon="calendar-check-outline"
          action={suspended ? undefined : viewListings}
        />
      )}
    />
  );
}

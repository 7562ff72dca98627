import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { RequestCard } from '@/components/booking/RequestCard';
import { TripCard } from '@/components/booking/TripCard';
import { NotificationBell } from '@/components/notification/NotificationBell';
import { EmptyState, PagedList, Screen, SegmentedControl, TabHeader } from '@/components/ui';
import { requestsStrings as strings, tripsStrings } from '@/constants/strings/trips';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import {
  useGetBookingCountsQuery,
  useListBookingPagesInfiniteQuery,
} from '@/services/api/bookings';
import type { BookingCounts, BookingSegment, BookingSummary } from '@/services/api/generated';

const SEGMENT_OPTIONS = (['pending', 'upcoming', 'active', 'past'] as const).map((value) => ({
  value,
  label: tripsStrings.segments[value],
}));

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
  const [segment, setSegment] = useState<BookingSegment>('pending');
  const { data: counts } = useGetBookingCountsQuery({ role: 'owner' });
  const query = useListBookingPagesInfiniteQuery({ role: 'owner', segment });
  const viewListings = {
    label: strings.viewListings,
    onPress: () => navigation.navigate('Tabs', { screen: 'MyListings' }),
  };

  return (
    <Screen
      header={
        <TabHeader
          title={strings.title}
          subtitle={getSubtitle(counts)}
          right={<NotificationBell />}
        >
          <SegmentedControl
            label={tripsStrings.segmentsLabel}
            options={SEGMENT_OPTIONS}
            value={segment}
            onChange={setSegment}
          />
        </TabHeader>
      }
    >
      <PagedList
        key={segment}
        query={query}
        renderItem={renderBooking}
        empty={
          <EmptyState
            {...strings.empty[segment]}
            icon="calendar-check-outline"
            action={suspended ? undefined : viewListings}
          />
        }
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { FeaturedTripCard } from '@/components/booking/FeaturedTripCard';
import { TripCard } from '@/components/booking/TripCard';
import { NotificationBell } from '@/components/notification/NotificationBell';
import { EmptyState, PagedList, Screen, SegmentedControl, TabHeader } from '@/components/ui';
import { tripsStrings as strings } from '@/constants/strings/trips';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import {
  useGetBookingCountsQuery,
  useListBookingPagesInfiniteQuery,
} from '@/services/api/bookings';
import type { BookingCounts, BookingSummary } from '@/services/api/generated';
import { formatDuration } from '@/utils/instants';
import { pluralize } from '@/utils/text';

const SEGMENTS = ['upcoming', 'active', 'past'] as const;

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
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('upcoming');
  const { data: counts } = useGetBookingCountsQuery({ role: 'renter' });
  const query = useListBookingPagesInfiniteQuery({ role: 'renter', segment });
  const explore = {
    label: strings.explore,
    onPress: () => navigation.navigate('Tabs', { screen: 'Explore' }),
  };

  return (
    <Screen
      header={
        <TabHeader
          title={strings.title}
          subtitle={getSubtitle(counts, now)}
          right={<NotificationBell />}
        >
          <SegmentedControl
            label={strings.segmentsLabel}
            options={SEGMENTS.map((value) => ({
              value,
              label: strings.segments[value],
              count: value === 'active' ? counts?.active : 0,
            }))}
            value={segment}
            onChange={setSegment}
          />
        </TabHeader>
      }
    >
      <PagedList
        key={segment}
        query={query}
        renderItem={renderTrip}
        empty={
          <EmptyState
            icon="sail-boat"
            title={
              counts && hasAnyTrip(counts) ? strings.emptyTitles[segment] : strings.neverBookedTitle
            }
            message={strings.emptyMessage}
            action={suspended ? undefined : explore}
          />
        }
      />
    </Screen>
  );
}

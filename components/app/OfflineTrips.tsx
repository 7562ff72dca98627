import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useGetBookingQuery, useListBookingPagesInfiniteQuery } from '@/services/api/bookings';
import type { BookingSegment, Role } from '@/services/api/generated';
import { MAX_TRIP_COUNT_PER_LIST } from '@/stores/offlineCache';

const OPEN_SEGMENTS: BookingSegment[] = ['upcoming', 'active'];
// The socket's events and its catch-up keep these queries fresh.
const BACKGROUND_QUERY = { refetchOnFocus: false, refetchOnReconnect: false };

function TripSubscription({ bookingId }: { bookingId: string }) {
  useGetBookingQuery({ bookingId }, BACKGROUND_QUERY);
  return null;
}

function TripListSubscription(filter: { role: Role; segment: BookingSegment }) {
  const { data } = useListBookingPagesInfiniteQuery(filter, BACKGROUND_QUERY);
  const trips = data?.pages[0]?.items.slice(0, MAX_TRIP_COUNT_PER_LIST) ?? [];
  return trips.map(({ id }) => <TripSubscription key={id} bookingId={id} />);
}

/** Renders nothing. Its subscriptions keep the next trips and their addresses in the cache. */
export function OfflineTrips() {
  const { roles } = useCurrentUser();
  return roles.flatMap((role) =>
    OPEN_SEGMENTS.map((segment) => (
      <TripListSubscription key={`${role}-${segment}`} role={role} segment={segment} />
    )),
  );
}

import { useState, type ReactElement } from 'react';

import { NotificationBell } from '@/components/notification/NotificationBell';
import { PagedList, Screen, SegmentedControl, TabHeader } from '@/components/ui';
import { tripsStrings as strings } from '@/constants/strings/trips';
import { useListBookingPagesInfiniteQuery } from '@/services/api/bookings';
import type { BookingSegment, BookingSummary, Role } from '@/services/api/generated';

interface BookingListScreenProps<Segment extends BookingSegment> {
  userRole: Role;
  title: string;
  subtitle: string;
  /** The first one is selected at the start. */
  segments: readonly [Segment, ...Segment[]];
  badgeCounts?: Partial<Record<Segment, number>>;
  renderBooking: (booking: BookingSummary, index: number) => ReactElement;
  renderEmptyState: (segment: Segment) => ReactElement;
}

/** A tab that lists the user's bookings in one role, a segment at a time. */
export function BookingListScreen<Segment extends BookingSegment>({
  userRole,
  title,
  subtitle,
  segments,
  badgeCounts,
  renderBooking,
  renderEmptyState,
}: BookingListScreenProps<Segment>) {
  const [segment, setSegment] = useState(segments[0]);
  const query = useListBookingPagesInfiniteQuery({ role: userRole, segment });
  const options = segments.map((value) => ({
    value,
    label: strings.segments[value],
    count: badgeCounts?.[value],
  }));

  return (
    <Screen
      header={
        <TabHeader title={title} subtitle={subtitle} right={<NotificationBell />}>
          <SegmentedControl
            label={strings.segmentsLabel}
            options={options}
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
        empty={renderEmptyState(segment)}
      />
    </Screen>
  );
}

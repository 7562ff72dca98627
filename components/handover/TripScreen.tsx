import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';

import {
  BackHeader,
  EmptyState,
  QueryScreen,
  Screen,
  ScrollBody,
  type QueryState,
} from '@/components/ui';
import { handoverStrings } from '@/constants/strings/handovers';
import { useGetBookingQuery } from '@/services/api/bookings';
import type { BookingDetail } from '@/services/api/generated';

interface TripScreenProps<Data> {
  bookingId: string;
  title: string;
  query: QueryState<Data>;
  children: (booking: BookingDetail, data: Data) => ReactNode;
}

/** Renders `children` once both the booking and `query` have loaded. */
export function TripScreen<Data>({ bookingId, title, query, children }: TripScreenProps<Data>) {
  const bookingQuery = useGetBookingQuery({ bookingId });
  const booking = bookingQuery.currentData;
  const data = query.currentData;
  const combinedQuery = {
    currentData: booking && data ? { booking, data } : undefined,
    error: bookingQuery.error ?? query.error,
    isFetching: bookingQuery.isFetching || query.isFetching,
    refetch: () => Promise.all([bookingQuery.refetch(), query.refetch()]),
  };
  return (
    <QueryScreen title={title} query={combinedQuery}>
      {(loaded) => children(loaded.booking, loaded.data)}
    </QueryScreen>
  );
}

interface TripEmptyScreenProps extends Omit<ComponentProps<typeof EmptyState>, 'action'> {
  bookingId: string;
  screenTitle: string;
}

/** Explains why a trip has nothing to do or show here, and leads back to it. */
export function TripEmptyScreen({ bookingId, screenTitle, ...emptyState }: TripEmptyScreenProps) {
  const navigation = useNavigation();
  const openTrip = () => navigation.navigate('TripDetail', { bookingId }, { pop: true });
  return (
    <Screen header={<BackHeader title={screenTitle} />}>
      <ScrollBody>
        <EmptyState
          {...emptyState}
          action={{ label: handoverStrings.viewTrip, onPress: openTrip }}
        />
      </ScrollBody>
    </Screen>
  );
}

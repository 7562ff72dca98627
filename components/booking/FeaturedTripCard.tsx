import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card, Column, IconRow, RemoteImage, Text } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { tripsStrings } from '@/constants/strings/trips';
import type { BookingSummary } from '@/services/api/generated';
import { formatWeekdayDate } from '@/utils/calendarDates';
import { formatWeekdayDateTime } from '@/utils/instants';

import { BookingBadge } from './BookingBadge';

function describeSchedule(booking: BookingSummary): string {
  const { state, startDate, endDate, startsAt, dueBackAt, timeZone } = booking;
  if (state === 'active') return tripsStrings.dueBack(formatWeekdayDateTime(dueBackAt, timeZone));
  const start = formatWeekdayDateTime(startsAt, timeZone);
  return startDate === endDate ? start : `${start} – ${formatWeekdayDate(endDate)}`;
}

/** The large card of the trip that is in progress or comes next. */
export function FeaturedTripCard({ booking }: { booking: BookingSummary }) {
  const navigation = useNavigation();
  const { listing } = booking;
  return (
    <Card
      padding="none"
      onPress={() => navigation.navigate('TripDetail', { bookingId: booking.id })}
    >
      <View style={styles.photo}>
        {listing.photoUrl !== null && (
          <RemoteImage url={listing.photoUrl} size="card" style={StyleSheet.absoluteFill} />
        )}
        <BookingBadge booking={booking} />
      </View>
      <Column gap="xs" style={styles.details}>
        <Text variant="subheading" numberOfLines={2}>
          {listing.title}
        </Text>
        <IconRow icon="calendar-outline" text={describeSchedule(booking)} />
        <IconRow icon="map-marker-outline" text={booking.addressText || listing.placeLabel} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2, padding: spacing.md },
  details: { padding: spacing.lg },
});

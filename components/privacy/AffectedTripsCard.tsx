import { Card, Column, Text } from '@/components/ui';
import { deletionStrings as strings } from '@/constants/strings/privacy';
import type { AffectedTrip } from '@/services/api/generated';
import { formatDateRange } from '@/utils/calendarDates';
import { formatMoney } from '@/utils/money';
import { joinFacts } from '@/utils/text';

function describeTrip({ startDate, endDate, role, refund, currency }: AffectedTrip): string {
  const refundText = refund === null ? null : strings.refund[role](formatMoney(refund, currency));
  return joinFacts(formatDateRange(startDate, endDate), refundText);
}

export function AffectedTripsCard({ title, trips }: { title: string; trips: AffectedTrip[] }) {
  if (trips.length === 0) return null;
  return (
    <Card title={title}>
      {trips.map((trip) => (
        <Column key={trip.bookingId} gap="none">
          <Text variant="smallStrong">{trip.title}</Text>
          <Text variant="small" color="textSecondary">
            {describeTrip(trip)}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

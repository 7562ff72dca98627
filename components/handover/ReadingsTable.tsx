import { StyleSheet } from 'react-native';

import { Column, IconRow, Notice, Row, Text } from '@/components/ui';
import { comparisonStrings, readingStrings, stageNames } from '@/constants/strings/handovers';
import type { BookingDetail, HandoverComparison, HandoverRecord } from '@/services/api/generated';
import { formatDateTime } from '@/utils/instants';
import { formatFuelLevel, formatMeterReading } from '@/utils/readings';

interface ReadingsTableProps {
  booking: BookingDetail;
  handovers: HandoverComparison;
}

export function ReadingsTable({
  booking,
  handovers: { checkIn, checkOut, usage },
}: ReadingsTableProps) {
  const { kind } = booking.listing;
  return (
    <>
      <Row gap="md" style={styles.columns}>
        <RecordColumn booking={booking} title={stageNames.checkin} record={checkIn} />
        <RecordColumn booking={booking} title={stageNames.checkout} record={checkOut} />
      </Row>
      {usage && (
        <Notice
          icon={kind === 'boat' ? 'timer-outline' : 'map-marker-distance'}
          message={readingStrings.usage[kind]}
          value={formatMeterReading(usage.amount, usage.unit) ?? undefined}
        />
      )}
    </>
  );
}

interface RecordColumnProps {
  booking: BookingDetail;
  title: string;
  record: HandoverRecord | null;
}

function RecordColumn({ booking, title, record }: RecordColumnProps) {
  const meterReading = record && formatMeterReading(record.meterReading, record.meterUnit);
  const fuelLevel = record && formatFuelLevel(record.fuelPercent);
  const absence = booking.completedAt ? comparisonStrings.notRecorded : comparisonStrings.notYet;
  return (
    <Column accessible fill gap="xs">
      <Text variant="caption" color="textSecondary">
        {title}
      </Text>
      <Text variant="smallStrong">
        {record ? formatDateTime(record.createdAt, booking.timeZone) : absence}
      </Text>
      {meterReading !== null && <IconRow icon="speedometer" text={meterReading} />}
      {fuelLevel !== null && (
        <IconRow icon="gas-station-outline" text={readingStrings.fuel(fuelLevel)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: 'flex-start' } });

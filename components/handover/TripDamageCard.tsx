import { Badge, Card, Text } from '@/components/ui';
import { damageStrings } from '@/constants/strings/handovers';
import type { TripDamageRecord } from '@/services/api/generated';

import { DamageRecordRow } from './DamageRecordRow';

interface TripDamageCardProps {
  title: string;
  message?: string;
  records: TripDamageRecord[];
  timeZone: string;
}

function DamageOriginBadge({ record: { predatesTrip, stage } }: { record: TripDamageRecord }) {
  if (predatesTrip) return <Badge icon="history" label={damageStrings.predatesTrip} />;
  return (
    <Badge tone={stage === 'checkin' ? 'info' : 'waiting'} label={damageStrings.notedAt[stage]} />
  );
}

export function TripDamageCard({ title, message, records, timeZone }: TripDamageCardProps) {
  if (records.length === 0) return null;
  return (
    <Card title={title}>
      {message !== undefined && (
        <Text variant="small" color="textSecondary">
          {message}
        </Text>
      )}
      {records.map((record) => (
        <DamageRecordRow key={record.id} record={record} timeZone={timeZone}>
          <DamageOriginBadge record={record} />
        </DamageRecordRow>
      ))}
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { toast } from 'sonner-native';

import type { RootScreenProps } from '@/app/navigation/types';
import { DamageRecordRow } from '@/components/handover/DamageRecordRow';
import {
  BackHeader,
  Badge,
  Button,
  Card,
  EmptyState,
  PagedList,
  Row,
  Screen,
  SegmentedControl,
} from '@/components/ui';
import { damageStrings, handoverStrings } from '@/constants/strings/handovers';
import { showErrorToast } from '@/hooks/toasts';
import type { ListingDamageRecord } from '@/services/api/generated';
import {
  useListDamageRecordPagesInfiniteQuery,
  useUpdateDamageRecordMutation,
} from '@/services/api/handovers';
import { formatInstantDate } from '@/utils/instants';

const SEGMENTS = [
  { value: false, label: damageStrings.unrepaired },
  { value: true, label: damageStrings.repaired },
];

export function DamageRecordsScreen({ route }: RootScreenProps<'DamageRecords'>) {
  const { listingId } = route.params;
  const [isRepaired, setIsRepaired] = useState(false);
  const query = useListDamageRecordPagesInfiniteQuery({ listingId, isRepaired });

  const header = (
    <BackHeader title={damageStrings.title}>
      <SegmentedControl options={SEGMENTS} value={isRepaired} onChange={setIsRepaired} />
    </BackHeader>
  );
  const empty = isRepaired ? (
    <EmptyState
      icon="wrench-outline"
      title={damageStrings.emptyRepairedTitle}
      message={damageStrings.emptyRepairedMessage}
    />
  ) : (
    <EmptyState
      icon="shield-check-outline"
      title={damageStrings.emptyTitle}
      message={damageStrings.emptyMessage}
    />
  );

  return (
    <Screen header={header}>
      <PagedList
        query={query}
        empty={empty}
        renderItem={(record) => (
          <DamageRecordCard key={record.id} listingId={listingId} record={record} />
        )}
      />
    </Screen>
  );
}

function DamageRecordCard({
  listingId,
  record,
}: {
  listingId: string;
  record: ListingDamageRecord;
}) {
  const navigation = useNavigation();
  const [updateDamageRecord, { isLoading }] = useUpdateDamageRecordMutation();
  const { bookingId, repairedAt } = record;

  async function toggleRepaired() {
    const damageRecordUpdate = { isRepaired: repairedAt === null };
    const { error } = await updateDamageRecord({
      listingId,
      recordId: record.id,
      damageRecordUpdate,
    });
    if (error) showErrorToast(error);
    else toast.success(repairedAt ? damageStrings.markedUnrepaired : damageStrings.markedRepaired);
  }

  return (
    <Card>
      <DamageRecordRow record={record}>
        {repairedAt ? (
          <Badge
            tone="success"
            icon="check-circle"
            label={damageStrings.repairedOn(formatInstantDate(repairedAt))}
          />
        ) : (
          <Badge tone="waiting" icon="eye-outline" label={damageStrings.visibleToRenters} />
        )}
      </DamageRecordRow>
      <Row>
        <Button
          fill
          size="small"
          variant="outline"
          label={handoverStrings.viewTrip}
          onPress={() => navigation.navigate('TripDetail', { bookingId })}
        />
        <Button
          fill
          size="small"
          variant={repairedAt ? 'outline' : 'primary'}
          label={repairedAt ? damageStrings.markUnrepaired : damageStrings.markRepaired}
          loading={isLoading}
          onPress={toggleRepaired}
        />
      </Row>
    </Card>
  );
}

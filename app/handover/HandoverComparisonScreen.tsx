import type { RootScreenProps } from '@/app/navigation/types';
import { PhotoPairCard } from '@/components/handover/PhotoPairCard';
import { ReadingsTable } from '@/components/handover/ReadingsTable';
import { TripDamageCard } from '@/components/handover/TripDamageCard';
import { TripEmptyScreen, TripScreen } from '@/components/handover/TripScreen';
import { TripSummaryRow } from '@/components/handover/TripSummaryRow';
import { BackHeader, Button, Card, Divider, Screen, ScrollBody } from '@/components/ui';
import { comparisonStrings, damageStrings } from '@/constants/strings/handovers';
import type { BookingDetail, HandoverComparison, InspectionStage } from '@/services/api/generated';
import { useGetHandoversQuery } from '@/services/api/handovers';

export function HandoverComparisonScreen({
  navigation,
  route,
}: RootScreenProps<'HandoverComparison'>) {
  const { bookingId } = route.params;
  const query = useGetHandoversQuery({ bookingId });

  function renderAddButton(stage: InspectionStage) {
    return (
      <Button
        variant="outline"
        icon="camera-plus-outline"
        label={comparisonStrings.addPhotos}
        onPress={() => navigation.navigate('Handover', { bookingId, stage })}
      />
    );
  }

  function renderComparison(booking: BookingDetail, handovers: HandoverComparison) {
    if (!handovers.checkIn) {
      return (
        <TripEmptyScreen
          bookingId={bookingId}
          screenTitle={comparisonStrings.title}
          icon="image-multiple-outline"
          title={comparisonStrings.emptyTitle}
          message={comparisonStrings.emptyMessage}
        />
      );
    }
    return (
      <Screen
        header={<BackHeader title={comparisonStrings.title} />}
        footer={handovers.openStage && renderAddButton(handovers.openStage)}
      >
        <ScrollBody onRefresh={query.refetch}>
          <Card>
            <TripSummaryRow booking={booking} />
            <Divider />
            <ReadingsTable booking={booking} handovers={handovers} />
          </Card>
          <TripDamageCard
            title={damageStrings.onRecord}
            records={handovers.damageRecords}
            timeZone={booking.timeZone}
          />
          {handovers.pairs.map((pair) => (
            <PhotoPairCard key={pair.angle} booking={booking} pair={pair} />
          ))}
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <TripScreen bookingId={bookingId} title={comparisonStrings.title} query={query}>
      {renderComparison}
    </TripScreen>
  );
}

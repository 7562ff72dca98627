import { useNavigation } from '@react-navigation/native';

import { Button, Card, PhotoGrid, PhotoTile } from '@/components/ui';
import { angleStrings, comparisonStrings, handoverStrings } from '@/constants/strings/handovers';
import type { BookingDetail, HandoverComparison } from '@/services/api/generated';

import { ReadingsTable } from './ReadingsTable';

const THUMBNAIL_COUNT = 4;

interface HandoverSummaryCardProps {
  booking: BookingDetail;
  handovers: HandoverComparison;
}

export function HandoverSummaryCard({ booking, handovers }: HandoverSummaryCardProps) {
  const navigation = useNavigation();
  const { checkOut, openStage, pairs } = handovers;
  const openComparison = () => navigation.navigate('HandoverComparison', { bookingId: booking.id });
  const actionLabel = checkOut ? comparisonStrings.compare : comparisonStrings.view;

  return (
    <Card title={comparisonStrings.title} action={{ label: actionLabel, onPress: openComparison }}>
      <PhotoGrid columnCount={THUMBNAIL_COUNT}>
        {pairs.slice(0, THUMBNAIL_COUNT).map((pair) => {
          const photo = pair.checkOut[0] ?? pair.checkIn[0];
          const label = handoverStrings.photoLabel(angleStrings[pair.angle].label);
          return (
            photo && (
              <PhotoTile key={pair.angle} url={photo.url} label={label} onPress={openComparison} />
            )
          );
        })}
      </PhotoGrid>
      <ReadingsTable booking={booking} handovers={handovers} />
      {openStage && (
        <Button
          variant="outline"
          size="small"
          icon="camera-plus-outline"
          label={comparisonStrings.addPhotos}
          onPress={() =>
            navigation.navigate('Handover', { bookingId: booking.id, stage: openStage })
          }
        />
      )}
    </Card>
  );
}

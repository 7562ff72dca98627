import { useState } from 'react';
import { View } from 'react-native';

import { Card, Column, ImageViewer, PhotoTile, Row, Text } from '@/components/ui';
import { PHOTO_ASPECT_RATIO } from '@/components/ui/PhotoTile';
import { radius } from '@/constants/radius';
import { angleStrings, comparisonStrings, stageNames } from '@/constants/strings/handovers';
import { createThemedStyles } from '@/providers/ThemeProvider';
import type { BookingDetail, HandoverPhoto, HandoverPhotoPair } from '@/services/api/generated';
import { formatDateTime } from '@/utils/instants';

import { getPartyName } from './partyNames';

interface PhotoPairCardProps {
  booking: BookingDetail;
  pair: HandoverPhotoPair;
}

export function PhotoPairCard({ booking, pair }: PhotoPairCardProps) {
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const urls = [...pair.checkIn, ...pair.checkOut].map((photo) => photo.url);
  const { label } = angleStrings[pair.angle];

  function renderStage(stageName: string, photos: HandoverPhoto[]) {
    return (
      <Column fill gap="xs">
        <Text variant="captionStrong">{stageName}</Text>
        {photos.map(({ imageId, url, authorRole, takenAt }) => (
          <Column key={imageId} gap="xs">
            <PhotoTile
              url={url}
              label={comparisonStrings.photoLabel(label, stageName)}

              onPress={() => setOpenIndex(urls.indexOf(url))}
            />
            <Text variant="caption" color="textSecondary">
              {comparisonStrings.takenBy(
                getPartyName(booking, authorRole),
                formatDateTime(takenAt, booking.timeZone),
              )}
            </Text>
          </Column>
        ))}
        {photos.length === 0 && (
          <View style={styles.missingPhoto}>
            <Text variant="caption" color="neutralText" align="center">
              {comparisonStrings.noPhoto(stageName)}
            </Text>
          </View>
        )}
      </Column>
    );
  }

  return (
    <Card title={label}>
      <Row style={styles.stages}>
        {renderStage(stageNames.checkin, pair.checkIn)}
        {renderStage(stageNames.checkout, pair.checkOut)}
      </Row>
      <ImageViewer urls={urls} index={openIndex} onClose={() => setOpenIndex(null)} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stages: { alignItems: 'flex-start' },
  missingPhoto: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    justifyContent: 'center',
    borderRadius: radius.photo,
    backgroundColor: colors.neutralFill,
  },
}));

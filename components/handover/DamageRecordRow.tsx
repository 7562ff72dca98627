import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconCircle, ImageViewer, PhotoTile, Row, Text } from '@/components/ui';
import { angleStrings, damageStrings } from '@/constants/strings/handovers';
import type { ListingDamageRecord, TripDamageRecord } from '@/services/api/generated';
import { formatInstantDate } from '@/utils/instants';
import { joinFacts } from '@/utils/text';

interface DamageRecordRowProps extends PropsWithChildren {
  record: ListingDamageRecord | TripDamageRecord;
  timeZone?: string;
}

export function DamageRecordRow({ record, timeZone, children }: DamageRecordRowProps) {
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const { angle, note, photoUrl, createdAt } = record;

  return (
    <Row gap="md" style={styles.row}>
      {photoUrl ? (
        <>
          <PhotoTile
            url={photoUrl}
            label={damageStrings.viewPhoto(note)}
            onPress={() => setIsPhotoOpen(true)}
            style={styles.photo}
          />
          <ImageViewer
            urls={[photoUrl]}
            index={isPhotoOpen ? 0 : null}
            onClose={() => setIsPhotoOpen(false)}
          />
        </>
      ) : (
        <IconCircle icon="image-off-outline" />
      )}
      <Column fill gap="xs">
        {note !== '' && <Text variant="smallStrong">{note}</Text>}
        <Text variant="caption" color="textSecondary">
          {joinFacts(angleStrings[angle].label, formatInstantDate(createdAt, timeZone))}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  photo: { width: 88 },
});

import { StyleSheet } from 'react-native';

import { Map } from '@/components/map/Map';
import { Card, Column, Text } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { listingDetailStrings as strings } from '@/constants/strings/listingDetail';
import type { ListingDetail } from '@/services/api/generated';
import { createRegion } from '@/utils/mapRegion';
import { joinFacts } from '@/utils/text';

const MAP_SPAN_KM = 4;

export function AreaCard({
  listing: { lat, lng, areaRadiusMeters, placeLabel },
}: {
  listing: ListingDetail;
}) {
  if (lat === null || lng === null) return null;
  return (
    <Card padding="none">
      <Map
        isStatic
        label={strings.areaMap}
        region={createRegion({ lat, lng }, MAP_SPAN_KM)}
        area={{ lat, lng, radiusMeters: areaRadiusMeters }}
        style={styles.map}
      />
      <Column gap="xs" style={styles.caption}>
        <Text role="heading" variant="cardTitle">
          {joinFacts(strings.areaTitle, placeLabel)}
        </Text>
        <Text variant="small" color="textSecondary">
          {strings.areaNote}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 170 },
  caption: { padding: spacing.lg },
});

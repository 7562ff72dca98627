import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { Map } from '@/components/map/Map';
import { Card, Column, IconButton, IconRow, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { tripDetailStrings as strings } from '@/constants/strings/tripDetail';
import type { BookingDetail } from '@/services/api/generated';
import { createRegion } from '@/utils/mapRegion';

const MAP_SPAN_KM = 3;

async function copyAddress(address: string) {
  if (await setStringAsync(address)) toast.success(strings.addressCopied);
}

export function PickupCard({ booking }: { booking: BookingDetail }) {
  const { addressText, pickupPoint } = booking;
  if (booking.state === 'requested' && booking.role === 'renter') {
    return (
      <Card>
        <IconRow
          icon="map-marker-outline"
          text={strings.addressHidden(booking.listing.placeLabel)}
        />
      </Card>
    );
  }
  if (!addressText || !pickupPoint) return null;

  return (
    <Card padding="none">
      <Map
        isStatic
        label={strings.pickupMap}
        region={createRegion(pickupPoint, MAP_SPAN_KM)}
        pin={pickupPoint}
        style={styles.map}
      />
      <Row style={styles.address}>
        <Column fill gap="none">
          <Text variant="caption" color="textSecondary">
            {strings.pickupAddress}
          </Text>
          <Text selectable variant="bodyStrong">
            {addressText}
          </Text>
        </Column>
        <IconButton
          icon="content-copy"
          color="textSecondary"
          label={strings.copyAddress}
          onPress={() => void copyAddress(addressText)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 130 },
  address: { paddingVertical: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.xs },
});

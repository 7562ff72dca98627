import { StyleSheet, View } from 'react-native';

import { Map } from '@/components/map/Map';
import { Notice } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { commonStrings } from '@/constants/strings/common';
import { exploreStrings } from '@/constants/strings/explore';
import { listingFactStrings } from '@/constants/strings/listingDetail';
import { useListingMap } from '@/hooks/explore/useListingMap';
import type { MapCluster, MapPin } from '@/services/api/generated';
import type { MapMarker } from '@/services/device/map';
import { LISTING_KIND_ICONS } from '@/utils/listingFacts';
import type { MapRegion } from '@/utils/mapRegion';
import { formatPrice } from '@/utils/money';
import type { SearchCriteria } from '@/utils/searchCriteria';

import { MapListingCards } from './MapListingCards';
import { MarkerPill } from './MarkerPill';

interface ListingMapProps {
  criteria: SearchCriteria;
  initialRegion: MapRegion;
}

export function ListingMap({ criteria, initialRegion }: ListingMapProps) {
  const map = useListingMap(criteria, initialRegion);

  function buildPinMarker(pin: MapPin): MapMarker {
    const price = formatPrice(pin.dailyPrice, pin.currency);
    const isSelected = pin.listingId === map.selectedMarkerId;
    return {
      id: pin.listingId,
      lat: pin.lat,
      lng: pin.lng,
      label: exploreStrings.pinLabel(listingFactStrings.kinds[pin.kind], price),
      content: (
        <MarkerPill text={price} icon={LISTING_KIND_ICONS[pin.kind]} isSelected={isSelected} />
      ),
      isSelected,
      onPress: () => map.selectPin(pin),
    };
  }

  function buildClusterMarker(cluster: MapCluster): MapMarker {
    const count = `${cluster.count}${cluster.hasMore ? '+' : ''}`;
    const isSelected = cluster.id === map.selectedMarkerId;
    return {
      id: cluster.id,
      lat: cluster.lat,
      lng: cluster.lng,
      label: exploreStrings.clusterLabel(count),
      content: <MarkerPill text={count} isSelected={isSelected} />,
      isSelected,
      onPress: () => map.selectCluster(cluster),
    };
  }

  return (
    <>
      <Map
        label={exploreStrings.mapLabel}
        {...map.camera}
        markers={[...map.clusters.map(buildClusterMarker), ...map.pins.map(buildPinMarker)]}
        onRegionChange={map.setVisibleRegion}
        style={styles.map}
      />
      {map.retry && (
        <View style={styles.error}>
          <Notice
            tone="error"
            message={exploreStrings.mapFailed}
            action={{ label: commonStrings.retry, onPress: map.retry }}
          />
        </View>
      )}
      {map.selectedListings.length > 0 && <MapListingCards listings={map.selectedListings} />}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  error: { position: 'absolute', top: spacing.md, left: spacing.gutter, right: spacing.gutter },
});

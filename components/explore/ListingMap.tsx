import { StyleSheet, View } from 'react-native';

import { Map } from '@/components/map/Map';
import { Notice } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { commonStrings } from '@/constants/strings/common';
import { exploreStrings } from '@/constants/strings/explore';
import { useListingMap } from '@/hooks/explore/useListingMap';
import type { MapRegion } from '@/utils/mapRegion';
import type { SearchCriteria } from '@/utils/searchCriteria';

import { buildListingMarkers } from './listingMarkers';
import { MapListingCards } from './MapListingCards';

interface ListingMapProps {
  criteria: SearchCriteria;
  initialRegion: MapRegion;
}

export function ListingMap({ criteria, initialRegion }: ListingMapProps) {
  const map = useListingMap(criteria, initialRegion);

  return (
    <>
      <Map
        label={exploreStrings.mapLabel}
        {...map.camera}
        markers={buildListingMarkers(map)}
        onRegionChange={map.setVisibleRegion}
        onLayout={({ nativeEvent }) => map.setSize(nativeEvent.layout)}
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

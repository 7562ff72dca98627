import type { IconName } from '@/components/ui';
import { exploreStrings } from '@/constants/strings/explore';
import { listingFactStrings } from '@/constants/strings/listingDetail';
import type { ListingMapState } from '@/hooks/explore/useListingMap';
import type { MapCluster, MapPin } from '@/services/api/generated';
import type { MapMarker } from '@/services/device/map';
import { LISTING_KIND_ICONS } from '@/utils/listingFacts';
import { findOverlappingMarkerIds } from '@/utils/markerOverlap';
import { formatPrice } from '@/utils/money';

import { estimatePillSize, MarkerDot, MarkerPill } from './MarkerPill';

interface MarkerDescription extends Omit<MapMarker, 'content' | 'zIndex'> {
  text: string;
  icon?: IconName;
}

function describePin(pin: MapPin, map: ListingMapState): MarkerDescription {
  const price = formatPrice(pin.dailyPrice, pin.currency);
  return {
    id: pin.listingId,
    lat: pin.lat,
    lng: pin.lng,
    label: exploreStrings.pinLabel(listingFactStrings.kinds[pin.kind], price),
    text: price,
    icon: LISTING_KIND_ICONS[pin.kind],
    onPress: () => map.selectPin(pin),
  };
}

function describeCluster(cluster: MapCluster, map: ListingMapState): MarkerDescription {
  const count = `${cluster.count}${cluster.hasMore ? '+' : ''}`;
  return {
    id: cluster.id,
    lat: cluster.lat,
    lng: cluster.lng,
    label: exploreStrings.clusterLabel(count),
    text: count,
    onPress: () => map.selectCluster(cluster),
  };
}

/** Where pills would overlap, the selected one stays, then a cluster; the others become dots. */
export function buildListingMarkers(map: ListingMapState): MapMarker[] {
  const descriptions = [
    ...map.clusters.map((cluster) => describeCluster(cluster, map)),
    ...map.pins.map((pin) => describePin(pin, map)),
  ];
  const isSelected = ({ id }: MarkerDescription) => id === map.selectedMarkerId;
  const boxesByPriority = [
    ...descriptions.filter(isSelected),
    ...descriptions.filter((description) => !isSelected(description)),
  ].map((description) => ({ ...description, ...estimatePillSize(description) }));
  const dotIds = findOverlappingMarkerIds(boxesByPriority, map.visibleRegion, map.size);

  return descriptions.map((description) => {
    const { text, icon, ...marker } = description;
    if (dotIds.has(marker.id)) return { ...marker, zIndex: 0, content: <MarkerDot /> };
    const content = <MarkerPill text={text} icon={icon} isSelected={isSelected(description)} />;
    return { ...marker, zIndex: 1, content };
  });
}

import type { MapPoint, MapRegion } from './mapRegion';

export interface Size {
  width: number;
  height: number;
}

interface MarkerBox extends MapPoint, Size {
  id: string;
}

/** Returns the difference in degrees, the short way around the globe. */
function getLongitudeDistance(first: MapPoint, second: MapPoint): number {
  const distance = Math.abs(first.lng - second.lng) % 360;
  return Math.min(distance, 360 - distance);
}

/**
 * Returns the ids of the markers that have no room on a map of `mapSize` that shows `region`.
 * Of two markers that overlap, the earlier one in `markers` keeps its room.
 */
export function findOverlappingMarkerIds(
  markers: readonly MarkerBox[],
  region: MapRegion,
  mapSize: Size,
): Set<string> {
  function isOverlapping(first: MarkerBox, second: MarkerBox): boolean {
    const distanceX = (getLongitudeDistance(first, second) / region.lngDelta) * mapSize.width;
    const distanceY = (Math.abs(first.lat - second.lat) / region.latDelta) * mapSize.height;
    return (
      distanceX < (first.width + second.width) / 2 && distanceY < (first.height + second.height) / 2
    );
  }

  const placedMarkers: MarkerBox[] = [];
  const overlappingIds = new Set<string>();
  for (const marker of markers) {
    if (placedMarkers.some((placed) => isOverlapping(placed, marker)))
      overlappingIds.add(marker.id);
    else placedMarkers.push(marker);
  }
  return overlappingIds;
}

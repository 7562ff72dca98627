import { getLongitudeScale, type MapPoint, type MapRegion } from '@/utils/mapRegion';
import type { Size } from '@/utils/markerOverlap';

export interface Offset {
  x: number;
  y: number;
}

const MAX_LAT_DELTA = 160;
const MIN_LAT_DELTA = 0.002;

/** Widens `region` to the aspect ratio of `size`, on an equirectangular projection. */
export function fitRegion(region: MapRegion, { width, height }: Size): MapRegion {
  const lngPerLat = width / height / getLongitudeScale(region.lat);
  const latDelta = Math.max(region.latDelta, region.lngDelta / lngPerLat);
  return { ...region, latDelta, lngDelta: latDelta * lngPerLat };
}

export function projectPoint(point: MapPoint, region: MapRegion, size: Size): Offset {
  return {
    x: (0.5 + (point.lng - region.lng) / region.lngDelta) * size.width,
    y: (0.5 - (point.lat - region.lat) / region.latDelta) * size.height,
  };
}

/** Returns the point that is `offset` points on the screen away from `point`. */
export function movePoint(
  point: MapPoint,
  offset: Offset,
  region: MapRegion,
  size: Size,
): MapPoint {
  return {
    lat: point.lat - (offset.y / size.height) * region.latDelta,
    lng: point.lng + (offset.x / size.width) * region.lngDelta,
  };
}

export function zoomRegion(region: MapRegion, factor: number): MapRegion {
  const latDelta = Math.min(Math.max(region.latDelta / factor, MIN_LAT_DELTA), MAX_LAT_DELTA);
  return { ...region, latDelta, lngDelta: (region.lngDelta * latDelta) / region.latDelta };
}

export interface MapPoint {
  lat: number;
  lng: number;
}

/** A centre and the span around it, in degrees. */
export interface MapRegion extends MapPoint {
  latDelta: number;
  lngDelta: number;
}

export const KM_PER_DEGREE = 111.2;

export const WORLD_REGION: MapRegion = { lat: 30, lng: -30, latDelta: 100, lngDelta: 140 };

/** Returns the length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.max(Math.cos((lat * Math.PI) / 180), 0.01);
}

/** Returns the square region with sides of `spanKm` around `center`. */
export function createRegion({ lat, lng }: MapPoint, spanKm: number): MapRegion {
  const latDelta = spanKm / KM_PER_DEGREE;
  return { lat, lng, latDelta, lngDelta: latDelta / getLongitudeScale(lat) };
}

interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

const BOUNDS_MARGIN_FACTOR = 1.5;
const MIN_SPAN_KM = 3;

/** Returns a region that shows `bounds` with a margin. West exceeds east across the antimeridian. */
export function createRegionAroundBounds({ west, south, east, north }: MapBounds): MapRegion {
  const lngSpan = east >= west ? east - west : east - west + 360;
  const lng = west + lngSpan / 2;
  const minimum = createRegion(
    { lat: (south + north) / 2, lng: lng > 180 ? lng - 360 : lng },
    MIN_SPAN_KM,
  );
  return {
    ...minimum,
    latDelta: Math.min(Math.max((north - south) * BOUNDS_MARGIN_FACTOR, minimum.latDelta), 180),
    lngDelta: Math.min(Math.max(lngSpan * BOUNDS_MARGIN_FACTOR, minimum.lngDelta), 360),
  };
}

/** Formats `region` as the API's "west,south,east,north". */
export function formatRegionBounds({ lat, lng, latDelta, lngDelta }: MapRegion): string {
  const south = Math.max(lat - latDelta / 2, -90);
  const north = Math.min(lat + latDelta / 2, 90);
  return [lng - lngDelta / 2, south, lng + lngDelta / 2, north]
    .map((degrees) => degrees.toFixed(4))
    .join();
}

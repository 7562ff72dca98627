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

/** Returns the length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.max(Math.cos((lat * Math.PI) / 180), 0.01);
}

/** Returns the square region with sides of `spanKm` around `center`. */
export function createRegion({ lat, lng }: MapPoint, spanKm: number): MapRegion {
  const latDelta = spanKm / KM_PER_DEGREE;
  return { lat, lng, latDelta, lngDelta: latDelta / getLongitudeScale(lat) };
}

import { findOverlappingMarkerIds } from './markerOverlap';

// One degree is 100 points in both directions.
const REGION = { lat: 0, lng: 0, latDelta: 6, lngDelta: 4 };
const MAP_SIZE = { width: 400, height: 600 };

function buildMarker(id: string, lng: number, lat = 0) {
  return { id, lat, lng, width: 60, height: 30 };
}

function findIds(...markers: ReturnType<typeof buildMarker>[]) {
  return [...findOverlappingMarkerIds(markers, REGION, MAP_SIZE)];
}

test('the later of two overlapping markers has no room', () => {
  expect(findIds(buildMarker('first', 0), buildMarker('second', 0.59, 0.29))).toEqual(['second']);
});

test.each([
  ['side by side', 0.61, 0],
  ['one above the other', 0, 0.31],
])('markers that are %s both have room', (_arrangement, lng, lat) => {
  expect(findIds(buildMarker('first', 0), buildMarker('second', lng, lat))).toEqual([]);
});

test('a marker without room takes none from the next one', () => {
  const ids = findIds(
    buildMarker('first', 0),
    buildMarker('second', 0.4),
    buildMarker('third', 0.8),
  );

  expect(ids).toEqual(['second']);
});

test('markers overlap across the antimeridian', () => {
  expect(findIds(buildMarker('east', 179.9), buildMarker('west', -179.9))).toEqual(['west']);
});

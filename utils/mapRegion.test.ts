import { createRegion, createRegionAroundBounds, formatRegionBounds } from './mapRegion';

test('a square region at 60° spans twice as many degrees of longitude', () => {
  expect(createRegion({ lat: 60, lng: 10 }, 111.2).lngDelta).toBeCloseTo(2);
});

test('bounds across the antimeridian are centred on it', () => {
  expect(createRegionAroundBounds({ west: 179, south: -18, east: -177, north: -16 })).toEqual({
    lat: -17,
    lng: -179,
    latDelta: 3,
    lngDelta: 6,
  });
});

test('formatted bounds stop at the pole', () => {
  expect(formatRegionBounds({ lat: 80, lng: 10, latDelta: 40, lngDelta: 20 })).toBe(
    '0.0000,60.0000,20.0000,90.0000',
  );
});

import * as Location from 'expo-location';

import { locationService } from './location';
import { PermissionDeniedError } from './permissions';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 43.51, longitude: 16.44 } })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

test('prefers a recent position to a new fix', async () => {
  jest
    .mocked(Location.getLastKnownPositionAsync)
    .mockResolvedValueOnce({ coords: { latitude: 25.77, longitude: -80.19 } });

  expect(await locationService.getCurrentPosition()).toEqual({ lat: 25.77, lng: -80.19 });
});

test('takes a new fix when there is no recent position', async () => {
  expect(await locationService.getCurrentPosition()).toEqual({ lat: 43.51, lng: 16.44 });
});

test('rejects when the permission is refused', async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValueOnce({ granted: false });

  await expect(locationService.getCurrentPosition()).rejects.toEqual(
    new PermissionDeniedError('location'),
  );
});

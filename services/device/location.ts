import * as Location from 'expo-location';

import { PermissionDeniedError } from './permissions';
import type { LocationService } from './types';

const MAX_POSITION_AGE_MS = 5 * 60_000;

export const locationService: LocationService = {
  async getCurrentPosition() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) throw new PermissionDeniedError('location');

    // A new fix can take several seconds, and a recent one is accurate enough for a search.
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { placeStrings } from '@/constants/strings/explore';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { useLazyGetNearestPlaceQuery } from '@/services/api/search';
import { PermissionDeniedError } from '@/services/device/permissions';
import { useAppDispatch } from '@/stores/hooks';
import { placeChanged, recentPlaceAdded } from '@/stores/searchSlice';
import type { SearchPlace } from '@/utils/searchCriteria';

// About 100 m, which is all that a search needs to know of the user's position.
const POSITION_DECIMALS = 3;

export function usePlaceChoice() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { location } = useDeviceServices();
  const [getNearestPlace] = useLazyGetNearestPlaceQuery();
  const [locationStatus, setLocationStatus] = useState<'idle' | 'locating' | 'denied' | 'failed'>(
    'idle',
  );

  function applyPlace(place: SearchPlace | null) {
    // The user may have left the screen while the position was being determined.
    if (!navigation.isFocused()) return;
    dispatch(placeChanged(place));
    navigation.goBack();
  }

  function choosePlace({ name, label, lat, lng, currency }: SearchPlace) {
    const place = { name, label, lat, lng, currency };
    dispatch(recentPlaceAdded(place));
    applyPlace(place);
  }

  async function chooseCurrentLocation() {
    setLocationStatus('locating');
    try {
      const { lat, lng } = await location.getCurrentPosition();
      const point = {
        lat: Number(lat.toFixed(POSITION_DECIMALS)),
        lng: Number(lng.toFixed(POSITION_DECIMALS)),
      };
      const { name, currency } = await getNearestPlace(point).unwrap();
      applyPlace({ ...point, name, currency, label: placeStrings.currentLocationLabel });
    } catch (error) {
      setLocationStatus(error instanceof PermissionDeniedError ? 'denied' : 'failed');
    }
  }

  return {
    choosePlace,
    chooseAnywhere: () => applyPlace(null),
    chooseCurrentLocation,
    locationStatus,
  };
}

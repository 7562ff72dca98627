import { View } from 'react-native';

import { PlaceRow } from '@/components/place/PlaceRow';
import { PlaceSearchField } from '@/components/place/PlaceSearchField';
import { BackHeader, FormBody, Notice, Screen } from '@/components/ui';
import { commonStrings } from '@/constants/strings/common';
import { exploreStrings, placeStrings } from '@/constants/strings/explore';
import { usePlaceChoice } from '@/hooks/explore/usePlaceChoice';
import { useSearchCriteria } from '@/hooks/explore/useSearchCriteria';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';

export function PlaceSearchScreen() {
  const device = useDeviceServices();
  const { recentPlaces } = useSearchCriteria();
  const { choosePlace, chooseAnywhere, chooseCurrentLocation, locationStatus } = usePlaceChoice();
  const isLocating = locationStatus === 'locating';

  return (
    <Screen header={<BackHeader title={placeStrings.title} />} background="surface">
      <FormBody>
        <PlaceSearchField autoFocus label={placeStrings.field} onSelect={choosePlace}>
          {locationStatus === 'denied' && (
            <Notice
              icon="crosshairs-off"
              title={placeStrings.locationDeniedTitle}
              message={placeStrings.locationDenied}
              action={{
                label: commonStrings.openSettings,
                onPress: () => void device.openSettings(),
              }}
            />
          )}
          {locationStatus === 'failed' && (
            <Notice tone="error" message={placeStrings.locationFailed} />
          )}
          <View>
            <PlaceRow
              icon="crosshairs-gps"
              title={isLocating ? placeStrings.locating : placeStrings.currentLocation}
              disabled={isLocating}
              onPress={chooseCurrentLocation}
            />
            <PlaceRow
              icon="earth"
              title={exploreStrings.anywhere}
              description={placeStrings.anywhereDescription}
              onPress={chooseAnywhere}
            />
            {recentPlaces.map((place) => (
              <PlaceRow
                key={place.label}
                icon="history"
                title={place.label}
                onPress={() => choosePlace(place)}
              />
            ))}
          </View>
        </PlaceSearchField>
      </FormBody>
    </Screen>
  );
}

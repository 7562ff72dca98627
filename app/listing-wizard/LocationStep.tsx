import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { WizardForm } from '@/components/listing-wizard/WizardForm';
import { Map } from '@/components/map/Map';
import { PlaceSearchField } from '@/components/place/PlaceSearchField';
import { Button, Column, FieldError, FormTextField, IconRow } from '@/components/ui';
import { radius } from '@/constants/radius';
import { listingWizardStrings as strings } from '@/constants/strings/listingWizard';
import type { WizardStepProps } from '@/hooks/listing-wizard/useListingWizard';
import { useWizardStep } from '@/hooks/listing-wizard/useWizardStep';
import { useDeviceErrorToast } from '@/hooks/useDeviceErrorToast';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { locationSchema, TEXT_LIMITS } from '@/utils/listingForms';
import { createRegion, type MapPoint } from '@/utils/mapRegion';

const MAP_SPAN_KM = 6;

export function LocationStep({ wizard, listing }: WizardStepProps) {
  const device = useDeviceServices();
  const showDeviceError = useDeviceErrorToast();
  const { form, controls } = useWizardStep(wizard, locationSchema, {
    lat: listing.lat,
    lng: listing.lng,
    addressText: listing.addressText,
  });
  const [lat, lng] = useWatch({ control: form.control, name: ['lat', 'lng'] });
  const pin = lat === null || lng === null ? null : { lat, lng };
  // Apart from the pin, so that the map stays still while the owner moves the pin on it.
  const [mapCenter, setMapCenter] = useState(pin);
  const [isLocating, setIsLocating] = useState(false);

  function movePin(point: MapPoint): void {
    form.setValue('lng', point.lng);
    form.setValue('lat', point.lat, { shouldValidate: true });
  }

  function centerOnPoint(point: MapPoint): void {
    movePin(point);
    setMapCenter(point);
  }

  async function locateDevice(): Promise<void> {
    setIsLocating(true);
    try {
      centerOnPoint(await device.location.getCurrentPosition());
    } catch (error) {
      showDeviceError(error, strings.locationFailed);
    } finally {
      setIsLocating(false);
    }
  }

  return (
    <WizardForm controls={controls}>
      <Column gap="sm">
        <PlaceSearchField label={strings.place} onSelect={centerOnPoint} />
        <Button
          variant="outline"
          size="small"
          icon="crosshairs-gps"
          label={strings.useCurrentLocation}
          loading={isLocating}
          onPress={locateDevice}
        />
      </Column>
      {mapCenter && (
        <Column gap="sm">
          <Map
            label={strings.mapLabel}
            region={createRegion(mapCenter, MAP_SPAN_KM)}
            pin={pin}
            onPinChange={movePin}
            style={styles.map}
          />
          <IconRow icon="gesture-tap" text={strings.pinHint} />
        </Column>
      )}
      <FieldError message={form.formState.errors.lat?.message} />
      <FormTextField
        control={form.control}
        name="addressText"
        label={strings.address}
        placeholder={strings.addressPlaceholders[listing.kind]}
        hint={strings.addressHint}
        autoComplete="street-address"
        autoCapitalize="words"
        maxLength={TEXT_LIMITS.address}
      />
    </WizardForm>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, borderRadius: radius.card },
});

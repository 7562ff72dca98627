import { useForm } from 'react-hook-form';
import { toast } from 'sonner-native';

import type { RootScreenProps } from '@/app/navigation/types';
import { AvailabilityFields } from '@/components/availability/AvailabilityFields';
import { OwnedListingRow } from '@/components/my-listings/OwnedListingRow';
import { BackHeader, Button, Card, Notice, QueryView, Screen, ScrollBody } from '@/components/ui';
import { availabilityStrings as strings } from '@/constants/strings/availability';
import { commonStrings } from '@/constants/strings/common';
import { getErrorMessage } from '@/services/api/errors';
import { useGetMyListingQuery, useUpdateListingMutation } from '@/services/api/listings';
import { availabilitySchema, type AvailabilitySettings } from '@/utils/listingForms';

export function AvailabilitySettingsScreen({
  navigation,
  route,
}: RootScreenProps<'AvailabilitySettings'>) {
  const { listingId } = route.params;
  const query = useGetMyListingQuery({ listingId });
  const [updateListing, update] = useUpdateListingMutation();
  const savedSettings = availabilitySchema.safeParse(query.currentData).data;
  const form = useForm<AvailabilitySettings>({ values: savedSettings });

  const saveSettings = form.handleSubmit(async (listingChanges) => {
    const result = await updateListing({ listingId, listingChanges });
    if (result.error) return;
    toast.success(strings.settingsSaved);
    navigation.goBack();
  });

  return (
    <Screen
      header={<BackHeader title={strings.settingsTitle} />}
      footer={
        savedSettings && (
          <>
            {update.isError && <Notice tone="error" message={getErrorMessage(update.error)} />}
            <Button label={commonStrings.save} loading={update.isLoading} onPress={saveSettings} />
          </>
        )
      }
    >
      <QueryView query={query}>
        {(listing) => (
          <ScrollBody>
            <Card padding="compact">
              <OwnedListingRow listing={listing} />
            </Card>
            <Card>
              <AvailabilityFields control={form.control} />
            </Card>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

import { useForm } from 'react-hook-form';

import type { RootScreenProps } from '@/app/navigation/types';
import { AvailabilityFields } from '@/components/availability/AvailabilityFields';
import { DiscardChangesGuard } from '@/components/form/DiscardChangesGuard';
import { SubmitFooter } from '@/components/form/SubmitFooter';
import { OwnedListingRow } from '@/components/my-listings/OwnedListingRow';
import { BackHeader, Card, QueryView, Screen, ScrollBody } from '@/components/ui';
import { availabilityStrings as strings } from '@/constants/strings/availability';
import { commonStrings } from '@/constants/strings/common';
import { useSubmitSuccess } from '@/hooks/form/useSubmitSuccess';
import { getErrorMessage } from '@/services/api/errors';
import { useGetMyListingQuery, useUpdateListingMutation } from '@/services/api/listings';
import { availabilitySchema, type AvailabilitySettings } from '@/utils/listingForms';

export function AvailabilitySettingsScreen({
  navigation,
  route,
}: RootScreenProps<'AvailabilitySettings'>) {
  const { listingId } = route.params;
  const query = useGetMyListingQuery({ listingId });
  const [updateListing] = useUpdateListingMutation();
  const savedSettings = availabilitySchema.safeParse(query.currentData).data;
  const form = useForm<AvailabilitySettings>({
    values: savedSettings,
    resetOptions: { keepIsSubmitSuccessful: true },
  });

  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  useSubmitSuccess(isSubmitSuccessful, strings.settingsSaved, navigation.goBack);

  const saveSettings = form.handleSubmit(async (listingChanges) => {
    const { error } = await updateListing({ listingId, listingChanges });
    if (error) form.setError('root', { message: getErrorMessage(error) });
  });

  return (
    <Screen
      header={<BackHeader title={strings.settingsTitle} />}
      footer={
        savedSettings && (
          <SubmitFooter
            label={commonStrings.save}
            error={errors.root?.message}
            isSubmitting={isSubmitting}
            onSubmit={saveSettings}
          />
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
      <DiscardChangesGuard hasChanges={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';

import { AvailabilityFields } from '@/components/availability/AvailabilityFields';
import { WizardForm } from '@/components/listing-wizard/WizardForm';
import { Column, Divider, MenuRow } from '@/components/ui';
import { availabilityStrings as strings } from '@/constants/strings/availability';
import type { WizardStepProps } from '@/hooks/listing-wizard/useListingWizard';
import { useWizardStep } from '@/hooks/listing-wizard/useWizardStep';
import { availabilitySchema } from '@/utils/listingForms';

export function AvailabilityStep({ wizard, listing }: WizardStepProps) {
  const navigation = useNavigation();
  const listingId = listing.id;
  const settings = availabilitySchema.parse(listing);
  const { form, controls } = useWizardStep(wizard, availabilitySchema, settings);
  return (
    <WizardForm controls={controls}>
      <AvailabilityFields control={form.control} />
      <Column gap="sm">
        <Divider />
        <MenuRow
          icon="calendar-remove-outline"
          label={strings.blockDates}
          description={strings.blockDatesHint}
          onPress={() => navigation.navigate('OwnerCalendar', { listingId, hidesSettings: true })}
        />
        <MenuRow
          icon="calendar-sync-outline"
          label={strings.calendarSync}
          description={strings.calendarSyncHint}
          onPress={() => navigation.navigate('CalendarSync', { listingId })}
        />
      </Column>
    </WizardForm>
  );
}

import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { WizardForm } from '@/components/listing-wizard/WizardForm';
import { Column, IconRow, OptionList, Text, type Option } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { listingWizardStrings as strings } from '@/constants/strings/listingWizard';
import type { ListingWizard } from '@/hooks/useListingWizard';
import { useWizardStep } from '@/hooks/useWizardStep';
import type { ListingKind } from '@/services/api/generated';
import { typeSchema } from '@/utils/listingForms';

const KIND_OPTIONS: Option<ListingKind>[] = [
  { value: 'vehicle', icon: 'car-outline', ...strings.kinds.vehicle },
  { value: 'boat', icon: 'sail-boat', ...strings.kinds.boat },
];

export function TypeStep({ wizard }: { wizard: ListingWizard }) {
  const { form, controls } = useWizardStep(wizard, typeSchema, {
    kind: wizard.listing?.kind ?? 'vehicle',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'kind' });

  return (
    <WizardForm controls={controls}>
      <OptionList
        options={KIND_OPTIONS}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <Column style={styles.preparation}>
        <Text role="heading" variant="cardTitle">
          {strings.preparationTitle}
        </Text>
        <IconRow icon="image-multiple-outline" text={strings.preparation.photos} />
        <IconRow icon="map-marker-outline" text={strings.preparation.address} />
        <IconRow icon="tag-outline" text={strings.preparation.price} />
      </Column>
    </WizardForm>
  );
}

const styles = StyleSheet.create({
  preparation: { marginTop: spacing.md },
});

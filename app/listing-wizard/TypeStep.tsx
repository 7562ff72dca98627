import { useController } from 'react-hook-form';

import { WizardForm } from '@/components/listing-wizard/WizardForm';
import { OptionList, type Option } from '@/components/ui';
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
    </WizardForm>
  );
}

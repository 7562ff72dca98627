import { useController } from 'react-hook-form';

import { TipList } from '@/components/listing-wizard/TipList';
import { WizardForm } from '@/components/listing-wizard/WizardForm';
import { OptionList, type Option } from '@/components/ui';
import { listingWizardStrings as strings } from '@/constants/strings/listingWizard';
import type { ListingWizard } from '@/hooks/listing-wizard/useListingWizard';
import { useWizardStep } from '@/hooks/listing-wizard/useWizardStep';
import type { ListingKind } from '@/services/api/generated';
import { LISTING_KIND_ICONS } from '@/utils/listingFacts';
import { typeSchema } from '@/utils/listingForms';

const KIND_OPTIONS: Option<ListingKind>[] = (['vehicle', 'boat'] as const).map((value) => ({
  value,
  icon: LISTING_KIND_ICONS[value],
  ...strings.kinds[value],
}));

const PREPARATION_TIPS = [
  { icon: 'image-multiple-outline', text: strings.preparation.photos },
  { icon: 'map-marker-outline', text: strings.preparation.address },
  { icon: 'tag-outline', text: strings.preparation.price },
] as const;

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
      <TipList title={strings.preparationTitle} tips={PREPARATION_TIPS} />
    </WizardForm>
  );
}

import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { WizardForm } from '@/components/listing-wizard/WizardForm';
import { Field, FormTextField, OptionList, Row, SegmentedControl } from '@/components/ui';
import { listingWizardStrings as strings } from '@/constants/strings/listingWizard';
import type { WizardStepProps } from '@/hooks/listing-wizard/useListingWizard';
import { useWizardStep } from '@/hooks/listing-wizard/useWizardStep';
import { detailsSchema, TEXT_LIMITS } from '@/utils/listingForms';

const TRANSMISSION_OPTIONS = (['auto', 'manual'] as const).map((value) => ({
  value,
  label: strings.transmissions[value],
}));

const SKIPPER_OPTIONS = [
  { value: true, ...strings.withSkipper },
  { value: false, ...strings.withoutSkipper },
];

export function DetailsStep({ wizard, listing }: WizardStepProps) {
  const { form, controls } = useWizardStep(wizard, detailsSchema, {
    title: listing.title,
    make: listing.make,
    model: listing.model,
    year: String(listing.year ?? ''),
    seats: String(listing.seats ?? ''),
    transmission: listing.transmission,
    lengthFt: String(listing.lengthFt ?? ''),
    needsSkipper: listing.needsSkipper,
    description: listing.description,
  });
  const { control } = form;
  const nameProps = {
    control,
    autoCapitalize: 'words',
    autoCorrect: false,
    maxLength: TEXT_LIMITS.name,
    style: styles.pairedField,
  } as const;
  const numberProps = { control, inputMode: 'numeric', style: styles.pairedField } as const;

  return (
    <WizardForm controls={controls}>
      <FormTextField
        hasCounter
        control={control}
        name="title"
        label={strings.title}
        placeholder={strings.titlePlaceholders[listing.kind]}
        maxLength={TEXT_LIMITS.title}
      />
      <Row gap="md" style={styles.pair}>
        <FormTextField {...nameProps} name="make" label={strings.make} />
        <FormTextField {...nameProps} name="model" label={strings.model} />
      </Row>
      <Row gap="md" style={styles.pair}>
        <FormTextField {...numberProps} name="year" label={strings.year} maxLength={4} />
        <FormTextField
          {...numberProps}
          name="seats"
          label={strings.seats[listing.kind]}
          maxLength={2}
        />
      </Row>
      {listing.kind === 'vehicle' ? (
        <Controller
          control={control}
          name="transmission"
          render={({ field, fieldState }) => (
            <Field label={strings.transmission} error={fieldState.error?.message}>
              <SegmentedControl
                tone="surface"
                label={strings.transmission}
                options={TRANSMISSION_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
      ) : (
        <>
          <FormTextField
            control={control}
            name="lengthFt"
            label={strings.length}
            inputMode="decimal"
            maxLength={5}
          />
          <Controller
            control={control}
            name="needsSkipper"
            render={({ field, fieldState }) => (
              <OptionList
                label={strings.skipper}
                options={SKIPPER_OPTIONS}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </>
      )}
      <FormTextField
        multiline
        hasCounter
        control={control}
        name="description"
        label={strings.description}
        placeholder={strings.descriptionPlaceholder}
        hint={strings.maskingHint}
        maxLength={TEXT_LIMITS.paragraph}
      />
    </WizardForm>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  pairedField: { flex: 1 },
});

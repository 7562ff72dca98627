import { Controller, useWatch } from 'react-hook-form';

import { DateTimeField } from '@/components/form/DateTimeField';
import { EarningEstimate } from '@/components/listing-wizard/EarningEstimate';
import { WizardForm } from '@/components/listing-wizard/WizardForm';
import { Column, FormAmountField, FormTextField, Notice, SwitchRow } from '@/components/ui';
import { listingWizardStrings as strings } from '@/constants/strings/listingWizard';
import type { WizardStepProps } from '@/hooks/listing-wizard/useListingWizard';
import { useWizardStep } from '@/hooks/listing-wizard/useWizardStep';
import { createPriceSchema, TEXT_LIMITS } from '@/utils/listingForms';
import { formatAmountInput } from '@/utils/money';

export function PriceStep({ wizard, listing }: WizardStepProps) {
  const { currency } = listing;
  const formatField = (amount: number) => (amount ? formatAmountInput(amount, currency) : '');
  const { form, controls } = useWizardStep(wizard, createPriceSchema(currency), {
    dailyPrice: formatField(listing.dailyPrice),
    depositAmount: formatField(listing.depositAmount),
    handoverTime: listing.handoverTime.slice(0, 'HH:mm'.length),
    instantBook: listing.instantBook,
    rules: listing.rules,
  });
  const { control } = form;
  const priceText = useWatch({ control, name: 'dailyPrice' });
  const hasLocation = listing.lat !== null;
  const amountProps = { control, currency, editable: hasLocation };

  async function openLocationStep(): Promise<void> {
    await controls.autosave();
    wizard.openStep('location');
  }

  return (
    <WizardForm controls={controls}>
      {!hasLocation && (
        <Notice
          message={strings.locationFirst}
          action={{ label: strings.setLocation, onPress: openLocationStep }}
        />
      )}
      <Column gap="sm">
        <FormAmountField {...amountProps} name="dailyPrice" label={strings.dailyPrice} />
        <EarningEstimate priceText={priceText} currency={currency} />
      </Column>
      <FormAmountField
        {...amountProps}
        name="depositAmount"
        label={strings.deposit}
        hint={strings.depositHint}
      />
      <Controller
        control={control}
        name="handoverTime"
        render={({ field, fieldState }) => (
          <DateTimeField
            mode="time"
            label={strings.handoverTime}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="instantBook"
        render={({ field }) => (
          <SwitchRow
            label={strings.instantBook}
            description={strings.instantBookHint}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        multiline
        control={control}
        name="rules"
        label={strings.rules}
        placeholder={strings.rulesPlaceholder}
        maxLength={TEXT_LIMITS.paragraph}
      />
    </WizardForm>
  );
}

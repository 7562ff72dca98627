import type { FieldValues } from 'react-hook-form';

import { getCurrencyExponent, getCurrencySymbol } from '@/utils/money';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

const MAX_AMOUNT_LENGTH = 15;

/** The value is the typed text; `parseAmount` converts it to minor units. */
export function FormAmountField<Values extends FieldValues, Output>({
  currency,
  ...props
}: FormTextFieldProps<Values, Output> & { currency: string }) {
  return (
    <FormTextField
      prefix={getCurrencySymbol(currency)}
      inputMode={getCurrencyExponent(currency) > 0 ? 'decimal' : 'numeric'}
      maxLength={MAX_AMOUNT_LENGTH}
      {...props}
    />
  );
}

import type { FieldValues } from 'react-hook-form';

import { getCurrencyExponent, getCurrencySymbol } from '@/utils/money';

import { FormTextField, type FormTextFieldProps } from './FormTextField';
import { TextField, type TextFieldProps } from './TextField';

const MAX_AMOUNT_LENGTH = 15;

interface CurrencyProps {
  currency: string;
}

function getAmountInputProps(currency: string) {
  return {
    prefix: getCurrencySymbol(currency),
    inputMode: getCurrencyExponent(currency) > 0 ? 'decimal' : 'numeric',
    maxLength: MAX_AMOUNT_LENGTH,
  } as const;
}

/** The value is the typed text; `parseAmount` converts it to minor units. */
export function AmountField({ currency, ...props }: TextFieldProps & CurrencyProps) {
  return <TextField {...getAmountInputProps(currency)} {...props} />;
}

export function FormAmountField<Values extends FieldValues, Output>({
  currency,
  ...props
}: FormTextFieldProps<Values, Output> & CurrencyProps) {
  return <FormTextField {...getAmountInputProps(currency)} {...props} />;
}

import { z } from 'zod';

import { withdrawStrings as strings } from '@/constants/strings/earnings';

import { formatAmountInput, formatMoney, parseAmount } from './money';

interface WithdrawalLimits {
  currency: string;
  available: number;
  minimumWithdrawal: number;
}

/** Converts the typed amount to minor units. The server checks the same limits again. */
export function createWithdrawalSchema(
  { currency, available, minimumWithdrawal }: WithdrawalLimits,
  locale?: string,
) {
  const example = formatAmountInput(minimumWithdrawal, currency, locale);
  return z.object({
    amount: z
      .string()
      .transform((text) => parseAmount(text, currency, locale))
      .pipe(
        z
          .number(strings.invalidAmount(example))
          .min(
            minimumWithdrawal,
            strings.belowMinimum(formatMoney(minimumWithdrawal, currency, locale)),
          )
          .max(available, strings.aboveAvailable(formatMoney(available, currency, locale))),
      ),
  });
}

/** Each schema converts the typed values of one wizard step to the body of a listing update. */
import { z } from 'zod';

import { listingWizardStrings as strings } from '@/constants/strings/listingWizard';

import { formatAmountInput, getMinorUnitsPerUnit, parseAmount } from './money';

export const TEXT_LIMITS = { title: 80, name: 40, address: 200, paragraph: 2000 };
const EXAMPLE_PRICE = 50;

/** Empty text is valid and gives null, because a draft may leave any field open. */
function createNumberSchema(pattern: RegExp, message: string) {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || pattern.test(text), message)
    .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))));
}

function createAmountSchema(currency: string) {
  const example = formatAmountInput(EXAMPLE_PRICE * getMinorUnitsPerUnit(currency), currency);
  return z
    .string()
    .transform((text) => (text.trim() === '' ? 0 : parseAmount(text, currency)))
    .pipe(z.number(strings.invalidAmount(example)));
}

export const typeSchema = z.object({ kind: z.enum(['vehicle', 'boat']) });

export const detailsSchema = z.object({
  title: z.string(),
  make: z.string(),
  model: z.string(),
  year: createNumberSchema(/^(19|20)\d\d$/, strings.invalidYear),
  seats: createNumberSchema(/^\d+$/, strings.invalidSeats),
  transmission: z.enum(['auto', 'manual']).nullable(),
  lengthFt: createNumberSchema(/^\d+([.,]\d+)?$/, strings.invalidLength),
  needsSkipper: z.boolean().nullable(),
  description: z.string(),
});

export const photosSchema = z.object({ photoIds: z.array(z.string()) });

export const locationSchema = z
  .object({ lat: z.number().nullable(), lng: z.number().nullable(), addressText: z.string() })
  .transform(({ lat, lng, addressText }) => ({ addressText, ...(lat !== null && { lat, lng }) }));

export function createPriceSchema(currency: string) {
  return z.object({
    dailyPrice: createAmountSchema(currency),
    depositAmount: createAmountSchema(currency),
    handoverTime: z.string(),
    instantBook: z.boolean(),
    rules: z.string(),
  });
}

export const availabilitySchema = z.object({
  advanceNoticeHours: z.number(),
  minimumDays: z.number(),
  sameDayTurnaround: z.boolean(),
});

export type AvailabilitySettings = z.infer<typeof availabilitySchema>;

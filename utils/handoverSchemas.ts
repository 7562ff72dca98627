import { z } from 'zod';

import { reportStrings, statementStrings } from '@/constants/strings/disputes';
import { damageStrings, lookupStrings, readingStrings } from '@/constants/strings/handovers';
import { reviewFormStrings } from '@/constants/strings/reviews';

import { parseAmount } from './money';
import { parseDecimal } from './numbers';

export const MAX_DAMAGE_NOTE_LENGTH = 300;
export const MAX_STATEMENT_LENGTH = 2000;
export const MAX_REVIEW_LENGTH = 1000;

/** A choice that starts as null and must be made. */
function createChoiceSchema<Value extends string | number>(message: string) {
  return z.custom<Value | null>().pipe(z.custom<Value>((value) => value !== null, message));
}

/** Typed text that may be left empty, which gives null. */
function createOptionalNumberSchema(parse: (text: string) => number | null, message: string) {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || parse(text) !== null, message)
    .transform(parse);
}

export function createHandoverSchema<Angle extends string, Unit extends string>() {
  const damageSchema = z.object({
    photoKey: z.string(),
    angle: createChoiceSchema<Angle>(damageStrings.locationRequired),
    note: z.string().trim().min(1, damageStrings.noteRequired),
  });
  return z.object({
    fuelPercent: z.number().nullable(),
    meterReading: createOptionalNumberSchema(
      (text) => parseDecimal(text, 1),
      readingStrings.invalidMeter,
    ),
    meterUnit: z.custom<Unit | null>(),
    notedDamages: z.array(damageSchema),
  });
}

export const statementSchema = z.object({
  text: z.string().trim().min(1, statementStrings.textRequired),
});

export function createReportSchema<Reason extends string>(currency: string) {
  return statementSchema.extend({
    reason: createChoiceSchema<Reason>(reportStrings.reasonRequired),
    claimedAmount: createOptionalNumberSchema(
      (text) => parseAmount(text, currency),
      reportStrings.invalidClaim,
    ),
  });
}

export const reviewSchema = z.object({
  stars: createChoiceSchema<number>(reviewFormStrings.starsRequired),
  text: z.string().trim(),
});

export const lookupSchema = z.object({
  localDate: z.string(),
  localTime: z.string().min(1, lookupStrings.timeRequired),
});

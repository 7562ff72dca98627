/** Catches omissions before a request. The server normalises the values and applies the rules. */
import { z } from 'zod';

import { validationStrings } from '@/constants/strings/account';

export const CODE_LENGTH = 6;

const emailSchema = z
  .string()
  .trim()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, validationStrings.email);
const phoneSchema = z.string().trim().min(1, validationStrings.phone);

export const signInSchemas = {
  email: z.object({ email: emailSchema, phone: z.string() }),
  phone: z.object({ email: z.string(), phone: phoneSchema }),
};

export type SignInMethod = keyof typeof signInSchemas;

export const codeSchema = z.object({
  code: z.string().length(CODE_LENGTH, validationStrings.code),
});

export const profileSchema = z.object({
  fullName: z.string().trim().min(1, validationStrings.fullName),
  phone: phoneSchema,
  birthDate: z.iso.date(validationStrings.birthDate),
});

export type ProfileValues = z.infer<typeof profileSchema>;

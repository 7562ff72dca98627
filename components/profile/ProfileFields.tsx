import { Controller, type UseFormReturn } from 'react-hook-form';

import { DateTimeField } from '@/components/form/DateTimeField';
import { FormTextField } from '@/components/ui';
import { profileFormStrings, signInStrings } from '@/constants/strings/account';
import { useToday } from '@/hooks/useToday';
import type { ProfileValues } from '@/utils/accountSchemas';
import { addCalendarMonths } from '@/utils/calendarMonths';

/** The birth date picker opens this many years back, which saves most users a long scroll. */
const TYPICAL_AGE_YEARS = 30;

export function ProfileFields({ form }: { form: UseFormReturn<ProfileValues> }) {
  const today = useToday();
  return (
    <>
      <FormTextField
        control={form.control}
        name="fullName"
        label={profileFormStrings.fullName}
        hint={profileFormStrings.fullNameHint}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={profileFormStrings.phone}
        hint={profileFormStrings.phoneHint}
        placeholder={signInStrings.placeholders.phone}
        icon="phone-outline"
        autoComplete="tel"
        inputMode="tel"
      />
      <Controller
        control={form.control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <DateTimeField
            mode="date"
            label={profileFormStrings.birthDate}
            placeholder={profileFormStrings.birthDatePlaceholder}
            hint={profileFormStrings.birthDateHint}
            value={field.value}
            initialValue={addCalendarMonths(today, -12 * TYPICAL_AGE_YEARS)}
            maximumDate={today}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}

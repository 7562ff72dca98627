import { Controller } from 'react-hook-form';

import type { RootScreenProps } from '@/app/navigation/types';
import { DateTimeField } from '@/components/form/DateTimeField';
import { SubmitFooter } from '@/components/form/SubmitFooter';
import { BookingLookupResultCard } from '@/components/handover/BookingLookupResultCard';
import { BackHeader, Card, Screen, ScrollBody, Text } from '@/components/ui';
import { lookupStrings } from '@/constants/strings/handovers';
import { useBookingLookup } from '@/hooks/handover/useBookingLookup';

const FIELDS = [
  {
    name: 'localDate',
    mode: 'date',
    label: lookupStrings.date,
  },
  {
    name: 'localTime',
    mode: 'time',
    label: lookupStrings.time,
    placeholder: lookupStrings.timePlaceholder,
  },
] as const;

export function BookingLookupScreen({ route }: RootScreenProps<'BookingLookup'>) {
  const { form, submit, result } = useBookingLookup(route.params.listingId);
  const { errors, isSubmitting } = form.formState;
  const footer = (
    <SubmitFooter
      label={lookupStrings.submit}
      error={errors.root?.message}
      isSubmitting={isSubmitting}
      onSubmit={submit}
    />
  );

  return (
    <Screen header={<BackHeader title={lookupStrings.title} />} footer={footer}>
      <ScrollBody>
        <Card title={lookupStrings.heading}>
          <Text variant="small" color="textSecondary">
            {lookupStrings.introduction}
          </Text>
          {FIELDS.map(({ name, ...fieldProps }) => (
            <Controller
              key={name}
              control={form.control}
              name={name}
              render={({ field, fieldState }) => (
                <DateTimeField
                  {...fieldProps}
                  value={field.value}
                  onChange={field.onChange}
                  error={fieldState.error?.message}
                />
              )}
            />
          ))}
        </Card>
        {result && <BookingLookupResultCard result={result} />}
      </ScrollBody>
    </Screen>
  );
}

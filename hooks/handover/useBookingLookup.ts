import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { setFormErrors } from '@/hooks/form/formErrors';
import { useToday } from '@/hooks/useToday';
import { useLazyGetBookingAtTimeQuery } from '@/services/api/handovers';
import { lookupSchema } from '@/utils/handoverSchemas';

export function useBookingLookup(listingId: string) {
  const [getBookingAtTime, { currentData, originalArgs }] = useLazyGetBookingAtTimeQuery();
  const today = useToday();
  const form = useForm({
    defaultValues: { localDate: today, localTime: '' },
    resolver: zodResolver(lookupSchema),
  });
  const { localDate, localTime } = useWatch({ control: form.control });
  const isCurrent = originalArgs?.localDate === localDate && originalArgs?.localTime === localTime;

  const submit = form.handleSubmit(async (values) => {
    const { error } = await getBookingAtTime({ listingId, ...values });
    if (error) setFormErrors(form, error);
  });

  /** A result for another time than the one in the fields would name the wrong renter. */
  return { form, submit, result: isCurrent ? currentData : undefined };
}

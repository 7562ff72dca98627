import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { setFormErrors } from '@/hooks/form/formErrors';
import { useFormDraft } from '@/hooks/form/useFormDraft';
import { useCreateReviewMutation } from '@/services/api/reviews';
import { reviewSchema } from '@/utils/handoverSchemas';

export function useReviewForm(bookingId: string) {
  const [createReview] = useCreateReviewMutation();
  const form = useForm({
    defaultValues: { stars: null, text: '' },
    resolver: zodResolver(reviewSchema),
  });
  const discardDraft = useFormDraft(`review/${bookingId}`, form);

  const submit = form.handleSubmit(async (reviewInput) => {
    const { error } = await createReview({ bookingId, reviewInput });
    if (error) setFormErrors(form, error);
    else discardDraft();
  });

  return { form, submit, discardDraft };
}

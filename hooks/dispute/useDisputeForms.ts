import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { toast } from 'sonner-native';

import { disputeStrings } from '@/constants/strings/disputes';
import { handoverStrings } from '@/constants/strings/handovers';
import { setFormErrors } from '@/hooks/form/formErrors';
import { useFormDraft } from '@/hooks/form/useFormDraft';
import { usePhotoUploads } from '@/hooks/form/usePhotoUploads';
import { useAnswerDisputeMutation, useReportProblemMutation } from '@/services/api/disputes';
import type { BookingDetail, DisputeReason } from '@/services/api/generated';
import { createReportSchema, statementSchema } from '@/utils/handoverSchemas';

export const MAX_STATEMENT_PHOTO_COUNT = 10;
const PHOTO_OPTIONS = { purpose: 'inspection', maxCount: MAX_STATEMENT_PHOTO_COUNT } as const;
const UPLOAD_ERROR = { message: handoverStrings.uploadFailed };

export function useReportForm(booking: BookingDetail) {
  const [reportProblem] = useReportProblemMutation();
  const draftId = `problem-report/${booking.id}`;
  const photos = usePhotoUploads({ ...PHOTO_OPTIONS, draftId });
  const form = useForm({
    defaultValues: { reason: null, text: '', claimedAmount: '' },
    resolver: zodResolver(createReportSchema<DisputeReason>(booking.currency)),
  });
  const discardDraft = useFormDraft(draftId, form);

  const submit = form.handleSubmit(async (values) => {
    if (photos.hasFailed) return form.setError('root', UPLOAD_ERROR);
    const problemReportInput = { ...values, imageIds: photos.imageIds };
    const { error } = await reportProblem({ bookingId: booking.id, problemReportInput });
    if (error) setFormErrors(form, error);
    else discardDraft();
  });

  return { form, photos, submit, discardDraft };
}

export function useAnswerForm(bookingId: string) {
  const [answerDispute] = useAnswerDisputeMutation();
  const draftId = `dispute-answer/${bookingId}`;
  const photos = usePhotoUploads({ ...PHOTO_OPTIONS, draftId });
  const form = useForm({ defaultValues: { text: '' }, resolver: zodResolver(statementSchema) });
  const discardDraft = useFormDraft(draftId, form);

  const submit = form.handleSubmit(async ({ text }) => {
    if (photos.hasFailed) return form.setError('root', UPLOAD_ERROR);
    const disputeStatementInput = { text, imageIds: photos.imageIds };
    const { error } = await answerDispute({ bookingId, disputeStatementInput });
    if (error) return setFormErrors(form, error);
    discardDraft();
    toast.success(disputeStrings.answerSent);
  });

  return { form, photos, submit, discardDraft };
}

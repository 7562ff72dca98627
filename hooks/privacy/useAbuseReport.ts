import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { reportStrings as strings } from '@/constants/strings/privacy';
import { setFormErrors } from '@/hooks/form/formErrors';
import { useFormDraft } from '@/hooks/form/useFormDraft';
import type { ReportReason, ReportRequest } from '@/services/api/generated';
import { useReportAbuseMutation } from '@/services/api/privacy';

export const REPORT_REASONS = [
  'scam',
  'harassment',
  'unsafe',
  'misleading',
  'offensive',
  'other',
] as const satisfies ReportReason[];

const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS, strings.reasonMissing),
  details: z.string(),
});

export function useAbuseReport(subject: Pick<ReportRequest, 'userId' | 'listingId'>) {
  const [reportAbuse] = useReportAbuseMutation();
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: { details: '' } });
  const discardDraft = useFormDraft(`abuse-report/${subject.listingId ?? subject.userId}`, form);

  const submit = form.handleSubmit(async (values) => {
    const { error } = await reportAbuse({ reportRequest: { ...subject, ...values } });
    if (error) setFormErrors(form, error);
    else discardDraft();
  });

  return { form, submit, discardDraft };
}

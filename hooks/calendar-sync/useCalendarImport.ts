import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { toast } from 'sonner-native';
import { z } from 'zod';

import { calendarSyncStrings as strings } from '@/constants/strings/calendarSync';
import { setFormErrors } from '@/hooks/form/formErrors';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import {
  useSubscribeToCalendarMutation,
  useUploadCalendarMutation,
} from '@/services/api/calendars';

// Android labels many .ics files as plain text or binary data, so the server judges the content.
const CALENDAR_MIME_TYPES = ['*/*'];

const subscriptionSchema = z.object({ url: z.string().trim().min(1, strings.urlMissing) });

export function useCalendarImport(listingId: string) {
  const { files } = useDeviceServices();
  const [subscribeToCalendar] = useSubscribeToCalendarMutation();
  const [uploadCalendar, upload] = useUploadCalendarMutation();
  const form = useForm({ resolver: zodResolver(subscriptionSchema), defaultValues: { url: '' } });

  const submitUrl = form.handleSubmit(async (subscriptionRequest) => {
    const { error } = await subscribeToCalendar({ listingId, subscriptionRequest });
    if (error) return setFormErrors(form, error);
    form.reset();
    toast.success(strings.imported);
  });

  async function importFile() {
    form.clearErrors();
    try {
      const file = await files.pickDocument(CALENDAR_MIME_TYPES);
      if (!file) return;
      await uploadCalendar({ listingId, file }).unwrap();
      toast.success(strings.imported);
    } catch (error) {
      setFormErrors(form, error);
    }
  }

  return {
    control: form.control,
    refusal: form.formState.errors.root?.message,
    isSubscribing: form.formState.isSubmitting,
    isUploading: upload.isLoading,
    submitUrl,
    importFile,
  };
}

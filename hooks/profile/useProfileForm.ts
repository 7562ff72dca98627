import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { setFormErrors } from '@/hooks/form/formErrors';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useUpdateMeMutation } from '@/services/api/account';
import type { ProfileUpdate } from '@/services/api/generated';
import { profileSchema } from '@/utils/accountSchemas';

/** The name, phone and birth date form that Profile Setup and Edit profile share. */
export function useProfileForm() {
  const user = useCurrentUser();
  const [updateMe] = useUpdateMeMutation();
  const form = useForm({
    defaultValues: {
      fullName: user.fullName ?? '',
      phone: user.phone ?? '',
      birthDate: user.birthDate ?? '',
    },
    resolver: zodResolver(profileSchema),
  });

  /** Shows a refusal on the form, which then does not count as submitted successfully. */
  async function saveProfile(profileUpdate: ProfileUpdate): Promise<void> {
    const { error } = await updateMe({ profileUpdate });
    if (error) setFormErrors(form, error);
  }

  return { form, saveProfile };
}

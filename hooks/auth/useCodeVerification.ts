import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { toast } from 'sonner-native';

import { signInStrings } from '@/constants/strings/account';
import { setFormErrors } from '@/hooks/form/formErrors';
import { useRequestCodeMutation, useSignInMutation } from '@/services/api/account';
import { toApiError } from '@/services/api/errors';
import type { SignInAddress } from '@/services/api/generated';
import { useAppDispatch } from '@/stores/hooks';
import { startSession } from '@/stores/sessionActions';
import { codeSchema } from '@/utils/accountSchemas';

import { useCountdown } from './useCountdown';

export function useCodeVerification(signInAddress: SignInAddress, resendAfterSeconds: number) {
  const dispatch = useAppDispatch();
  const [signIn] = useSignInMutation();
  const [requestCode, { isLoading: isResending }] = useRequestCodeMutation();
  const resendCountdown = useCountdown(resendAfterSeconds);
  const form = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(codeSchema),
    // A code that is being retyped is incomplete, not wrong.
    reValidateMode: 'onSubmit',
  });

  const submit = form.handleSubmit(async ({ code }) => {
    try {
      const session = await signIn({ signInRequest: { ...signInAddress, code } }).unwrap();
      await dispatch(startSession(session));
    } catch (error) {
      // A refused code makes room for the next attempt. After a network failure it can be resent.
      if (toApiError(error).fields.code) form.setValue('code', '');
      setFormErrors(form, error);
    }
  });

  function changeCode(code: string): void {
    if (form.formState.isSubmitting || code === form.getValues('code')) return;
    form.clearErrors();
    form.setValue('code', code);
    if (codeSchema.safeParse({ code }).success) void submit();
  }

  async function resendCode(): Promise<void> {
    try {
      const sentCode = await requestCode({ signInAddress }).unwrap();
      form.reset();
      resendCountdown.restart(sentCode.resendAfterSeconds);
      toast.success(signInStrings.codeResent);
    } catch (error) {
      setFormErrors(form, error);
    }
  }

  return {
    form,
    changeCode,
    submit,
    resendCode,
    isResending,
    secondsUntilResend: resendCountdown.secondsLeft,
  };
}

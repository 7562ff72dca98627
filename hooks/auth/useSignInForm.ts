import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { setFormErrors } from '@/hooks/form/formErrors';
import { useGetSignInOptionsQuery, useRequestCodeMutation } from '@/services/api/account';
import { toApiError } from '@/services/api/errors';
import { signInSchemas, type SignInMethod } from '@/utils/accountSchemas';

export function useSignInForm() {
  const navigation = useNavigation();
  const { data: options } = useGetSignInOptionsQuery();
  const [requestCode] = useRequestCodeMutation();
  const [method, setMethod] = useState<SignInMethod>('email');
  const lastRecipient = useRef<string | null>(null);
  const form = useForm({
    defaultValues: { email: '', phone: '' },
    resolver: zodResolver(signInSchemas[method]),
  });

  function changeMethod(nextMethod: SignInMethod): void {
    form.clearErrors();
    setMethod(nextMethod);
  }

  async function sendCode(values: Record<SignInMethod, string>): Promise<void> {
    const signInAddress = { [method]: values[method] };
    try {
      const { resendAfterSeconds } = await requestCode({ signInAddress }).unwrap();
      lastRecipient.current = values[method];
      navigation.navigate('VerifyCode', { ...signInAddress, resendAfterSeconds });
    } catch (error) {
      // A user who went back from code entry is refused a new code, but still has the first one.
      if (toApiError(error).status === 429 && lastRecipient.current === values[method]) {
        navigation.navigate('VerifyCode', { ...signInAddress, resendAfterSeconds: 0 });
      } else {
        setFormErrors(form, error);
      }
    }
  }

  const submit = () => form.handleSubmit(sendCode)();

  return { form, method, changeMethod, isSmsAvailable: options?.smsAvailable ?? false, submit };
}

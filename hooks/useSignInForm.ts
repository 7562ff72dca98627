import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useGetSignInOptionsQuery, useRequestCodeMutation } from '@/services/api/account';
import { signInSchemas, type SignInMethod } from '@/utils/accountSchemas';

import { setFormErrors } from './formErrors';

export function useSignInForm() {
  const navigation = useNavigation();
  const { data: options } = useGetSignInOptionsQuery();
  const [requestCode] = useRequestCodeMutation();
  const [method, setMethod] = useState<SignInMethod>('email');
  const form = useForm({
    defaultValues: { email: '', phone: '' },
    resolver: zodResolver(signInSchemas[method]),
  });

  function changeMethod(nextMethod: SignInMethod): void {
    form.clearErrors();
    setMethod(nextMethod);
  }

  const submit = form.handleSubmit(async (values) => {
    const signInAddress = { [method]: values[method] };
    try {
      const { resendAfterSeconds } = await requestCode({ signInAddress }).unwrap();
      navigation.navigate('VerifyCode', { ...signInAddress, resendAfterSeconds });
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  return { form, method, changeMethod, isSmsAvailable: options?.smsAvailable ?? false, submit };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { toast } from 'sonner-native';

import { withdrawStrings as strings } from '@/constants/strings/earnings';
import { setFormErrors } from '@/hooks/form/formErrors';
import { useIdempotencyKey } from '@/hooks/form/useIdempotencyKey';
import { useCreatePayoutMutation } from '@/services/api/earnings';
import type { EarningsBalance } from '@/services/api/generated';
import { formatAmountInput, formatMoney } from '@/utils/money';
import { createWithdrawalSchema } from '@/utils/withdrawalSchema';

export function useWithdrawal(balance: EarningsBalance) {
  const { currency } = balance;
  const navigation = useNavigation();
  const { getKey } = useIdempotencyKey();
  const [createPayout] = useCreatePayoutMutation();
  const schema = createWithdrawalSchema(balance);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { amount: '' } });
  const typedValues = useWatch({ control: form.control });

  const submit = form.handleSubmit(async ({ amount }) => {
    const payoutInput = { amount, currency };
    try {
      await createPayout({ payoutInput, 'Idempotency-Key': getKey(payoutInput) }).unwrap();
      toast.success(strings.started(formatMoney(amount, currency)));
      navigation.goBack();
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  function fillAmount(amount: number) {
    form.setValue('amount', formatAmountInput(amount, currency), { shouldValidate: true });
  }

  return {
    control: form.control,
    /** In minor units, and undefined while the typed text could not be withdrawn. */
    validAmount: schema.safeParse(typedValues).data?.amount,
    refusal: form.formState.errors.root?.message,
    isSubmitting: form.formState.isSubmitting,
    fillAmount,
    submit,
  };
}

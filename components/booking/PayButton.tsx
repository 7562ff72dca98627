import { SubmitFooter } from '@/components/form/SubmitFooter';
import type { CardForm } from '@/hooks/booking/useCardForm';

interface PayButtonProps {
  form: CardForm;
  label: string;
  disabled: boolean;
}

export function PayButton({ form, label, disabled }: PayButtonProps) {
  return (
    <SubmitFooter
      icon="lock-outline"
      label={label}
      error={form.refusal}
      isSubmitting={form.isSubmitting}
      disabled={disabled}
      onSubmit={form.submit}
    />
  );
}

import { Button, Notice } from '@/components/ui';
import type { CardForm } from '@/hooks/useCardForm';

interface PayButtonProps {
  form: CardForm;
  label: string;
  disabled: boolean;
}

/** A refusal appears above the button, where it is in view however far the form has scrolled. */
export function PayButton({ form, label, disabled }: PayButtonProps) {
  return (
    <>
      {form.refusal !== undefined && <Notice tone="error" message={form.refusal} />}
      <Button
        haptic
        icon="lock-outline"
        label={label}
        loading={form.isSubmitting}
        disabled={disabled}
        onPress={form.submit}
      />
    </>
  );
}

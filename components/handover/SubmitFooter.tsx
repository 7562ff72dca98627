import { Button, FieldError } from '@/components/ui';
import { handoverStrings } from '@/constants/strings/handovers';

interface SubmitFooterProps {
  label: string;
  error?: string;
  isSubmitting: boolean;
  isUploading?: boolean;
  onSubmit: () => unknown;
}

export function SubmitFooter({
  label,
  error,
  isSubmitting,
  isUploading,
  onSubmit,
}: SubmitFooterProps) {
  return (
    <>
      <FieldError message={error} />
      <Button
        haptic
        label={isUploading ? handoverStrings.uploading : label}
        loading={isSubmitting || isUploading}
        onPress={() => onSubmit()}
      />
    </>
  );
}

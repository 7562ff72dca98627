import { Button, Notice, type IconName } from '@/components/ui';
import { formStrings } from '@/constants/strings/form';

interface SubmitFooterProps {
  label: string;
  icon?: IconName;
  error?: string;
  isSubmitting: boolean;
  isUploading?: boolean;
  disabled?: boolean;
  onSubmit: () => unknown;
}

/** A form's error appears above its button, where it is in view however far the form has scrolled. */
export function SubmitFooter({
  label,
  icon,
  error,
  isSubmitting,
  isUploading,
  disabled,
  onSubmit,
}: SubmitFooterProps) {
  return (
    <>
      {error ? <Notice tone="error" message={error} /> : null}
      <Button
        haptic
        icon={icon}
        label={isUploading ? formStrings.uploading : label}
        loading={isSubmitting || isUploading}
        disabled={disabled}
        onPress={() => onSubmit()}
      />
    </>
  );
}

import { useEffect, useEffectEvent } from 'react';
import { toast } from 'sonner-native';

/**
 * Shows `message` and calls `navigate` once a form is saved. It uses an effect, because
 * DiscardChangesGuard allows navigation only after it has rendered without changes.
 */
export function useSubmitSuccess(
  isSuccessful: boolean,
  message: string,
  navigate: () => void,
): void {
  const handleSuccess = useEffectEvent(() => {
    toast.success(message);
    navigate();
  });

  useEffect(() => {
    if (isSuccessful) handleSuccess();
  }, [isSuccessful]);
}

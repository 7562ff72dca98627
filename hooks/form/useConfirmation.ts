import { useState } from 'react';
import { toast } from 'sonner-native';

import { getErrorMessage } from '@/services/api/errors';

/** The state of a `ConfirmSheet` that runs `action`: it closes on success and shows a failure. */
export function useConfirmation(action: () => Promise<unknown>, successMessage?: string) {
  const [isOpen, setIsOpen] = useState(false);
  const [isLoading, setIsLoading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function open() {
    setErrorMessage(null);
    setIsOpen(true);
  }

  async function confirm() {
    setIsLoading(true);
    try {
      await action();
      setIsOpen(false);
      if (successMessage) toast.success(successMessage);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    setIsLoading(false);
  }

  return {
    open,
    sheetProps: {
      isOpen,
      loading: isLoading,
      error: errorMessage,
      onClose: () => setIsOpen(false),
      onConfirm: () => void confirm(),
    },
  };
}

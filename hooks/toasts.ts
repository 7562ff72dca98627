import { toast } from 'sonner-native';

import { getErrorMessage } from '@/services/api/errors';

/** Reports a failed request that has no inline place for its error. */
export function showErrorToast(error: unknown): void {
  toast.error(getErrorMessage(error));
}

import { Linking } from 'react-native';
import { toast } from 'sonner-native';

import { deviceStrings } from '@/constants/strings/device';
import { getErrorMessage } from '@/services/api/errors';
import { PermissionDeniedError } from '@/services/device/permissions';

const PERMISSION_TOAST_DURATION_MS = 8000;

/** Reports a failed action that has no inline place for its error. */
export function showErrorToast(error: unknown, message = getErrorMessage(error)): void {
  if (error instanceof PermissionDeniedError) {
    toast.error(deviceStrings.permissionDenied[error.permission], {
      duration: PERMISSION_TOAST_DURATION_MS,
      action: { label: deviceStrings.openSettings, onClick: () => void Linking.openSettings() },
    });
  } else {
    toast.error(message);
  }
}

import { toast } from 'sonner-native';

import { deviceStrings } from '@/constants/strings/device';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { PermissionDeniedError } from '@/services/device/permissions';

const PERMISSION_TOAST_DURATION_MS = 8000;

/** Returns a function that explains a refused permission, and shows `message` for any other error. */
export function useDeviceErrorToast(): (error: unknown, message: string) => void {
  const device = useDeviceServices();
  return (error, message) => {
    if (error instanceof PermissionDeniedError) {
      toast.error(deviceStrings.permissionDenied[error.permission], {
        duration: PERMISSION_TOAST_DURATION_MS,
        action: { label: deviceStrings.openSettings, onClick: () => void device.openSettings() },
      });
    } else {
      toast.error(message);
    }
  };
}

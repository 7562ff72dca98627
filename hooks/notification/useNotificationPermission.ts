import { useCallback, useEffect, useState } from 'react';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import type { NotificationPermission } from '@/services/device/types';

/** The system permission, read again whenever the user returns, for example from Settings. */
export function useNotificationPermission(): NotificationPermission {
  const { localNotifications } = useDeviceServices();
  const [permission, setPermission] = useState<NotificationPermission>('undetermined');

  const readPermission = useCallback(
    () => void localNotifications.getPermission().then(setPermission),
    [localNotifications],
  );
  useEffect(readPermission, [readPermission]);
  useAppStateChange(readPermission);

  return permission;
}

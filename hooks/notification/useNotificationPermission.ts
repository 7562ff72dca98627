import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import type { NotificationPermission } from '@/services/device/types';

/** The system permission, read again whenever the user returns, for example from Settings. */
export function useNotificationPermission(): NotificationPermission {
  const { localNotifications } = useDeviceServices();
  const [permission, setPermission] = useState<NotificationPermission>('undetermined');

  useEffect(() => {
    const readPermission = () => void localNotifications.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [localNotifications]);

  return permission;
}

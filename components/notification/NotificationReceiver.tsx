import { useEffect } from 'react';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { useAppDispatch } from '@/stores/hooks';
import { receivePush, registerPushToken } from '@/stores/notificationActions';

/** Registers for push and shows what arrives. Mount it once per session. */
export function NotificationReceiver() {
  const { localNotifications, push } = useDeviceServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    // The system stops showing its prompt once the user has answered it.
    void localNotifications.requestPermission().then(() => dispatch(registerPushToken()));
  }, [dispatch, localNotifications]);

  // The user may allow notifications in Settings and come back.
  useAppStateChange((appState) => {
    if (appState === 'active') void dispatch(registerPushToken());
  });

  useEffect(
    () => push.onReceive((notification) => void dispatch(receivePush(notification))),
    [dispatch, push],
  );

  return null;
}

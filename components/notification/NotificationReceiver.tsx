import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { useAppDispatch } from '@/stores/hooks';
import { receivePush, registerPushToken } from '@/stores/notificationActions';

/** Registers for push and shows what arrives. Mount it once per session. */
export function NotificationReceiver() {
  const { localNotifications, push } = useDeviceServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    const register = () => dispatch(registerPushToken());
    // The system stops showing its prompt once the user has answered it.
    void localNotifications.requestPermission().then(register);
    // The user may allow notifications in Settings and come back.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void register();
    });
    return () => subscription.remove();
  }, [dispatch, localNotifications]);

  useEffect(
    () => push.onReceive((notification) => void dispatch(receivePush(notification))),
    [dispatch, push],
  );

  return null;
}

import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useOpenLink } from '@/hooks/useOpenLink';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { useAppDispatch } from '@/stores/hooks';
import { receivePush, registerPushToken } from '@/stores/notificationActions';

/** Registers for push, shows what arrives and opens what is pressed. Mount it once per session. */
export function NotificationReceiver() {
  const { localNotifications, push } = useDeviceServices();
  const dispatch = useAppDispatch();
  const openLink = useOpenLink();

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

  useEffect(() => localNotifications.onPress(openLink), [localNotifications, openLink]);

  return null;
}

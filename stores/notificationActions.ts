import { LINK_PREFIX } from '@/constants/links';
import { accountApi } from '@/services/api/account';
import { notificationsApi } from '@/services/api/notifications';
import type { DeviceNotification } from '@/services/device/types';

import type { AppThunk } from './store';

const UNCACHED_QUERY_OPTIONS = { subscribe: false, forceRefetch: true };

function refreshNotifications() {
  // A licence decision or a suspension arrives as a notification and changes the profile.
  return notificationsApi.util.invalidateTags(['Notifications', 'Me']);
}

function showOnDevice(notification: DeviceNotification): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { device: { localNotifications } }) => {
    if ((await localNotifications.getPermission()) === 'granted') {
      await localNotifications.show(notification);
    }
  };
}

/** Handles a push. The server has already applied the user's settings. */
export function receivePush(notification: DeviceNotification): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(refreshNotifications());
    // The server pushes a full URL. As a path, it replaces the socket's copy of the notification.
    const link = notification.link.replace(LINK_PREFIX, '');
    return dispatch(showOnDevice({ ...notification, link }));
  };
}

/** Handles a notification announced on the socket, which carries only its id. */
export function announceNotification(notificationId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(refreshNotifications());
    const { getNotification, getNotificationSettings } = notificationsApi.endpoints;
    const [{ data: notification }, { data: settings }] = await Promise.all([
      dispatch(getNotification.initiate({ notificationId }, UNCACHED_QUERY_OPTIONS)),
      dispatch(getNotificationSettings.initiate(undefined, UNCACHED_QUERY_OPTIONS)),
    ]);
    const channels = settings?.categories.find((item) => item.category === notification?.category);
    if (notification && channels?.push) await dispatch(showOnDevice(notification));
  };
}

/** Saves this device's push token. Without permission or a vendor, the token stays empty. */
export function registerPushToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    if ((await device.localNotifications.getPermission()) !== 'granted') return;
    const pushToken = await device.push.register().catch(() => null);
    const { data: user } = accountApi.endpoints.getMe.select()(getState());
    if (pushToken === null || !user || pushToken === user.pushToken) return;
    await dispatch(
      accountApi.endpoints.updateMe.initiate({ profileUpdate: { pushToken } }, { track: false }),
    );
  };
}

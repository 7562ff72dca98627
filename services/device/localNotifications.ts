import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';

import { deviceStrings } from '@/constants/strings/device';

import type { LocalNotificationService, NotificationPermission } from './types';

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

function getLink(notification: Notification | undefined): string | null {
  const link = notification?.data?.link;
  return typeof link === 'string' ? link : null;
}

/** Call once, at start-up: Notifee keeps a single background handler. */
export function createLocalNotificationService(): LocalNotificationService {
  const pressListeners = new Set<(link: string) => void>();

  async function handleEvent({ type, detail }: Event) {
    const link = getLink(detail.notification);
    if (type === EventType.PRESS && link !== null) {
      pressListeners.forEach((listener) => listener(link));
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermission(await notifee.requestPermission()),
    async show({ title, body, link }) {
      const channelId = await notifee.createChannel({
        id: 'updates',
        name: deviceStrings.notificationChannel,
        importance: AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        id: link,
        title,
        body,
        data: { link },
        // Without a press action, Android does not open the app.
        android: { channelId, pressAction: { id: 'default' } },
      });
    },
    dismissAll: () => notifee.cancelAllNotifications(),
    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    getInitialLink: async () => getLink((await notifee.getInitialNotification())?.notification),
  };
}

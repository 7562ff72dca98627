import { randomUUID } from 'expo-crypto';

import type {
  DeviceNotification,
  LocalNotificationService,
  NotificationPermission,
  PushService,
} from '@/services/device/types';

import { getFlag } from '../settings';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

const pushToken = `dev-${randomUUID()}`;
const receivedPushes = createEmitter<DeviceNotification>();

/** The notification that `NotificationBanner` draws, or null for none. */
export const displayedNotifications = createEmitter<DeviceNotification | null>();
export const pressedLinks = createEmitter<string>();

async function getPermission(): Promise<NotificationPermission> {
  return getFlag('isPushDenied') ? 'denied' : 'granted';
}

export function emitTestPush(): void {
  receivedPushes.emit({
    title: 'Test notification',
    body: 'Tap to open your notification settings.',
    link: 'roadstead://notifications/settings',
  });
}

export const fakePushService: PushService = {
  register: async () => (getFlag('isPushDenied') ? null : pushToken),
  onReceive: receivedPushes.subscribe,
};

export const bannerNotificationService: LocalNotificationService = {
  getPermission,
  requestPermission: getPermission,
  show: async (notification) => displayedNotifications.emit(notification),
  dismissAll: async () => displayedNotifications.emit(null),
  onPress: pressedLinks.subscribe,
  getInitialLink: async () => null,
};

import { NotificationSettingsScreen } from '@/app/notification/NotificationSettingsScreen';
import { NotificationsScreen } from '@/app/notification/NotificationsScreen';

import { Stack } from './stack';
import type { LinkPaths } from './types';

export type NotificationParamList = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationLinks: LinkPaths<NotificationParamList> = {
  Notifications: 'notifications',
  NotificationSettings: 'notifications/settings',
};

export const notificationScreens = (
  <Stack.Group>
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </Stack.Group>
);

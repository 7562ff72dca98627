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

export const notificationScreens = <Stack.Group>{null}</Stack.Group>;

import type {
  ChannelChoice,
  NotificationItem,
  NotificationPage,
  NotificationSettings,
  ReadNotificationsRequest,
  UnreadNotificationCount,
} from '@/services/api/generated';

import { defineRoute } from './routes';

export function buildNotification(overrides: Partial<NotificationItem> = {}): NotificationItem {
  return {
    id: 'notification-1',
    category: 'bookings',
    title: 'Ivan accepted your request',
    body: 'Your trip starts on March 12.',
    link: 'trips/booking-1',
    createdAt: '2027-03-01T12:00:00Z',
    readAt: null,
    ...overrides,
  };
}

export function createNotificationsStandIn() {
  const state: { items: NotificationItem[]; settings: NotificationSettings } = {
    items: [],
    settings: {
      emailAvailable: true,
      pushAvailable: true,
      categories: [
        { category: 'bookings', email: true, push: true },
        { category: 'messages', email: true, push: true },
      ],
    },
  };
  const routes = [
    defineRoute<NotificationPage>('GET /notifications', () => ({
      items: state.items,
      nextCursor: null,
    })),
    defineRoute<UnreadNotificationCount>('GET /notifications/unread-count', () => ({
      count: state.items.filter((item) => item.readAt === null).length,
    })),
    defineRoute<NotificationItem | undefined>('GET /notifications/:id', ({ params }) =>
      state.items.find((item) => item.id === params.id),
    ),
    defineRoute<void, ReadNotificationsRequest>('POST /notifications/read', ({ body }) => {
      for (const item of state.items) {
        if ((body.notificationId ?? item.id) === item.id) item.readAt = item.createdAt;
      }
    }),
    defineRoute<NotificationSettings>('GET /me/notification-settings', () => state.settings),
    defineRoute<NotificationSettings, ChannelChoice>(
      'PUT /me/notification-settings/:category',
      ({ params, body }) => {
        state.settings.categories = state.settings.categories.map((setting) =>
          setting.category === params.category ? { ...setting, ...body } : setting,
        );
        return state.settings;
      },
    ),
  ];
  return { state, routes };
}

import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';

import { createLocalNotificationService } from './localNotifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const notification = { data: { link: 'trips/booking-1' } };

test.each([
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
])('maps authorization status %i to %s', async (authorizationStatus, expected) => {
  jest.mocked(notifee.requestPermission).mockResolvedValue({ authorizationStatus });

  expect(await createLocalNotificationService().requestPermission()).toBe(expected);
});

test('reads a refused permission from the settings', async () => {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await createLocalNotificationService().getPermission()).toBe('denied');
});

test('displays a notification with its link, a channel and a press action', async () => {
  await createLocalNotificationService().show({
    title: 'New request',
    body: 'Mar 12',
    link: 'requests',
  });

  expect(notifee.displayNotification).toHaveBeenCalledWith({
    id: 'requests',
    title: 'New request',
    body: 'Mar 12',
    data: { link: 'requests' },
    android: { channelId: 'updates', pressAction: { id: 'default' } },
  });
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a press from %s',
  async (source) => {
    const listener = jest.fn();
    createLocalNotificationService().onPress(listener);

    await jest
      .mocked(notifee[source])
      .mock.lastCall?.[0]({ type: EventType.PRESS, detail: { notification } });

    expect(listener).toHaveBeenCalledWith('trips/booking-1');
  },
);

test('ignores a dismissal', async () => {
  const listener = jest.fn();
  createLocalNotificationService().onPress(listener);

  await jest
    .mocked(notifee.onForegroundEvent)
    .mock.lastCall?.[0]({ type: EventType.DISMISSED, detail: { notification } });

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  [{ notification }, 'trips/booking-1'],
  [null, null],
])('reads the launch notification %j as the link %s', async (initialNotification, expected) => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(initialNotification);

  expect(await createLocalNotificationService().getInitialLink()).toBe(expected);
});

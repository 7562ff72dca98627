import { buildNotification } from '@/dev/api-stand-in/notifications';
import { apiStandIn } from '@/test/apiStandIn';
import { createTestStore } from '@/test/createTestStore';

import { announceNotification, receivePush, registerPushToken } from './notificationActions';

describe('announceNotification', () => {
  beforeEach(() => {
    apiStandIn.state.notifications.items.push(buildNotification({ id: 'accepted' }));
  });

  test('shows the notification on the device', async () => {
    const { store, device } = await createTestStore();

    await store.dispatch(announceNotification('accepted'));

    expect(device.localNotifications.show).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Ivan accepted your request', link: 'trips/booking-1' }),
    );
  });

  test('shows nothing for a category whose push is switched off', async () => {
    apiStandIn.state.notifications.settings.categories = [
      { category: 'bookings', email: true, push: false },
    ];
    const { store, device } = await createTestStore();

    await store.dispatch(announceNotification('accepted'));

    expect(device.localNotifications.show).not.toHaveBeenCalled();
  });

  test('shows nothing without the permission', async () => {
    const { store, device } = await createTestStore();
    jest.mocked(device.localNotifications.getPermission).mockResolvedValue('denied');

    await store.dispatch(announceNotification('accepted'));

    expect(device.localNotifications.show).not.toHaveBeenCalled();
  });
});

test('receivePush shows the notification with its link as an app path', async () => {
  const { store, device } = await createTestStore();

  await store.dispatch(
    receivePush({ title: 'Paid', body: '$120.00', link: 'roadstead://earnings' }),
  );

  expect(device.localNotifications.show).toHaveBeenCalledWith({
    title: 'Paid',
    body: '$120.00',
    link: 'earnings',
  });
});

describe('registerPushToken', () => {
  test('saves the token of the device', async () => {
    const { store, device } = await createTestStore();
    jest.mocked(device.push.register).mockResolvedValue('device-token');

    await store.dispatch(registerPushToken());

    expect(apiStandIn.state.account.me.pushToken).toBe('device-token');
  });

  test.each([
    ['is refused', () => Promise.resolve(null)],
    ['fails', () => Promise.reject(new Error('vendor unavailable'))],
  ])('leaves the token empty when registration %s', async (_outcome, register) => {
    const { store, device } = await createTestStore();
    jest.mocked(device.push.register).mockImplementation(register);

    await store.dispatch(registerPushToken());

    expect(apiStandIn.getRequests('PATCH /me')).toEqual([]);
  });
});

import type { Me, NotificationSettings } from '@/services/api/generated';

import { createParties, requestBooking } from './support/bookings';
import { setDeviceSetting } from './support/device';
import { expect, test } from './support/fixtures';

test('a new request reaches the bell and opens its trip', async ({
  createUser,
  openApp,
  getServerDate,
}) => {
  const { owner, renter, listingId } = await createParties(createUser);
  await owner.api.post('/notifications/read', {});
  const page = await openApp(owner, '/my-listings', { role: 'owner' });
  await page.getByRole('button', { name: 'Notifications', exact: true }).waitFor();

  const booking = await requestBooking(
    renter,
    listingId,
    await getServerDate(10),
    await getServerDate(12),
  );

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: /^Unread/ }).click();
  await expect(page).toHaveURL(`/trips/${booking.id}`);
});

test('an opened notification is read', async ({ createUser, openApp }) => {
  const { owner } = await createParties(createUser);
  const page = await openApp(owner, '/notifications');

  await page.getByRole('button', { name: /^Unread/ }).click();

  await expect(page).toHaveURL('/my-listings');
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('pressing a local notification opens its screen', async ({
  createUser,
  openApp,
  getServerDate,
  page,
}) => {
  const { owner, renter, listingId } = await createParties(createUser);
  const socketOpened = page.waitForEvent('websocket', (socket) => socket.url().endsWith('/ws'));
  await openApp(owner, '/profile');
  await socketOpened;
  await setDeviceSetting(page, 'areBannersHidden', false);
  const booking = await requestBooking(
    renter,
    listingId,
    await getServerDate(10),
    await getServerDate(12),
  );

  await page.getByRole('button', { name: /^Notification: / }).click();

  await expect(page).toHaveURL(`/trips/${booking.id}`);
});

test('a switched-off channel is saved', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/notifications/settings');

  await page.getByRole('switch', { name: 'Reviews: E-mail' }).click();

  await expect
    .poll(
      async () =>
        (await user.api.get<NotificationSettings>('/me/notification-settings')).categories,
    )
    .toContainEqual({ category: 'reviews', email: false, push: true });
});

test('the push token is registered after sign-in', async ({ createUser, openApp }) => {
  const user = await createUser();

  await openApp(user, '/profile');

  await expect.poll(async () => (await user.api.get<Me>('/me')).pushToken).toMatch(/^dev-/);
});

test('the app works without a token when push is refused', async ({ createUser, openApp }) => {
  const user = await createUser();
  await setDeviceSetting(await openApp(null), 'isPushDenied', true);

  const page = await openApp(user, '/notifications/settings');

  await expect(page.getByText('Notifications are off on this phone')).toBeVisible();
  expect((await user.api.get<Me>('/me')).pushToken).toBeNull();
});

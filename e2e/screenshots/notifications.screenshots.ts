import { setDeviceSetting } from '../support/device';
import { test } from '../support/fixtures';
import { captureRequestStates, captureScreen } from '../support/screenshots';

test('Notifications', async ({ openApp, signInAs }) => {
  const page = await openApp(await signInAs('owner@example.com'), '/notifications');
  await page.getByRole('heading').nth(1).waitFor();
  await captureScreen(page, 'notifications/list');
  await captureRequestStates(page, 'notifications/list', '/notifications');
});

test('No notifications', async ({ openApp, createUser }) => {
  const page = await openApp(await createUser(), '/notifications');
  await page.getByText('Nothing new').waitFor();
  await captureScreen(page, 'notifications/list-empty');
});

test('Notification settings', async ({ openApp, createUser }) => {
  const page = await openApp(await createUser(), '/notifications/settings');
  await page.getByRole('switch').first().waitFor();
  await captureScreen(page, 'notifications/settings');

  await setDeviceSetting(page, 'isPushDenied', true);
  await page.reload();
  await page.getByText('Notifications are off on this phone').waitFor();
  await captureScreen(page, 'notifications/settings-refused');
  await captureRequestStates(page, 'notifications/settings', '/me/notification-settings');
});

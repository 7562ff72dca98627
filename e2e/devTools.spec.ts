import { setDeviceSetting } from './support/device';
import { expect, test } from './support/fixtures';

test('a test login signs in with one tap', async ({ openApp }) => {
  const page = await openApp(null);
  await setDeviceSetting(page, 'isOverlayHidden', false);
  await page.reload();
  await page.getByRole('button', { name: 'Dev tools' }).click();

  await page.getByRole('button', { name: 'renter2@example.com' }).click();

  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
});

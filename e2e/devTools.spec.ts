import type { Page } from '@playwright/test';
import { addWeeks } from 'date-fns/addWeeks';

import { getServerTime } from './support/api';
import { setDeviceSetting } from './support/device';
import { expect, test } from './support/fixtures';

async function openDevTools(page: Page): Promise<void> {
  await setDeviceSetting(page, 'isOverlayHidden', false);
  await page.reload();
  await page.getByRole('button', { name: 'Dev tools' }).click();
}

test('a test login signs in with one tap', async ({ openApp }) => {
  const page = await openApp(null);
  await openDevTools(page);

  await page.getByRole('button', { name: 'renter2@example.com' }).click();

  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
});

test(
  'the app follows the moved clock',
  { tag: '@clock' },
  async ({ createUser, openApp, devApi }) => {
    const page = await openApp(await createUser(), '/trips');
    const nextWeek = addWeeks(await getServerTime(devApi), 1);
    await openDevTools(page);

    await page.getByRole('button', { name: '+1 week' }).click();

    const date = nextWeek.toLocaleDateString('en-US', {
      month: 'short',
      day: 'numeric',
      timeZone: 'America/New_York',
    });
    await expect(page.getByText(/^Clock:/)).toContainText(`${date},`);
  },
);

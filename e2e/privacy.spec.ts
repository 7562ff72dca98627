import { readFile } from 'node:fs/promises';

import type { Me } from '@/services/api/generated';

import { signInToBackOffice } from './support/admin';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';

test('Acceptance check 12: “Delete my data” records the request and gives the 30-day notice', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, '/profile');

  await pressButton(page, 'Delete my data');
  await page.getByText('Before you go').waitFor();
  await pressButton(page, 'Delete my data');
  await pressButton(page, 'Yes, delete my data');

  await expect(page.getByText(/^Your account closes within 30 days, by /)).toBeVisible();
  expect((await user.api.get<Me>('/me')).deletionRequestedAt).not.toBeNull();
});

test('a user undoes their deletion request', async ({ createUser, openApp }) => {
  const user = await createUser();
  await user.api.post('/me/deletion');
  const page = await openApp(user, '/delete-data');

  await pressButton(page, 'Keep my account');
  await pressButton(page, 'Yes, keep it');

  await expect(page.getByText('Before you go')).toBeVisible();
});

test('a user downloads their data', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/profile/download-data');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download my data'),
  ]);

  expect((await readFile(await download.path())).includes('records.json')).toBe(true);
});

test('a blocked member is listed until they are unblocked', async ({ createUser, openApp }) => {
  const other = await createUser({ fullName: 'Victor Hale' });
  const page = await openApp(await createUser(), `/report?userId=${other.id}`);
  await pressButton(page, 'Block Victor');
  await pressButton(page, 'Block');
  await page.getByRole('button', { name: 'You blocked Victor' }).waitFor();
  await page.goto('/profile/blocked');

  await pressButton(page, 'Unblock Victor');

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
});

test('a report reaches the back office', async ({ createUser, openApp }) => {
  const other = await createUser({ fullName: 'Quentin Marlowe' });
  const page = await openApp(await createUser(), `/report?userId=${other.id}`);

  await page.getByRole('radio', { name: 'Harassment or threats' }).click();
  await page.getByLabel('What happened? (optional)').fill('He keeps writing to me.');
  await pressButton(page, 'Send report');
  await page.getByText('Thank you. We’ll look into it.').waitFor();

  await signInToBackOffice(page, '/queues/reports');
  await page
    .getByRole('link', { name: /Quentin Marlowe/ })
    .last()
    .click();
  await expect(page.getByText('He keeps writing to me.')).toBeVisible();
});

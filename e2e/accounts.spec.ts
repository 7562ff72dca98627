import type { Me } from '@/services/api/generated';

import { addLicencePhoto, completeProfileSetup, signInWithCode } from './support/accounts';
import { choosePhotos } from './support/device';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { createEmailAddress, readSignInCode } from './support/users';

test('Acceptance check 1: a birth date 17 years ago is refused with an age error', async ({
  openApp,
  devApi,
  getServerDate,
}) => {
  const page = await openApp(null);
  await signInWithCode(page, devApi, createEmailAddress());

  await completeProfileSetup(page, await getServerDate(-Math.round(17 * 365.25)));

  await expect(page.getByRole('alert').filter({ hasText: '18 or older' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Explore' })).toBeHidden();
});

test('a link opens after sign-in and Profile Setup', async ({ openApp, devApi }) => {
  const page = await openApp(null, '/saved');

  await signInWithCode(page, devApi, createEmailAddress());
  await completeProfileSetup(page, '1990-08-27');

  await expect(page.getByRole('heading', { name: 'Saved listings' })).toBeVisible();
});

test.describe('in London', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('a new user completes the profile with the picked date and lands on Explore', async ({
    openApp,
    createUser,
  }) => {
    const user = await createUser({ hasProfile: false });
    const page = await openApp(user);

    await completeProfileSetup(page, '1990-08-27');

    await expect(page.getByRole('tab', { name: 'Explore' })).toHaveAttribute(
      'aria-selected',
      'true',
    );
    expect((await user.api.get<Me>('/me')).birthDate).toBe('1990-08-27');
  });
});

test('a phone number signs in with an SMS code', async ({ openApp, devApi }) => {
  const phone = `+1305555${String(Date.now()).slice(-4)}`;
  const page = await openApp(null);
  await page.getByRole('tab', { name: 'Phone' }).click();
  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('6-digit code').waitFor();

  await page.getByLabel('6-digit code').fill(await readSignInCode(devApi, phone));

  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});

test('the owner tabs stay after a restart', async ({ openApp, createUser }) => {
  const page = await openApp(await createUser(), '/profile');
  await page.getByRole('tab', { name: 'Owning' }).click();
  await page.getByRole('tab', { name: 'Earnings' }).waitFor();

  await page.goto('/');

  await expect(page.getByRole('tab', { name: 'My Listings' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('a link to an owner tab switches the role', async ({ openApp, createUser }) => {
  const page = await openApp(await createUser({ isOwner: true }), '/earnings', { role: 'renter' });

  await expect(page.getByRole('tab', { name: 'Earnings' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('an edited name appears on Profile', async ({ openApp, createUser }) => {
  const page = await openApp(await createUser(), '/profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('Full name').fill('  Zoë   Marić ');

  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('heading', { name: 'Zoë Marić' })).toBeVisible();
});

test('leaving Edit profile with changes asks first', async ({ openApp, createUser }) => {
  const page = await openApp(await createUser(), '/profile/edit');
  await page.getByLabel('Full name').fill('Zoë Marić');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('a chosen avatar is saved', async ({ openApp, createUser }) => {
  const user = await createUser();
  const page = await openApp(user, '/profile/edit');

  await choosePhotos(page, () => page.getByRole('button', { name: 'Add a photo' }).click());

  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  expect((await user.api.get<Me>('/me')).avatarUrl).toMatch(/^\/images\//);
});

test('an added boating licence goes to review', async ({ openApp, createUser }) => {
  const user = await createUser();
  const page = await openApp(user, '/licences');

  await addLicencePhoto(page, 'Add boating licence');

  await page.getByRole('button', { name: 'Remove licence' }).waitFor();
  expect((await user.api.get<Me>('/me')).boatLicenceStatus).toBe('pending');
});

test('signing out revokes the session', async ({ openApp, createUser }) => {
  const user = await createUser();
  const page = await openApp(user, '/profile');
  await page.getByRole('button', { name: 'Sign out' }).click();

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in or join' })).toBeVisible();
  await expect(() => expect(user.api.get('/me')).rejects.toThrow('401')).toPass();
});

test('a revoked session returns to Welcome', async ({ openApp, createUser }) => {
  const user = await createUser();
  await user.api.delete('/auth/sessions/current');

  const page = await openApp(user, '/profile');

  await expect(page.getByText('You’ve been signed out.')).toBeVisible();
});

test('the offline banner clears by itself when the server is back', async ({
  openApp,
  createUser,
}) => {
  const page = await openApp(await createUser(), '/profile');
  await page.getByRole('button', { name: 'Edit profile' }).waitFor();
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.getByRole('button', { name: 'Licences' }).click();
  const banner = page.getByRole('alert').filter({ hasText: 'You’re offline' });
  await banner.waitFor();

  await page.unroute(`${API_URL}/**`);

  await expect(banner).toBeHidden();
});

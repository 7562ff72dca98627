import { completeProfileSetup, requestCode } from '../support/accounts';
import { signInToBackOffice, submitBackOfficeForm } from '../support/admin';
import { LICENCE_PATH } from '../support/api';
import { chooseFiles, setOffline } from '../support/device';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { createEmailAddress } from '../support/users';

test('Welcome and code entry', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole('tab', { name: 'Phone' }).waitFor();
  await captureScreen(page, 'accounts/welcome');

  await page.getByRole('button', { name: 'Send me a code' }).click();
  await captureScreen(page, 'accounts/welcome-invalid');

  await page.getByRole('tab', { name: 'Phone' }).click();
  await captureScreen(page, 'accounts/welcome-phone');

  await page.getByRole('tab', { name: 'E-mail' }).click();
  await requestCode(page, createEmailAddress());
  await page.getByLabel('6-digit code').fill('482');
  await captureScreen(page, 'accounts/verify-code');

  await page.getByLabel('6-digit code').fill('000000');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'accounts/verify-code-wrong');
});

test('Terms and Privacy notice', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole('link', { name: 'Terms' }).click();
  await captureScreen(page, 'accounts/terms');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('link', { name: 'Privacy notice' }).click();
  await captureScreen(page, 'accounts/privacy-notice');
});

test('Profile Setup', async ({ openApp, createUser, getServerDate }) => {
  const page = await openApp(await createUser({ hasProfile: false }));
  await page.getByLabel('Full name').waitFor();
  await captureScreen(page, 'accounts/profile-setup');

  await completeProfileSetup(page, await getServerDate(-17 * 365));
  await page.getByRole('alert').filter({ hasText: '18 or older' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'accounts/profile-setup-underage');
});

test('Profile', async ({ openApp, signInAs }) => {
  const page = await openApp(await signInAs('owner@example.com'), '/profile');
  await page.getByRole('heading', { name: 'Daniel Kim' }).waitFor();
  await captureScreen(page, 'accounts/profile-renting');

  await page.getByRole('tab', { name: 'Owning' }).click();
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, 'accounts/profile-owning');

  await setOffline(page, true);
  await captureScreen(page, 'accounts/profile-offline');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'accounts/sign-out');
});

test('Profile with a long name, and Edit profile', async ({ openApp, createUser }) => {
  const user = await createUser({
    fullName: 'Maria Alexandrina Fernández de Córdoba y Álvarez de Toledo',
  });
  const page = await openApp(user, '/profile');
  await page.getByRole('button', { name: 'Edit profile' }).waitFor();
  await captureScreen(page, 'accounts/profile-long-name');

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await captureScreen(page, 'accounts/edit-profile');

  await page.getByLabel('Full name').fill('Maria Fernández');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText('Discard your changes?').waitFor();
  await captureScreen(page, 'accounts/discard-changes');
});

test('Profile of a suspended member', async ({ openApp, createUser }) => {
  const user = await createUser();
  await submitBackOfficeForm(`/users/${user.id}/suspend`, { reason: 'Asked to be paid in cash.' });
  const page = await openApp(user, '/profile');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'accounts/profile-suspended');
});

test('A rejected licence', async ({ openApp, createUser, context }) => {
  const user = await createUser();
  const backOffice = await context.newPage();
  await signInToBackOffice(backOffice, `/users/${user.id}`);
  await backOffice.getByRole('link', { name: 'Driver’s licence' }).click();
  await backOffice.getByLabel('Reason').fill('The photo is too blurred to read the expiry date.');
  await backOffice.getByRole('button', { name: 'Reject licence' }).click();
  await backOffice.getByRole('status').waitFor();
  await backOffice.close();

  const page = await openApp(user, '/profile');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'accounts/profile-licence-rejected');
  await page.goto('/licences');
  await page.getByText('Add a new photo to book again').waitFor();
  await captureScreen(page, 'accounts/licences-rejected');
});

test('Licences', async ({ openApp, signInAs }) => {
  const page = await openApp(await signInAs('renter2@example.com'), '/licences');
  await page.getByRole('button', { name: 'Add boating licence' }).waitFor();
  await captureScreen(page, 'accounts/licences');

  await page.route(`${API_URL}/images`, (route) => route.abort());
  await chooseFiles(page, () => page.getByRole('button', { name: 'Add boating licence' }).click(), [
    LICENCE_PATH,
  ]);
  await page.getByRole('button', { name: 'Retry Boating licence' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'accounts/licences-upload-failed');
});

import { confirmBooking, createParties } from '../support/bookings';
import { pressButton } from '../support/buttons';
import { setOffline } from '../support/device';
import { test } from '../support/fixtures';
import { captureRequestStates, captureScreen } from '../support/screenshots';

test('deletion preview', async ({ signInAs, openApp }) => {
  const page = await openApp(await signInAs('owner@example.com'), '/delete-data');
  await page.getByText('Before you go').waitFor();
  await captureScreen(page, 'privacy/deletion-preview');
  await captureRequestStates(page, 'privacy/deletion', '/me/deletion');
});

test('deletion request', async ({ createUser, getServerDate, openApp }) => {
  const { owner, renter, listingId } = await createParties(createUser);
  await confirmBooking(owner, renter, listingId, await getServerDate(5), await getServerDate(7));
  await confirmBooking(owner, renter, listingId, await getServerDate(40), await getServerDate(43));
  const page = await openApp(renter, '/delete-data');
  await pressButton(page, 'Delete my data');
  await captureScreen(page, 'privacy/deletion-confirmation');
  await pressButton(page, 'Yes, delete my data');
  await page.getByText('We have your request').first().waitFor();
  await captureScreen(page, 'privacy/deletion-pending');
});

test('download, report and block', async ({ createUser, openApp }) => {
  const [user, other] = [await createUser(), await createUser({ fullName: 'Victor Hale' })];
  const page = await openApp(user, '/profile/download-data');
  await page.getByText('Your data, in one file').waitFor();
  await captureScreen(page, 'privacy/download');
  await setOffline(page, true);
  await captureScreen(page, 'privacy/download-offline');
  await setOffline(page, false);

  await page.goto(`/report?userId=${other.id}`);
  await page.getByRole('button', { name: 'Block Victor' }).waitFor();
  await captureScreen(page, 'privacy/report');
  await pressButton(page, 'Send report');
  await captureScreen(page, 'privacy/report-invalid');

  await page.goto('/profile/blocked');
  await page.getByText('You haven’t blocked anyone').waitFor();
  await captureScreen(page, 'privacy/blocked-empty');
  await user.api.put(`/me/blocks/${other.id}`);
  await captureRequestStates(page, 'privacy/blocked', '/me/blocks');
  await page.getByText('Victor').waitFor();
  await captureScreen(page, 'privacy/blocked');
});

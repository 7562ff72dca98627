import type { Page } from '@playwright/test';

import type { OwnedListingPage } from '@/services/api/generated';

import { AS_OWNER } from '../support/app';
import { confirmBooking } from '../support/bookings';
import { pressButton } from '../support/buttons';
import { choosePhotos } from '../support/device';
import { test } from '../support/fixtures';
import { createDraft, createLiveListing } from '../support/listings';
import { captureRequestStates, captureScreen } from '../support/screenshots';

const LONG_TITLE =
  'Aldren Meridian hybrid executive sedan with ventilated seats and free toll pass';

async function captureAfter(page: Page, text: string | RegExp, name: string): Promise<void> {
  await page.getByText(text).last().waitFor();
  await captureScreen(page, `listings/${name}`);
}

test('My Listings', async ({ signInAs, openApp }) => {
  const page = await openApp(await signInAs('owner@example.com'), '/my-listings', AS_OWNER);
  await captureAfter(page, 'Ridgeway pickup', 'my-listings');
  await page.getByRole('radio', { name: /^Live/ }).click();
  await captureAfter(page, 'Corvan family SUV', 'my-listings-live');
  await pressButton(page, 'More actions: Corvan family SUV');
  await captureAfter(page, 'Who had it then?', 'menu');
  await pressButton(page, 'Delete listing');
  await captureAfter(page, 'Delete this listing?', 'delete');
  await pressButton(page, 'Keep it');
  await captureRequestStates(page, 'listings/my-listings', '/me/listings');
});

test('a rejected listing', async ({ signInAs, openApp }) => {
  const owner = await signInAs('owner@example.com');
  const { items } = await owner.api.get<OwnedListingPage>('/me/listings', { state: 'rejected' });
  const page = await openApp(owner, `/my-listings/edit/${items[0]?.id}`, AS_OWNER);
  await captureAfter(page, 'Please change this first', 'wizard-rejected');
});

test('the wizard', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ isOwner: true }), '/my-listings', AS_OWNER);
  await captureAfter(page, 'List your first vehicle or boat', 'my-listings-empty');
  await pressButton(page, 'New listing');
  await captureAfter(page, 'What are you listing?', 'wizard-type');
  await pressButton(page, 'Next');
  await captureAfter(page, 'Tell renters about it', 'wizard-details');
  await pressButton(page, 'Next');
  await captureAfter(page, 'Add a title.', 'wizard-details-missing');
  await pressButton(page, 'Skip for now');
  await captureAfter(page, 'Add photos', 'wizard-photos-empty');

  await choosePhotos(page, () => pressButton(page, 'Add photos'), 3);
  await page.getByText('You have 3 so far.').waitFor();
  await page.route('**/images', (route) => route.abort('timedout'), { times: 1 });
  await choosePhotos(page, () => pressButton(page, 'Add photos'), 1);
  await captureAfter(page, 'Upload failed', 'wizard-photos');
  await pressButton(page, 'Remove Photo 4');
  await pressButton(page, 'Photo 2');
  await captureAfter(page, 'Make it the cover', 'wizard-photo-actions');
  await pressButton(page, 'Make it the cover');
  await pressButton(page, 'Next');
  await pressButton(page, 'Skip for now');

  await captureAfter(page, 'Where is the pick-up?', 'wizard-location-empty');
  await page.getByLabel('Town or city').fill('Miami');
  await page.getByRole('button', { name: /^Miami Florida/ }).click();
  await page.getByLabel('Street address').fill('100 Biscayne Boulevard, Miami');
  await captureAfter(page, 'Tap the map', 'wizard-location');
  await pressButton(page, 'Next');
  await page.getByLabel('Daily price').fill('85');
  await captureAfter(page, '$72.25', 'wizard-price');
  await pressButton(page, 'Next');
  await captureAfter(page, 'When can people book?', 'wizard-availability');
  await pressButton(page, 'Next');
  await captureAfter(page, 'Check and submit', 'wizard-summary-missing');
});

test('a complete boat', async ({ createUser, openApp }) => {
  const owner = await createUser({ isOwner: true });
  const draft = await createDraft(owner, { kind: 'boat', dailyPrice: 125000 });
  const page = await openApp(owner, `/my-listings/edit/${draft.id}`, AS_OWNER);
  await captureAfter(page, 'Check and submit', 'wizard-summary');
  await pressButton(page, /^Details/);
  await captureAfter(page, 'Length in feet', 'wizard-details-boat');
});

test('managing a live listing', async ({ createUser, openApp, getServerDate }) => {
  const owner = await createUser({ isOwner: true });
  const renter = await createUser({ fullName: 'Sofia Lopez' });
  const { id } = await createLiveListing(owner, { title: LONG_TITLE });
  await confirmBooking(owner, renter, id, await getServerDate(3), await getServerDate(6));
  const blockDates = { startDate: await getServerDate(10), endDate: await getServerDate(12) };
  await owner.api.post(`/listings/${id}/block`, blockDates);

  const page = await openApp(owner, '/my-listings', AS_OWNER);
  await captureAfter(page, '1 upcoming trip', 'my-listings-long-title');
  await pressButton(page, /^More actions/);
  await pressButton(page, 'Delete listing');
  await captureAfter(page, 'Delete this listing?', 'delete-long-title');
  await pressButton(page, 'Delete listing');
  await captureAfter(page, 'Pause it instead', 'delete-refused');
  await pressButton(page, 'Keep it');

  await pressButton(page, /^Edit:/);
  await captureAfter(page, 'Keep it up to date', 'edit');
  await pressButton(page, /^Details/);
  await page.getByLabel('Title', { exact: true }).fill('Aldren Meridian sedan');
  await pressButton(page, 'Save changes');
  await captureAfter(page, 'This change needs a review', 'edit-review-warning');

  await page.goto(`/my-listings/${id}/calendar`);
  await captureAfter(page, 'Tap a first and a last day', 'calendar');
  await page
    .getByRole('button', { name: /Blocked$/ })
    .first()
    .click();
  await page
    .getByRole('button', { name: /Blocked$/ })
    .last()
    .click();
  await captureAfter(page, 'Unblock', 'calendar-selection');
  await captureRequestStates(page, 'listings/calendar', `/me/listings/${id}/calendar`);
  await pressButton(page, 'Availability settings');
  await captureAfter(page, 'Same-day turnaround', 'availability-settings');
});

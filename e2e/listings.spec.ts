import type { Page } from '@playwright/test';

import type { ListingUnavailability } from '@/services/api/generated';

import { AS_OWNER } from './support/app';
import { confirmBooking } from './support/bookings';
import { pressButton } from './support/buttons';
import { choosePhotos, pickDateTime, setOffline } from './support/device';
import { getCalendarDay } from './support/explore';
import { expect, test } from './support/fixtures';
import { createDraft, createLiveListing, getOwnedListing } from './support/listings';

const PHOTO_COUNT_ERROR = 'Add at least 4 photos. You have 3 so far.';

async function completeDetails(page: Page): Promise<void> {
  await page.getByLabel('Title', { exact: true }).fill('Ridgeway pickup');
  await page.getByLabel('Make').fill('Ridgeway');
  await page.getByLabel('Model').fill('Canyon');
  await page.getByLabel('Year').fill('2020');
  await page.getByLabel('Seats').fill('5');
  await page.getByRole('tab', { name: 'Automatic' }).click();
  await page.getByLabel('Description').fill('Room for two paddleboards.');
  await pressButton(page, 'Next');
}

async function completeLocation(page: Page, town: string): Promise<void> {
  await page.getByLabel('Town or city').fill(town);
  await page
    .getByRole('button', { name: new RegExp(`^${town}`) })
    .first()
    .click();
  await page.getByLabel('Street address').fill('Riva 1');
  await pressButton(page, 'Next');
}

async function addPhotos(page: Page, count: number): Promise<void> {
  await choosePhotos(page, () => pressButton(page, 'Add photos'), count);
  await expect(page.getByRole('button', { name: `Remove Photo ${count}` })).toBeVisible();
}

test('Acceptance check 2: a listing with 3 photos cannot be submitted', async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser({ isOwner: true });
  const page = await openApp(owner, '/my-listings', AS_OWNER);
  await pressButton(page, 'New listing');
  await pressButton(page, 'Next');
  await completeDetails(page);
  await addPhotos(page, 3);
  await pressButton(page, 'Next');
  await expect(page.getByText(PHOTO_COUNT_ERROR)).toBeVisible();
  await pressButton(page, 'Skip for now');
  await completeLocation(page, 'Miami');
  await page.getByLabel('Daily price').fill('50');
  await pressButton(page, 'Next');
  await expect(page.getByText('When can people book?')).toBeVisible();
  await pressButton(page, 'Next');

  await pressButton(page, 'Submit for review');

  await expect(page.getByRole('alert').filter({ hasText: PHOTO_COUNT_ERROR })).toBeVisible();
  const listingId = new URL(page.url()).pathname.split('/').at(-1);
  await expect(owner.api.post(`/listings/${listingId}/submit`)).rejects.toThrow(
    /422.*Add at least 4 photos/,
  );
});

test('an owner takes a listing through the wizard to review', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ isOwner: true }), '/my-listings', AS_OWNER);
  await pressButton(page, 'New listing');
  await pressButton(page, 'Next');
  await completeDetails(page);
  await addPhotos(page, 4);
  await pressButton(page, 'Next');
  await completeLocation(page, 'Split');
  await page.getByLabel('Daily price').fill('120,50');
  await expect(page.getByText('€102.42')).toBeVisible();
  await pickDateTime(page, 'Pick-up and return time', '09:30');
  await pressButton(page, 'Next');
  await page.getByRole('radio', { name: '1 day' }).click();
  await pressButton(page, 'Next');
  await expect(page.getByText(/Pick-up at 9:30/)).toBeVisible();

  await pressButton(page, 'Submit for review');

  await expect(page.getByRole('radio', { name: 'In review 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Ridgeway pickup €120\.50 \/ day/ })).toBeVisible();
});

test('a draft survives a restart in the middle of a step', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ isOwner: true }), '/my-listings/edit', AS_OWNER);
  await page.getByRole('radio', { name: 'Boat' }).click();
  await pressButton(page, 'Next');
  const autosave = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByLabel('Title', { exact: true }).fill('Reef 24');
  await autosave;

  await page.goto('/my-listings');
  await pressButton(page, /^Reef 24 Step 2 of 7/);

  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('Reef 24');
  await expect(page.getByLabel('Length in feet')).toBeVisible();
});

test('going back a step keeps what was just typed', async ({ createUser, openApp }) => {
  const owner = await createUser({ isOwner: true });
  const draft = await createDraft(owner, { photoIds: [] });
  const page = await openApp(owner, `/my-listings/edit/${draft.id}?step=details`, AS_OWNER);
  await page.getByLabel('Model').fill('Meridian GT');

  await pressButton(page, 'Back to Type');
  await expect(page.getByText('What are you listing?')).toBeVisible();
  await pressButton(page, 'Next');

  await expect(page.getByLabel('Model')).toHaveValue('Meridian GT');
});

test('text typed offline is saved after a restart of the app', async ({ createUser, openApp }) => {
  const owner = await createUser();
  const draft = await createDraft(owner, { photoIds: [] });
  const page = await openApp(owner, `/my-listings/edit/${draft.id}?step=details`, AS_OWNER);
  await page.getByLabel('Model').waitFor();
  await setOffline(page, true);
  await page.getByLabel('Model').fill('Meridian GT');

  await page.reload();
  await setOffline(page, false);

  await expect.poll(async () => (await getOwnedListing(owner, draft.id)).model).toBe('Meridian GT');
});

test('a new title sends a live listing back to review after a warning', async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser({ isOwner: true });
  await createLiveListing(owner);
  const page = await openApp(owner, '/my-listings', AS_OWNER);
  await pressButton(page, /^Edit:/);
  await pressButton(page, /^Details/);
  await page.getByLabel('Title', { exact: true }).fill('Quiet city sedan');

  await pressButton(page, 'Save changes');
  await pressButton(page, 'Save and send for review');
  await pressButton(page, 'Done');

  await expect(page.getByRole('radio', { name: 'In review 1' })).toBeVisible();
});

test('leaving an unsaved edit of a live listing asks first', async ({ createUser, openApp }) => {
  const owner = await createUser({ isOwner: true });
  const { id } = await createLiveListing(owner);
  const page = await openApp(owner, `/my-listings/edit/${id}?step=price`, AS_OWNER);
  await page.getByLabel('Daily price').fill('99');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expect(page.getByText('Keep it up to date')).toBeVisible();
  expect((await getOwnedListing(owner, id)).dailyPrice).toBe(5000);
});

test('an owner blocks a range and unblocks a day of it', async ({
  createUser,
  openApp,
  getServerDate,
}) => {
  const owner = await createUser({ isOwner: true });
  const { id } = await createLiveListing(owner);
  const firstDay = await getServerDate(5);
  const middleDay = await getServerDate(6);
  const lastDay = await getServerDate(7);
  const page = await openApp(owner, '/my-listings', AS_OWNER);
  await pressButton(page, /^Calendar:/);

  await getCalendarDay(page, firstDay).click();
  await getCalendarDay(page, lastDay).click();
  await pressButton(page, 'Block');
  await expect(getCalendarDay(page, middleDay)).toHaveAccessibleName(/Blocked/);
  await getCalendarDay(page, middleDay).click();
  await pressButton(page, 'Unblock');

  await expect(getCalendarDay(page, middleDay)).not.toHaveAccessibleName(/Blocked/);
  const { items } = await owner.api.get<ListingUnavailability>(`/listings/${id}/unavailability`);
  expect(items.map(({ startDate }) => startDate)).toEqual([firstDay, lastDay]);
});

test('a booked day in the owner calendar opens its trip', async ({
  createUser,
  openApp,
  getServerDate,
}) => {
  const owner = await createUser({ isOwner: true });
  const renter = await createUser({ fullName: 'Sofia Lopez' });
  const { id } = await createLiveListing(owner);
  const startDate = await getServerDate(5);
  const booking = await confirmBooking(owner, renter, id, startDate, await getServerDate(7));
  const page = await openApp(owner, `/my-listings/${id}/calendar`, AS_OWNER);

  await getCalendarDay(page, startDate).filter({ hasText: 'Sofia' }).click();

  await expect(page).toHaveURL(new RegExp(`/trips/${booking.id}`));
});

test('availability settings decide which dates a renter can book', async ({
  createUser,
  openApp,
  getServerDate,
}) => {
  const owner = await createUser({ isOwner: true });
  const renter = await createUser();
  const { id } = await createLiveListing(owner);
  await confirmBooking(owner, renter, id, await getServerDate(10), await getServerDate(12));
  const requestQuote = async (startOffset: number, endOffset: number) =>
    renter.api.get(`/listings/${id}/quote`, {
      startDate: await getServerDate(startOffset),
      endDate: await getServerDate(endOffset),
    });
  const page = await openApp(owner, '/my-listings', AS_OWNER);
  await pressButton(page, /^More actions/);
  await pressButton(page, 'Availability settings');

  await page.getByRole('radio', { name: '7 days' }).click();
  await pressButton(page, 'Increase Shortest trip');
  await page.getByRole('switch', { name: 'Same-day turnaround' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByText('New bookings follow these settings.')).toBeVisible();
  await expect(requestQuote(3, 5)).rejects.toThrow('start_too_soon');
  await expect(requestQuote(20, 21)).rejects.toThrow('trip_too_short');
  await expect(requestQuote(12, 14)).resolves.toMatchObject({ days: 2 });
});

test('deleting the only listing returns to the empty state', async ({ createUser, openApp }) => {
  const owner = await createUser({ isOwner: true });
  await createDraft(owner, { photoIds: [] });
  const page = await openApp(owner, '/my-listings', AS_OWNER);
  await pressButton(page, /^More actions/);
  await pressButton(page, 'Delete listing');
  await expect(page.getByText('Delete this listing?')).toBeVisible();

  await pressButton(page, 'Delete listing');

  await expect(page.getByText('List your first vehicle or boat')).toBeVisible();
});

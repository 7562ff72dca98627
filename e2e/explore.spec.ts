import { formatDateRange } from '@/utils/calendarDates';

import { confirmBooking } from './support/bookings';
import { setDeviceSetting, setOffline } from './support/device';
import {
  chooseDates,
  findListingId,
  getCalendarDay,
  getResultCard,
  searchPlace,
  SPLIT,
} from './support/explore';
import { expect, test } from './support/fixtures';
import { createLiveListing } from './support/listings';

// These are seeded in Split.
const YACHT = 'Belmar 38 with skipper';
const HATCHBACK = 'Piccola city hatchback';

const TAMPA = { lat: 27.95, lng: -82.46 };

test('a search by place and dates leads to Checkout', async ({
  createUser,
  openApp,
  getServerDate,
}) => {
  const page = await openApp(await createUser(), '/explore');

  await searchPlace(page, 'Obala Lazareta 3, 21000 split', 'Croatia');
  await page.getByRole('button', { name: 'Change dates' }).click();
  await chooseDates(page, await getServerDate(40), await getServerDate(43));
  await page.getByRole('tab', { name: 'Boats' }).click();
  await expect(getResultCard(page, YACHT)).toContainText('€640 / day · €2,112 total');
  await getResultCard(page, YACHT).click();
  await page.getByRole('button', { name: 'Request to book' }).click();

  await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
});

test('a refused location leaves the typed search usable', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/places');
  await setDeviceSetting(page, 'isLocationDenied', true);

  await page.getByRole('button', { name: 'Use my current location' }).click();
  await expect(page.getByText('Location is off for Roadstead')).toBeVisible();
  await page.getByRole('textbox', { name: 'Town or address' }).fill('MIAMI');
  await page.getByRole('button', { name: 'Florida' }).first().click();

  await expect(page.getByText('available near Miami')).toBeVisible();
});

test('the last results are readable after an offline restart', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/explore');
  await searchPlace(page, 'Split', 'Croatia');
  await expect(page.getByText('available near Split')).toBeVisible();
  await page.waitForFunction(() =>
    localStorage.getItem('persist:root')?.match(/searchListingPages\([^)]*43\.5/),
  );

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByText('You’re offline. These are your last results.')).toBeVisible();
  await expect(getResultCard(page, HATCHBACK)).toBeVisible();
});

test('filters and the sort order narrow the results', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/explore');
  await searchPlace(page, 'Split', 'Croatia');
  await page.getByRole('button', { name: 'Sort by' }).click();
  await page.getByRole('radio', { name: 'Highest price' }).click();
  await expect(page.getByRole('link').first()).toContainText(YACHT);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page
    .getByRole('slider', { name: 'Price per day, maximum' })
    .dragTo(page.getByRole('radio', { name: '4+' }));
  await page.getByRole('switch', { name: 'Instant book' }).click();
  await page.getByRole('button', { name: 'Show 1 result' }).click();

  await expect(page.getByRole('button', { name: 'Filters, 2 on' })).toBeVisible();
  await expect(page.getByRole('link').first()).toContainText(HATCHBACK);
});

test('a cluster on the map zooms in to pins that open their listings', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/explore');
  await searchPlace(page, 'Split', 'Croatia');
  await page.getByRole('tab', { name: 'Boats' }).click();
  await page.getByRole('button', { name: 'Map', exact: true }).click();
  for (let step = 0; step < 4; step += 1)
    await page.getByRole('button', { name: 'Zoom out' }).click();

  await page.getByRole('button', { name: '3 listings' }).click();
  await page.getByRole('button', { name: 'Boat, €640 a day' }).click();
  await page.getByRole('button', { name: YACHT }).click();

  await expect(page.getByRole('heading', { name: YACHT })).toBeVisible();
});

test('a saved listing is in the list from Profile', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/explore');
  await searchPlace(page, 'Split', 'Croatia');

  await page.getByRole('button', { name: `Save ${HATCHBACK}` }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Saved listings' }).click();

  await expect(page.getByRole('heading', { name: 'Saved listings' })).toBeVisible();
  await expect(getResultCard(page, HATCHBACK)).toBeVisible();
});

test('Acceptance check 4: dates of a confirmed booking are disabled for another renter', async ({
  createUser,
  openApp,
  getServerDate,
}) => {
  const [owner, firstRenter, secondRenter] = await Promise.all([
    createUser({ isOwner: true }),
    createUser(),
    createUser(),
  ]);
  const listing = await createLiveListing(owner, TAMPA);
  await confirmBooking(
    owner,
    firstRenter,
    listing.id,
    await getServerDate(10),
    await getServerDate(12),
  );
  const dates = { startDate: await getServerDate(11), endDate: await getServerDate(13) };
  const page = await openApp(secondRenter, `/listings/${listing.id}?${new URLSearchParams(dates)}`);

  await expect(page.getByRole('heading', { name: 'Not available' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Request to book' })).toBeHidden();
  await page.getByRole('button', { name: 'Change dates' }).click();
  await page.getByRole('heading', { name: 'Choose dates' }).waitFor();

  for (const dayOffset of [10, 11, 12]) {
    await expect(getCalendarDay(page, await getServerDate(dayOffset))).toBeDisabled();
  }
  await expect(
    secondRenter.api.post('/bookings', { listingId: listing.id, ...dates, expectedTotal: 11000 }),
  ).rejects.toThrow('409');
});

test.describe('on a device in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a blocked day is disabled and the day before it is not', async ({
    createUser,
    openApp,
    getServerDate,
  }) => {
    const owner = await createUser({ isOwner: true });
    const listing = await createLiveListing(owner, TAMPA);
    const blockedDate = await getServerDate(10);
    await owner.api.post(`/listings/${listing.id}/block`, {
      startDate: blockedDate,
      endDate: blockedDate,
    });

    const page = await openApp(await createUser(), `/dates?listingId=${listing.id}`);

    await expect(getCalendarDay(page, blockedDate)).toBeDisabled();
    await expect(getCalendarDay(page, await getServerDate(9))).toBeEnabled();
  });
});

test('taken dates offer the nearest free range of the same length', async ({
  createUser,
  openApp,
  getServerDate,
}) => {
  const owner = await createUser({ isOwner: true });
  const listing = await createLiveListing(owner, TAMPA);
  const dates = { startDate: await getServerDate(10), endDate: await getServerDate(13) };
  await owner.api.post(`/listings/${listing.id}/block`, dates);
  const page = await openApp(
    await createUser(),
    `/listings/${listing.id}?${new URLSearchParams(dates)}`,
  );

  await page
    .getByRole('button', {
      name: formatDateRange(await getServerDate(14), await getServerDate(17), 'en-US'),
    })
    .click();

  await expect(page.getByRole('button', { name: '$165 total' })).toBeVisible();
});

test(
  'an alert tells the renter when taken dates free up',
  { tag: '@clock' },
  async ({ createUser, openApp, getServerDate, advanceClock }) => {
    const owner = await createUser({ isOwner: true });
    const listing = await createLiveListing(owner, TAMPA);
    const dates = { startDate: await getServerDate(10), endDate: await getServerDate(13) };
    await owner.api.post(`/listings/${listing.id}/block`, dates);
    const page = await openApp(await createUser(), `/listings/${listing.id}`);
    await page.getByRole('button', { name: 'Dates taken? Get an alert' }).click();
    await chooseDates(page, dates.startDate, dates.endDate);
    await page.getByRole('button', { name: 'Tell me if it frees up' }).click();
    await expect(page.getByText('We’ll tell you if these dates free up.')).toBeVisible();

    await owner.api.post(`/listings/${listing.id}/unblock`, dates);
    await advanceClock({ minutes: 15 });

    await page.goto('/notifications');
    await page.getByText(listing.title).click();
    await expect(page.getByRole('button', { name: '$165 total' })).toBeVisible();
  },
);

test('the full-screen viewer opens on the photo that was swiped to', async ({
  createUser,
  openApp,
}) => {
  const renter = await createUser();
  const page = await openApp(renter, `/listings/${await findListingId(renter, SPLIT, YACHT)}`);

  await page.getByRole('button', { name: 'photo 2 of 4' }).click();

  await expect(page.getByRole('dialog').getByText('2 / 4')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 2' })).toBeInViewport({ ratio: 0.9 });
});

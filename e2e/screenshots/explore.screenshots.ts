import type { Page } from '@playwright/test';

import { setDeviceSetting, setOffline } from '../support/device';
import {
  findListingId,
  getCalendarDay,
  getResultCard,
  MIAMI,
  searchPlace,
  SPLIT,
} from '../support/explore';
import { test } from '../support/fixtures';
import { createDraft, createLiveListing } from '../support/listings';
import { captureRequestStates, captureScreen, failApiPath } from '../support/screenshots';

const LONGEST_TITLE =
  'Beautifully restored grand touring convertible with heated leather and new tyres';

async function scrollToHeading(page: Page, name: string) {
  await page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

test('Explore', async ({ signInAs, openApp, getServerDate }) => {
  const page = await openApp(await signInAs('renter@example.com'), '/explore');
  await page.getByText('Best rated anywhere').waitFor();
  await captureScreen(page, 'explore/anywhere');

  // Other tests add their listings to Miami.
  await searchPlace(page, 'Split', 'Croatia');
  await page.getByRole('button', { name: 'Change dates' }).click();
  await getCalendarDay(page, await getServerDate(32)).click();
  await getCalendarDay(page, await getServerDate(35)).click();
  await page.getByText(/^\d+ available$/).waitFor();
  await captureScreen(page, 'explore/dates');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByText('available near Split').waitFor();
  await captureScreen(page, 'explore/results');
  await captureRequestStates(page, 'explore/results', '/listings');
});

test('Place search', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/explore');
  await searchPlace(page, 'Split', 'Croatia');
  await page.getByRole('button', { name: 'Change place' }).click();
  await captureScreen(page, 'explore/place');

  await setDeviceSetting(page, 'isLocationDenied', true);
  await page.getByRole('button', { name: 'Use my current location' }).click();
  await captureScreen(page, 'explore/place-location-denied');

  await page.getByRole('textbox').fill('san');
  await page.getByText('GeoNames').waitFor();
  await captureScreen(page, 'explore/place-matches');

  await page.getByRole('textbox').fill('Reykjavik');
  await page.getByRole('button', { name: 'Iceland' }).click();
  await page.getByText('Nothing matches yet').waitFor();
  await captureScreen(page, 'explore/results-empty');

  await page.getByRole('button', { name: 'Change place' }).click();
  await page.getByRole('textbox').fill('Qqqq');
  await page.getByText('No place matches').waitFor();
  await captureScreen(page, 'explore/place-empty');

  await failApiPath(page, '/places');
  await page.getByRole('textbox').fill('Lisbon');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'explore/place-error');
});

test('Filters, sort and map', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/explore');
  await searchPlace(page, 'Miami', 'Florida');
  await page.getByRole('button', { name: 'Sort by' }).click();
  await captureScreen(page, 'explore/sort');

  await page.getByRole('radio', { name: 'Best rated' }).click();
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: '2+' }).click();
  await page.getByRole('slider', { name: 'Price per day, minimum' }).waitFor();
  await captureScreen(page, 'explore/filters');

  await page.getByRole('button', { name: /^Show \d+/ }).click();
  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await page.getByRole('button', { name: 'Vehicle, $165 a day' }).click();
  await page.getByText('Veloce Furia GT coupé').waitFor();
  await captureScreen(page, 'explore/map');

  await failApiPath(page, '/map-markers');
  await page.getByRole('tab', { name: 'Boats' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'explore/map-error');
});

test('Listing Detail', async ({ signInAs, openApp, getServerDate }) => {
  const renter = await signInAs('renter@example.com');
  const listingId = await findListingId(renter, SPLIT, 'Belmar 38 with skipper');
  const page = await openApp(
    renter,
    `/listings/${listingId}?startDate=${await getServerDate(60)}&endDate=${await getServerDate(63)}`,
  );
  await page.getByRole('button', { name: 'total' }).waitFor();
  await captureScreen(page, 'explore/listing');

  await page.getByRole('button', { name: 'photo 1 of' }).click();
  await captureScreen(page, 'explore/listing-photos');
  await page.getByRole('button', { name: 'Close' }).click();

  await scrollToHeading(page, 'Owner’s rules');
  await captureScreen(page, 'explore/listing-terms');
  await scrollToHeading(page, 'Availability');
  await captureScreen(page, 'explore/listing-availability');
  await page.getByRole('button', { name: 'Report this listing' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'explore/listing-reviews');
});

test('Listing Detail without its data', async ({ createUser, openApp }) => {
  const renter = await createUser();
  const listingId = await findListingId(renter, MIAMI, 'Veloce Brisa convertible');
  const page = await openApp(renter, `/listings/${listingId}`);
  await page.getByRole('button', { name: 'Book now' }).waitFor();
  await captureRequestStates(page, 'explore/listing', `/listings/${listingId}`);

  await page.goto(`/listings/${renter.id}`);
  await page.getByText('This listing isn’t available').waitFor();
  await captureScreen(page, 'explore/listing-removed');
});

test('Taken dates', async ({ createUser, openApp, getServerDate }) => {
  const owner = await createUser({ fullName: 'Maximiliane Oberhauser', isOwner: true });
  const { id } = await createLiveListing(owner, { title: LONGEST_TITLE, lat: 27.95, lng: -82.46 });
  const dates = { startDate: await getServerDate(9), endDate: await getServerDate(12) };
  await owner.api.post(`/listings/${id}/block`, dates);
  const page = await openApp(await createUser(), `/listings/${id}?${new URLSearchParams(dates)}`);
  await page.getByRole('button', { name: 'Tell me if it frees up' }).waitFor();
  await captureScreen(page, 'explore/listing-taken');

  await page.getByRole('button', { name: 'Tell me if it frees up' }).click();
  await page.getByRole('button', { name: 'Remove alert' }).waitFor();
  await captureScreen(page, 'explore/listing-alert');

  await page.getByRole('button', { name: 'Change dates' }).click();
  await page.getByRole('heading', { name: 'Choose dates' }).waitFor();
  await getCalendarDay(page, await getServerDate(4)).click();
  await getCalendarDay(page, await getServerDate(7)).click();
  await captureScreen(page, 'explore/dates-listing');

  await page.goto('/saved');
  await page.getByText('Nothing saved yet').waitFor();
  await captureScreen(page, 'explore/saved-empty');
  await page.getByRole('tab', { name: 'Date alerts' }).click();
  await getResultCard(page, LONGEST_TITLE).waitFor();
  await captureScreen(page, 'explore/alerts');
});

test('The owner’s preview', async ({ createUser, openApp }) => {
  const owner = await createUser({ isOwner: true });
  const { id } = await createDraft(owner);
  const page = await openApp(owner, `/listings/${id}`, { role: 'owner' });
  await page.getByRole('button', { name: 'photo 1 of' }).locator('img').waitFor();
  await captureScreen(page, 'explore/listing-preview');
});

test('No date alerts', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/saved');
  await page.getByRole('tab', { name: 'Date alerts' }).click();
  await page.getByText('No date alerts').waitFor();
  await captureScreen(page, 'explore/alerts-empty');
});

test('A screen that was never loaded, offline', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/profile');
  const savedRow = page.getByRole('button', { name: 'Saved listings' });
  await savedRow.waitFor();
  await setOffline(page, true);
  await savedRow.click();
  await page.getByRole('tab', { name: 'Date alerts' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'explore/alerts-offline');
});

test('Saved listings', async ({ signInAs, openApp }) => {
  const page = await openApp(await signInAs('renter@example.com'), '/saved');
  await page.getByRole('link').first().waitFor();
  await captureScreen(page, 'explore/saved');
  await captureRequestStates(page, 'explore/saved', '/me/saved-listings');
});

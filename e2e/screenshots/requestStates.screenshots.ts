/** The offline, loading and error states of the screens whose filled state another file captures. */
import type { Page } from '@playwright/test';

import { AS_OWNER } from '../support/app';
import { createParties, createUnpaidBooking } from '../support/bookings';
import { expect, test } from '../support/fixtures';
import { createCompletedTrip } from '../support/handovers';
import { createLiveListing } from '../support/listings';
import { captureRequestStates } from '../support/screenshots';

type ScreenRequest = [name: string, appPath: string, apiPath: string];

async function captureScreenRequests(page: Page, requests: ScreenRequest[]): Promise<void> {
  for (const [name, appPath, apiPath] of requests) {
    await page.goto(appPath);
    await page.getByRole('heading').first().waitFor();
    await expect(page.getByLabel('Loading')).toHaveCount(0);
    await captureRequestStates(page, name, apiPath);
  }
}

test('the account', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/profile');
  await captureScreenRequests(page, [['accounts/account', '/licences', '/me']]);
});

test('payouts and earnings per trip', async ({ signInAs, openApp }) => {
  const page = await openApp(await signInAs('owner@example.com'), '/profile', AS_OWNER);
  await captureScreenRequests(page, [
    ['earnings/withdraw', '/earnings/withdraw/USD', '/earnings'],
    ['earnings/payouts', '/earnings/payouts', '/payouts'],
    ['earnings/trips', '/earnings/trips', '/earnings/trips'],
  ]);
});

test('the owner’s screens of a listing', async ({ createUser, openApp }) => {
  const owner = await createUser({ isOwner: true });
  const { id } = await createLiveListing(owner);
  await captureScreenRequests(await openApp(owner, '/profile', AS_OWNER), [
    ['listings/edit', `/my-listings/edit/${id}`, `/me/listings/${id}`],
    ['listings/availability-settings', `/my-listings/${id}/availability`, `/me/listings/${id}`],
    ['handovers/damage-records', `/my-listings/${id}/damage`, `/listings/${id}/damage-records`],
  ]);
});

test('the renter’s screens of a listing', async ({ createUser, openApp, getServerDate }) => {
  const { owner, renter, listingId } = await createParties(createUser);
  const date = await getServerDate(10);
  const booking = await createUnpaidBooking(renter, listingId, date, date);
  await captureScreenRequests(await openApp(renter, '/profile'), [
    [
      'explore/dates-listing',
      `/dates?listingId=${listingId}`,
      `/listings/${listingId}/unavailability`,
    ],
    [
      'handovers/listing-reviews',
      `/listings/${listingId}/reviews`,
      `/listings/${listingId}/reviews`,
    ],
    ['handovers/profile-owner', `/users/${owner.id}`, `/users/${owner.id}`],
    ['bookings/card-for-request', `/trips/${booking.id}/card`, `/bookings/${booking.id}`],
  ]);
});

test('the records of a trip', async ({ createUser, openApp }) => {
  const { owner, bookingId } = await createCompletedTrip(createUser);
  const [appPath, apiPath] = [`/trips/${bookingId}`, `/bookings/${bookingId}`];
  await captureScreenRequests(await openApp(owner, '/profile', AS_OWNER), [
    ['handovers/comparison', `${appPath}/comparison`, `${apiPath}/handovers`],
    ['handovers/report', `${appPath}/report`, apiPath],
    ['handovers/review', `${appPath}/review`, `${apiPath}/reviews`],
  ]);
});

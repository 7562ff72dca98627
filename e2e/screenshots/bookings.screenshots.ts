import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { BookingPage, BookingState } from '@/services/api/generated';

import { AS_OWNER } from '../support/app';
import {
  buildCheckoutPath,
  confirmBooking,
  createParties,
  createUnpaidBooking,
  DECLINED_CARD_NUMBER,
  fillCard,
  requestBooking,
} from '../support/bookings';
import { pressButton, pressSheetButton } from '../support/buttons';
import { expect, test, type TestUser } from '../support/fixtures';
import { createLiveListing } from '../support/listings';
import { captureRequestStates, captureScreen } from '../support/screenshots';

const LONG_TITLE =
  'Aldren Meridian long-wheelbase executive sedan with panoramic roof and roof bars';

const SEEDED_TRIPS: [BookingState, string, string][] = [
  ['requested', 'pending', 'renter@example.com'],
  ['confirmed', 'upcoming', 'renter@example.com'],
  ['active', 'active', 'renter@example.com'],
  ['completed', 'past', 'renter@example.com'],
  ['declined', 'past', 'renter@example.com'],
  ['expired', 'past', 'renter@example.com'],
  ['cancelled', 'past', 'renter@example.com'],
  ['disputed', 'active', 'renter2@example.com'],
];

async function findTrip(renter: TestUser, segment: string, state: BookingState) {
  const { items } = await renter.api.get<BookingPage>(`/bookings?segment=${segment}`);
  const trip = items.find((item) => item.state === state);
  if (!trip) throw new Error(`The seed has no booking with state=${state}`);
  return trip;
}

async function captureTrip(page: Page, name: string) {
  const menuRow = page.getByRole('button', { name: /View listing/ });
  await menuRow.waitFor();
  await captureScreen(page, `bookings/${name}`);
  await menuRow.evaluate((element) => element.scrollIntoView());
  await captureScreen(page, `bookings/${name}-end`);
}

async function captureSegments(page: Page, name: string, segments: string[]) {
  for (const segment of segments) {
    await page.getByRole('tab', { name: segment }).click();
    await expect(page.getByLabel('Loading')).toHaveCount(0);
    await captureScreen(page, `bookings/${name}-${segment.toLowerCase()}`);
  }
}

test('Checkout', async ({ createUser, openApp, getServerDate }) => {
  const { renter, listingId } = await createParties(createUser);
  const path = buildCheckoutPath(listingId, await getServerDate(10), await getServerDate(13));
  const page = await openApp(renter, path);
  await page.getByLabel('Card number').waitFor();
  await captureScreen(page, 'bookings/checkout');

  await pressButton(page, /Request to book/);
  await captureScreen(page, 'bookings/checkout-invalid');

  await fillCard(page, DECLINED_CARD_NUMBER);
  await pressButton(page, /Request to book/);
  await page.getByText(/Your card was declined/).waitFor();
  await captureScreen(page, 'bookings/checkout-declined');

  await captureRequestStates(page, 'bookings/checkout', `/listings/${listingId}/quote`);
});

test('Checkout without a licence, and for past dates', async ({
  createUser,
  openApp,
  getServerDate,
}) => {
  const boat = await createLiveListing(await createUser({ isOwner: true }), { kind: 'boat' });
  const [pastDate, date] = [await getServerDate(-2), await getServerDate(1)];
  const page = await openApp(await createUser(), buildCheckoutPath(boat.id, date, date));
  await page.getByText('You need a boating licence').waitFor();
  await captureScreen(page, 'bookings/checkout-licence');

  await page.goto(buildCheckoutPath(boat.id, pastDate, date));
  await page.getByText('This trip can’t be booked').waitFor();
  await captureScreen(page, 'bookings/checkout-unavailable');
});

test('Trips', async ({ signInAs, openApp }) => {
  const page = await openApp(await signInAs('renter@example.com'), '/trips');
  await captureSegments(page, 'trips', ['Past', 'Active', 'Upcoming']);
  await captureRequestStates(page, 'bookings/trips', '/bookings');
});

test('Requests', async ({ signInAs, openApp }) => {
  const page = await openApp(await signInAs('owner@example.com'), '/requests', AS_OWNER);
  await captureSegments(page, 'requests', ['Past', 'Active', 'Upcoming', 'Pending']);
  await pressButton(page, 'Decline Jonas’s request');
  await captureScreen(page, 'bookings/requests-decline');
  await pressSheetButton(page, 'Keep it');
  await captureRequestStates(page, 'bookings/requests', '/bookings');
});

test('Empty lists', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ isOwner: true }), '/trips');
  await page.getByText('No trips yet — explore').waitFor();
  await captureScreen(page, 'bookings/trips-empty');

  await page.goto('/requests');
  await page.getByText('No requests waiting').waitFor();
  await captureScreen(page, 'bookings/requests-empty');

  await page.goto(`/trips/${randomUUID()}`);
  await page.getByText('We can’t find this trip').waitFor();
  await captureScreen(page, 'bookings/trip-not-found');
});

for (const [state, segment, email] of SEEDED_TRIPS) {
  test(`Trip Detail, ${state}`, async ({ signInAs, openApp, openSecondApp }) => {
    const renter = await signInAs(email);
    const trip = await findTrip(renter, segment, state);
    await captureTrip(await openApp(renter, `/trips/${trip.id}`), `trip-${state}-renter`);

    const ownerName = trip.otherParty.firstName.toLowerCase();
    const owner = await signInAs(`${ownerName === 'daniel' ? 'owner' : ownerName}@example.com`);
    const ownerPage = await openSecondApp(owner, `/trips/${trip.id}`, AS_OWNER);
    await captureTrip(ownerPage, `trip-${state}-owner`);
  });
}

test('Trip Detail request states, and Receipt', async ({ signInAs, openApp }) => {
  const renter = await signInAs('renter@example.com');
  const trip = await findTrip(renter, 'upcoming', 'confirmed');
  const page = await openApp(renter, `/trips/${trip.id}`);
  await page.getByText('Pick-up address').waitFor();
  await captureRequestStates(page, 'bookings/trip', `/bookings/${trip.id}`);

  await pressButton(page, /Receipt/);
  await page.getByText('Rented by').waitFor();
  await captureScreen(page, 'bookings/receipt');
  await captureRequestStates(page, 'bookings/receipt', `/bookings/${trip.id}/receipt`);
});

test('Unpaid request with a long title', async ({ createUser, openApp, getServerDate }) => {
  const { renter, listingId } = await createParties(createUser, { title: LONG_TITLE });
  const date = await getServerDate(10);
  const booking = await createUnpaidBooking(renter, listingId, date, date);
  const page = await openApp(renter, `/trips/${booking.id}`);
  await captureTrip(page, 'trip-unpaid');

  await pressButton(page, 'Withdraw request');
  await captureScreen(page, 'bookings/withdraw');
  await pressSheetButton(page, 'Keep request');

  await pressButton(page, 'Add a card');
  await page.getByLabel('Card number').waitFor();
  await captureScreen(page, 'bookings/card-for-request');
});

test('Cancellation and weather', async ({ createUser, openApp, openSecondApp, getServerDate }) => {
  const { owner, renter, listingId } = await createParties(createUser, { kind: 'boat' });
  const dates = [await getServerDate(1), await getServerDate(4)] as const;
  const booking = await confirmBooking(owner, renter, listingId, ...dates);
  const renterPage = await openApp(renter, `/trips/${booking.id}`);
  const ownerPage = await openSecondApp(owner, `/trips/${booking.id}`, AS_OWNER);
  for (const [role, page] of Object.entries({ renter: renterPage, owner: ownerPage })) {
    await pressButton(page, 'Cancel trip');
    await page.getByRole('dialog').getByText('$165.00').first().waitFor();
    await captureScreen(page, `bookings/cancel-${role}`);
    await pressSheetButton(page, 'Keep trip');
  }

  await pressButton(ownerPage, /Cancel for weather/);
  await captureScreen(ownerPage, 'bookings/weather-proposal');
  await pressSheetButton(ownerPage, 'Send proposal');
  await ownerPage.getByText('Waiting for Sofia to agree').scrollIntoViewIfNeeded();
  await captureScreen(ownerPage, 'bookings/weather-waiting');
  await renterPage.getByText('Daniel proposes cancelling').scrollIntoViewIfNeeded();
  await captureScreen(renterPage, 'bookings/weather-answer');
});

test(
  'Declined deposit',
  { tag: '@clock' },
  async ({ createUser, openApp, devApi, advanceClock, getServerDate }) => {
    const { renter, listingId } = await createParties(createUser, { instantBook: true });
    const dates = [await getServerDate(9), await getServerDate(12)] as const;
    const booking = await requestBooking(renter, listingId, ...dates);
    await devApi.post('/dev/declined-bookings', { bookingId: booking.id });
    await advanceClock({ days: 8 });
    const page = await openApp(renter, `/trips/${booking.id}`);
    await captureTrip(page, 'trip-deposit-declined');

    await page.getByRole('button', { name: 'Add another card' }).last().click();
    await fillCard(page);
    await captureScreen(page, 'bookings/card-for-deposit');
    await pressButton(page, 'Hold the deposit · $200.00');
    await expect(page.getByText('Your card declined the deposit', { exact: true })).toHaveCount(0);
  },
);

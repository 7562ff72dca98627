import type { Page } from '@playwright/test';

import { BACK_OFFICE_URL, signInToBackOffice, submitBackOfficeForm } from '../support/admin';
import { confirmBooking, createParties } from '../support/bookings';
import { pressButton } from '../support/buttons';
import { test } from '../support/fixtures';
import { createCompletedTrip } from '../support/handovers';
import { createSubmittedListing } from '../support/listings';
import { expectNoSeriousAxeViolations } from '../support/screenshots';
import { createEmailAddress } from '../support/users';

const LAPTOP = { colorScheme: 'light', width: 1280, height: 800 } as const;
const OTHER_VARIANTS = [
  { colorScheme: 'dark', width: 1280, height: 800 },
  { colorScheme: 'light', width: 768, height: 1024 },
] as const;

test.use({ hasTouch: false, deviceScaleFactor: 1 });

async function capturePage(page: Page, name: string): Promise<void> {
  const variants = process.env.SCREENSHOTS === 'quick' ? [LAPTOP] : [...OTHER_VARIANTS, LAPTOP];
  await page.waitForLoadState();
  for (const { colorScheme, width, height } of variants) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    const path = `screenshots/back-office/${name}.${colorScheme}-${width}.png`;
    await page.screenshot({ path, fullPage: true });
    if (width === LAPTOP.width) await expectNoSeriousAxeViolations(page);
  }
}

async function capturePath(page: Page, name: string, path = `/${name}`): Promise<void> {
  await page.goto(BACK_OFFICE_URL + path);
  await capturePage(page, name);
}

test('sign-in', async ({ page }) => {
  await capturePath(page, 'sign-in');
  await page.getByLabel('E-mail address').fill(createEmailAddress());
  await pressButton(page, 'Send code');
  await page.getByLabel('Six-digit code').fill('12345');
  await pressButton(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await capturePage(page, 'sign-in-code');
  await capturePath(page, 'not-found');
});

test('listing and licence review', async ({ page, createUser }) => {
  const owner = await createUser({ fullName: 'Noor Haddad', isOwner: true });
  const listing = await createSubmittedListing(owner, { kind: 'boat' });
  await signInToBackOffice(page);
  await capturePage(page, 'home');
  await capturePath(page, 'listing-queue', '/queues/listings');
  await capturePath(page, 'listing-review', `/listings/${listing.id}`);
  await pressButton(page, 'Approve listing');
  await page.getByRole('status').waitFor();
  await capturePath(page, 'listing-live', `/listings/${listing.id}`);
  await capturePath(page, 'licence-queue', '/queues/licences');
  await page
    .getByRole('link', { name: /Elena Rossi/ })
    .first()
    .click();
  await page.getByRole('heading', { name: 'It should show' }).waitFor();
  await capturePage(page, 'licence-review');
});

test('reports and deletion requests', async ({ page }) => {
  await signInToBackOffice(page);
  for (const [name, itemText, heading] of [
    ['report', 'Misleading', 'What was reported'],
    ['deletion', 'Tomas Lind', 'What holds it up'],
  ] as const) {
    await capturePath(page, `${name}-queue`, `/queues/${name}s`);
    await page.getByRole('link', { name: itemText }).first().click();
    await page.getByRole('heading', { name: heading }).waitFor();
    await capturePage(page, name);
  }
});

test('records', async ({ page, signInAs }) => {
  await signInToBackOffice(page);
  for (const name of ['users', 'listings', 'bookings', 'payouts', 'super-owners', 'audit-log']) {
    await capturePath(page, name);
  }
  await capturePath(page, 'users-no-match', '/users?query=nobody');
  await capturePath(page, 'user', `/users/${(await signInAs('owner@example.com')).id}`);
});

test('empty queue and suspended user', async ({ page, createUser }) => {
  const user = await createUser({ fullName: 'Maximiliana-Alexandrina Fernández de Córdoba' });
  await submitBackOfficeForm(`/users/${user.id}/suspend`, { reason: 'Asked to be paid in cash.' });
  await signInToBackOffice(page);
  await capturePath(page, 'user-suspended', `/users/${user.id}`);
  await capturePath(page, 'payment-queue-empty', '/queues/payments');
  await capturePath(page, 'payouts-empty', `/payouts?owner=${user.id}`);
});

test('dispute', async ({ page, createUser }) => {
  const { owner, renter, bookingId } = await createCompletedTrip(createUser);
  const photo = await owner.api.uploadImage('inspection');
  await owner.api.post(`/bookings/${bookingId}/dispute`, {
    reason: 'damage',
    text: 'There is a new scratch on the rear bumper. The body shop quotes $150.',
    imageIds: [photo.id],
    claimedAmount: 15000,
  });
  await signInToBackOffice(page);
  await capturePath(page, 'booking', `/bookings/${bookingId}`);
  await capturePath(page, 'dispute-unanswered', `/disputes/${bookingId}`);
  await renter.api.post(`/bookings/${bookingId}/dispute/answer`, { text: 'It was there before.' });
  await capturePath(page, 'dispute-queue', '/queues/disputes');
  await page.goto(`${BACK_OFFICE_URL}/disputes/${bookingId}`);

  await page.getByLabel('Refund of the subtotal').fill('50');
  await page.getByLabel('Deposit awarded').fill('250');
  await page.getByLabel('Explanation').fill('The scratch is not in the check-in photos.');
  await pressButton(page, 'Preview amounts');
  await page.getByRole('alert').waitFor();
  await capturePage(page, 'dispute-refused');
  await page.getByLabel('Deposit awarded').fill('120');
  await pressButton(page, 'Preview amounts');
  await page.getByRole('heading', { name: 'Check the amounts' }).waitFor();
  await capturePage(page, 'dispute-preview');
  await pressButton(page, 'Confirm decision');
  await page.getByRole('status').waitFor();
  await capturePage(page, 'dispute-decided');
});

// An injected fault hits whichever test calls the gateway next, so this one runs alone.
test('failed payment', { tag: '@clock' }, async ({ page, createUser, devApi, getServerDate }) => {
  const { owner, renter, listingId } = await createParties(createUser);
  const date = await getServerDate(5);
  const booking = await confirmBooking(owner, renter, listingId, date, date);
  await devApi.post('/dev/gateway-faults', { operation: 'refund', fault: 'error', count: 1 });
  await renter.api.post(`/bookings/${booking.id}/cancel`);
  await signInToBackOffice(page, '/queues/payments');
  await capturePage(page, 'payment-queue');
  await page.getByRole('link', { name: /Refund/ }).click();
  await page.getByRole('heading', { name: 'Details' }).waitFor();
  await capturePage(page, 'payment');
  await pressButton(page, 'Retry now');
  await page.getByRole('status').waitFor();
  await capturePage(page, 'payment-retried');
});

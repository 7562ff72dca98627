import { AS_OWNER } from './support/app';
import {
  buildCheckoutPath,
  confirmBooking,
  createParties,
  DECLINED_CARD_NUMBER,
  fillCard,
  getPaymentRecord,
  requestBooking,
} from './support/bookings';
import { pressButton, pressSheetButton } from './support/buttons';
import { choosePhotos, setOffline } from './support/device';
import { expect, test as base } from './support/fixtures';
import { createLiveListing } from './support/listings';

const test = base.extend<{ dates: [string, string] }>({
  /** Three days, starting ten days from now. */
  dates: async ({ getServerDate }, use) => use([await getServerDate(10), await getServerDate(13)]),
});

test('Acceptance check 3: three days at 50.00 cost 165.00 and are requested', async ({
  createUser,
  openApp,
  devApi,
  dates,
}) => {
  const { renter, listingId } = await createParties(createUser);
  const page = await openApp(renter, buildCheckoutPath(listingId, ...dates));
  await expect(page.getByText('$50.00 × 3 days$150.00Service fee$15.00Total$165.00')).toBeVisible();

  await fillCard(page);
  await pressButton(page, 'Request to book · $165.00');

  await expect(page.getByRole('heading', { name: 'Your trip' })).toBeVisible();
  await expect(page.getByText(/Waiting for Daniel/).last()).toBeVisible();
  const bookingId = page.url().split('/').at(-1) ?? '';
  expect(await renter.api.get(`/bookings/${bookingId}`)).toMatchObject({ state: 'requested' });
  expect(await getPaymentRecord(devApi, bookingId)).toMatchObject({ authorizedAmount: 16500 });
});

test(
  'Acceptance check 5: an unanswered request expires after 24 hours',
  { tag: '@clock' },
  async ({ createUser, openApp, advanceClock, devApi, dates }) => {
    const { renter, listingId } = await createParties(createUser);
    const booking = await requestBooking(renter, listingId, ...dates);
    const page = await openApp(renter, `/trips/${booking.id}`);
    await expect(page.getByText(/Waiting for Daniel/)).toBeVisible();

    await advanceClock({ hours: 24 });

    await expect(page.getByText('Expired without an answer')).toBeVisible();
    expect(await getPaymentRecord(devApi, booking.id)).toMatchObject({
      authorizedAmount: 0,
      depositHoldAmount: 0,
    });
  },
);

test('Acceptance check 11: Checkout opens offline with a banner and a disabled button', async ({
  createUser,
  openApp,
  dates: [startDate, endDate],
}) => {
  const { renter, listingId } = await createParties(createUser);
  const page = await openApp(
    renter,
    `/listings/${listingId}?startDate=${startDate}&endDate=${endDate}`,
  );
  await page.getByText('$165 total').waitFor();
  await setOffline(page, true);

  await pressButton(page, 'Request to book');

  await expect(page.getByText('You’re offline. Reconnect to book.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Request to book/ })).toBeDisabled();
});

test('an open Checkout is disabled when the connection drops', async ({
  createUser,
  openApp,
  dates,
}) => {
  const { renter, listingId } = await createParties(createUser);
  const page = await openApp(renter, buildCheckoutPath(listingId, ...dates));
  const payButton = page.getByRole('button', { name: 'Request to book · $165.00' });
  await expect(payButton).toBeEnabled();

  await setOffline(page, true);

  await expect(page.getByText('You’re offline. Reconnect to book.')).toBeVisible();
  await expect(payButton).toBeDisabled();
});

test('a declined card is replaced, and instant book confirms', async ({
  createUser,
  openApp,
  dates,
}) => {
  const { renter, listingId } = await createParties(createUser, { instantBook: true });
  const page = await openApp(renter, buildCheckoutPath(listingId, ...dates));
  await fillCard(page, DECLINED_CARD_NUMBER);
  await pressButton(page, 'Book now · $165.00');
  await expect(page.getByRole('alert')).toContainText('Your card was declined');

  await fillCard(page);
  await pressButton(page, 'Book now · $165.00');

  await expect(page.getByText('You booked instantly')).toBeVisible();
});

test('a boating licence is added in Checkout', async ({ createUser, openApp, dates }) => {
  const boat = await createLiveListing(await createUser({ isOwner: true }), { kind: 'boat' });
  const page = await openApp(await createUser(), buildCheckoutPath(boat.id, ...dates));
  const payButton = page.getByRole('button', { name: 'Request to book · $165.00' });
  await expect(payButton).toBeDisabled();

  await choosePhotos(page, () => pressButton(page, 'Add boating licence'));

  await expect(payButton).toBeEnabled();
});

test('the owner accepts, and the renter sees the address at once', async ({
  createUser,
  openApp,
  openSecondApp,
  dates,
}) => {
  const { owner, renter, listingId } = await createParties(createUser);
  const booking = await requestBooking(renter, listingId, ...dates);
  const renterPage = await openApp(renter, `/trips/${booking.id}`);
  const ownerPage = await openSecondApp(owner, '/requests', AS_OWNER);
  await expect(ownerPage.getByText('$127.50 for you')).toBeVisible();

  await pressButton(ownerPage, 'Accept Sofia’s request');

  await expect(ownerPage.getByText('No requests waiting')).toBeVisible();
  await expect(renterPage.getByText('100 Biscayne Boulevard, Miami')).toBeVisible();
});

test('a late cancellation refunds the amount that the sheet shows', async ({
  createUser,
  openApp,
  devApi,
  getServerDate,
}) => {
  const { owner, renter, listingId } = await createParties(createUser);
  const dates = [await getServerDate(1), await getServerDate(4)] as const;
  const booking = await confirmBooking(owner, renter, listingId, ...dates);
  const page = await openApp(renter, `/trips/${booking.id}`);
  await pressButton(page, 'Cancel trip');
  await expect(page.getByRole('dialog')).toContainText('Your refund$90.00');

  await pressSheetButton(page, 'Cancel trip');

  await expect(page.getByText('You cancelled')).toBeVisible();
  await expect
    .poll(() => getPaymentRecord(devApi, booking.id))
    .toMatchObject({ refundedAmount: 9000, depositHoldAmount: 0 });
});

test('both parties agree to cancel a boat trip for weather', async ({
  createUser,
  openApp,
  openSecondApp,
  dates,
}) => {
  const { owner, renter, listingId } = await createParties(createUser, { kind: 'boat' });
  const booking = await confirmBooking(owner, renter, listingId, ...dates);
  const ownerPage = await openApp(owner, `/trips/${booking.id}`, AS_OWNER);
  await pressButton(ownerPage, /Cancel for weather/);
  await pressSheetButton(ownerPage, 'Send proposal');
  const renterPage = await openSecondApp(renter, `/trips/${booking.id}`);

  await pressButton(renterPage, 'Agree');
  await pressSheetButton(renterPage, 'Agree and cancel');

  await expect(renterPage.getByText('$165.00 goes back to your card ending 4242.')).toBeVisible();
  await expect(ownerPage.getByText('Cancelled for weather, by agreement')).toBeVisible();
});

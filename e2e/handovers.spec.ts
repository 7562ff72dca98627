import type { BookingDetail } from '@/services/api/generated';

import { decideDispute } from './support/admin';
import { AS_OWNER } from './support/app';
import { buildCheckoutPath, confirmBooking, fillCard, getPaymentRecord } from './support/bookings';
import { pressButton } from './support/buttons';
import { choosePhotos, pickDateTime, setOffline, waitForStoredPhotos } from './support/device';
import { linkPayoutAccount } from './support/earnings';
import { expect, test } from './support/fixtures';
import {
  createCompletedTrip,
  createImminentListing,
  createImminentTrip,
  getMiamiTime,
  noteDamage,
  photographSides,
  recordHandover,
} from './support/handovers';

test('a check-out is lined up with the check-in, and then compared with it', async ({
  createUser,
  openApp,
}) => {
  const { renter, bookingId } = await createImminentTrip(createUser);
  await recordHandover(renter, bookingId, 'check-in', { meterReading: 48210, meterUnit: 'mi' });
  const page = await openApp(renter, `/trips/${bookingId}`);

  await pressButton(page, 'Start check-out');
  await pressButton(page, 'Open camera');
  await expect(page.getByRole('img', { name: 'Check-in photo' })).toBeVisible();
  await pressButton(page, 'Done');
  await photographSides(page);
  await page.getByLabel('Odometer').fill('48,522');
  await pressButton(page, 'Confirm check-out');

  await expect(page.getByRole('button', { name: 'Rear at check-out' })).toBeVisible();
  await expect(page.getByText('Distance driven312 mi').last()).toBeVisible();
});

test('photos taken offline are sent after a restart of the app', async ({
  createUser,
  openApp,
}) => {
  const { renter, bookingId } = await createImminentTrip(createUser);
  const page = await openApp(renter, `/trips/${bookingId}/handover/checkin`);
  await page.getByLabel('Odometer').fill('48210');
  await setOffline(page, true);
  await photographSides(page);
  await noteDamage(page, 'Rear', 'Scratch on the bumper');
  await waitForStoredPhotos(page, 5);

  await page.reload();
  await expect(page.getByText('Upload failed')).toHaveCount(5);
  await setOffline(page, false);
  await page.reload();
  await pressButton(page, 'Confirm check-in');

  await expect(page.getByText('You’re checked in')).toBeVisible();
  expect(await renter.api.get(`/bookings/${bookingId}/handovers`)).toMatchObject({
    checkIn: { meterReading: 48210 },
    damageRecords: [{ note: 'Scratch on the bumper' }],
  });
});

test('a photo taken offline is retried once the phone is online', async ({
  createUser,
  openApp,
}) => {
  const { owner, renter, bookingId } = await createImminentTrip(createUser);
  await recordHandover(renter, bookingId, 'check-in');
  const page = await openApp(owner, `/trips/${bookingId}`, AS_OWNER);
  await pressButton(page, 'Add photos');
  await pressButton(page, 'Interior');
  await setOffline(page, true);
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('radio', { name: 'Interior, taken' })).toBeVisible();
  await pressButton(page, 'Done');
  await expect(page.getByText('Upload failed')).toBeVisible();

  await setOffline(page, false);
  await pressButton(page, 'Retry Interior photo');
  await pressButton(page, 'Add to the record');

  await pressButton(page, 'View all');
  await expect(page.getByRole('button', { name: 'Interior at check-in' })).toBeVisible();
});

test('damage noted at check-in stays on record until the owner repairs it', async ({
  createUser,
  openApp,
}) => {
  const { owner, listingId, bookingId } = await createImminentTrip(createUser);
  const page = await openApp(owner, `/trips/${bookingId}/handover/checkin`, AS_OWNER);
  await photographSides(page);
  await noteDamage(page, 'Rear', 'Dent in the boot lid');
  await pressButton(page, 'Confirm check-in');
  await expect(page.getByText('You’re checked in')).toBeVisible();

  await page.goto(`/my-listings/${listingId}/damage`);
  await pressButton(page, 'Mark repaired');

  await expect(page.getByText('No damage on record')).toBeVisible();
  await page.getByRole('tab', { name: 'Repaired' }).click();
  await expect(page.getByText('Dent in the boot lid')).toBeVisible();
});

test(
  'the next renter sees known damage at check-in',
  { tag: '@clock' },
  async ({ createUser, openApp, advanceClock, getServerDate }) => {
    const { owner, listingId } = await createCompletedTrip(createUser);
    const nextRenter = await createUser();
    const startDate = await getServerDate(6);
    const next = await confirmBooking(owner, nextRenter, listingId, startDate, startDate);
    const hoursUntilStart = (Date.parse(next.startsAt) - Date.parse(next.requestedAt)) / 3_600_000;
    await advanceClock({ hours: Math.floor(hoursUntilStart) });

    const page = await openApp(nextRenter, `/trips/${next.id}/handover/checkin`);

    await expect(page.getByText('Scratch on the bumper')).toBeVisible();
    await expect(page.getByText('Before this trip')).toBeVisible();
  },
);

test('“Who had it then?” names the renter, or nobody', async ({ createUser, openApp }) => {
  const { owner, renter, listingId, bookingId } = await createImminentTrip(createUser);
  await recordHandover(renter, bookingId, 'check-in');
  const { checkedInAt } = await renter.api.get<BookingDetail>(`/bookings/${bookingId}`);
  const { date, time } = getMiamiTime(checkedInAt ?? '');
  const page = await openApp(owner, `/my-listings/${listingId}/lookup`, AS_OWNER);

  await pickDateTime(page, 'Date', date);
  await pickDateTime(page, 'Time', time);
  await pressButton(page, 'Look it up');
  await expect(page.getByText('Sofia had it')).toBeVisible();

  await pickDateTime(page, 'Date', '2026-01-05');
  await pressButton(page, 'Look it up');
  await expect(page.getByText('Nobody had it')).toBeVisible();
});

test('a report is answered, decided and paid', async ({
  createUser,
  openApp,
  openSecondApp,
  devApi,
}) => {
  const { owner, renter, bookingId } = await createCompletedTrip(createUser);
  const ownerPage = await openApp(owner, `/trips/${bookingId}`, AS_OWNER);
  await pressButton(ownerPage, /Report a problem/);
  await ownerPage.getByRole('radio', { name: 'Damage' }).click();
  await ownerPage.getByLabel('What happened?').fill('The bumper needs a respray.');
  await choosePhotos(ownerPage, () => pressButton(ownerPage, 'Library'));
  await ownerPage.getByLabel('Amount you’re asking for').fill('150');
  await pressButton(ownerPage, 'Send report');
  await expect(ownerPage.getByText('You asked for$150.00')).toBeVisible();

  const renterPage = await openSecondApp(renter, `/trips/${bookingId}`);
  await pressButton(renterPage, 'Give your side');
  await renterPage.getByLabel('What happened?').fill('It only needs a polish.');
  await pressButton(renterPage, 'Send your answer');
  await expect(ownerPage.getByText('It only needs a polish.')).toBeVisible();
  await decideDispute(bookingId, { depositAward: '80' });

  await expect(renterPage.getByText('Charged from your deposit$80.00').last()).toBeVisible();
  await expect
    .poll(() => getPaymentRecord(devApi, bookingId))
    .toMatchObject({ capturedAmount: 24500, depositHoldAmount: 0 });
});

test('a review stays hidden until both are in, and then shows on the listing', async ({
  createUser,
  openApp,
}) => {
  const { owner, renter, listingId, bookingId } = await createCompletedTrip(createUser);
  const page = await openApp(renter, `/trips/${bookingId}`);
  await pressButton(page, 'Write a review');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Your review').fill('Clean and quiet.');
  await pressButton(page, 'Send review');
  await expect(page.getByText(/Only you can see this until Daniel/)).toBeVisible();

  await owner.api.post(`/bookings/${bookingId}/reviews`, { stars: 5, text: 'A careful driver.' });

  await page.goto(`/listings/${listingId}`);
  await expect(page.getByText('Clean and quiet.')).toBeVisible();
  await pressButton(page, 'View Sofia’s profile');
  await expect(page.getByText('A careful driver.')).toBeVisible();
});

test(
  'a trip runs from request to withdrawal',
  { tag: '@clock' },
  async ({ createUser, openApp, openSecondApp, advanceClock }) => {
    test.slow();
    const { owner, renter, listingId, startDate, endDate } =
      await createImminentListing(createUser);
    await linkPayoutAccount(owner);
    const renterPage = await openApp(renter, buildCheckoutPath(listingId, startDate, endDate));
    await fillCard(renterPage);
    await pressButton(renterPage, 'Request to book · $165.00');

    const ownerPage = await openSecondApp(owner, '/requests', AS_OWNER);
    await pressButton(ownerPage, 'Accept Sofia’s request');

    await pressButton(renterPage, 'Start check-in');
    await photographSides(renterPage);
    await pressButton(renterPage, 'Confirm check-in');
    await pressButton(renterPage, 'Start check-out');
    await advanceClock({ days: 3 });
    await photographSides(renterPage);
    await pressButton(renterPage, 'Confirm check-out');
    await expect(renterPage.getByText('You’re checked out')).toBeVisible();

    await advanceClock({ hours: 48 });
    await ownerPage.goto('/earnings');
    await pressButton(ownerPage, 'Withdraw');
    await ownerPage.getByLabel('Amount').fill('100');
    await pressButton(ownerPage, 'Withdraw $100.00');

    await expect(ownerPage.getByText('Available balance$27.50')).toBeVisible();
  },
);

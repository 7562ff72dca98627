import { readFile } from 'node:fs/promises';

import type { BookingDetail } from '@/services/api/generated';

import { getServerTime } from './support/api';
import { AS_OWNER } from './support/app';
import { confirmBooking, createParties } from './support/bookings';
import { pressButton } from './support/buttons';
import { setOffline } from './support/device';
import { createOwnerWithEarning, linkPayoutAccount } from './support/earnings';
import { expect, test as base, type TestUser } from './support/fixtures';
import { recordHandover } from './support/handovers';

const MINUTE_MS = 60_000;

const test = base.extend<{ fundedOwner: TestUser }>({
  /** Has a payout account and 300.00 available. */
  fundedOwner: async ({ createUser, advanceClock }, use) => {
    const owner = await createOwnerWithEarning(createUser);
    await linkPayoutAccount(owner);
    await advanceClock({ hours: 48 });
    await use(owner);
  },
});

test(
  'Acceptance check 8: withdrawing 120.00 of 300.00 leaves a pending payout and 180.00',
  { tag: '@clock' },
  async ({ fundedOwner, openApp }) => {
    const page = await openApp(fundedOwner, '/earnings', AS_OWNER);
    await expect(page.getByText('Available balance$300.00')).toBeVisible();

    await pressButton(page, 'Withdraw');
    await page.getByLabel('Amount').fill('120');
    await pressButton(page, 'Withdraw $120.00');

    await expect(page.getByText(/\$120\.00Pending.*account ending 4821$/)).toBeVisible();
    await expect(page.getByText('Available balance$180.00')).toBeVisible();
  },
);

test(
  'Acceptance check 9: a second withdrawal is refused while a payout is pending',
  { tag: '@clock' },
  async ({ fundedOwner, openApp }) => {
    await fundedOwner.api.post('/payouts', { amount: 12000 });
    const page = await openApp(fundedOwner, '/earnings', AS_OWNER);

    await pressButton(page, 'Withdraw');

    await expect(page.getByText('A payout is already on its way')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Withdraw' })).toBeDisabled();
    await expect(fundedOwner.api.post('/payouts', { amount: 5000 })).rejects.toThrow(
      /409.*payout_pending/,
    );
  },
);

test(
  'Acceptance check 10: the daily job puts the badge on a qualifying owner’s listing',
  { tag: '@clock' },
  async ({ createUser, devApi, getServerDate, advanceClock, openApp }) => {
    test.slow();
    const { owner, renter, listingId } = await createParties(createUser);
    let trip!: BookingDetail;
    for (let count = 0; count < 10; count += 1) {
      const date = await getServerDate(1);
      trip = await confirmBooking(owner, renter, listingId, date, date);
      const delayMs = Date.parse(trip.startsAt) - (await getServerTime(devApi)).getTime();
      await advanceClock({ minutes: delayMs / MINUTE_MS });
      await recordHandover(renter, trip.id, 'check-in');
    }
    // The trips complete by themselves. This day's run finds no rating yet.
    await advanceClock({ days: 2 });
    await renter.api.post(`/bookings/${trip.id}/reviews`, { stars: 5 });
    await owner.api.post(`/bookings/${trip.id}/reviews`, { stars: 5 });
    const page = await openApp(renter, `/listings/${listingId}`);
    await expect(page.getByRole('button', { name: 'Message owner' })).toBeVisible();
    await expect(page.getByText('Super owner')).toHaveCount(0);

    await advanceClock({ days: 1 });
    await page.reload();

    await expect(page.getByText('Super owner').first()).toBeVisible();
  },
);

test(
  'Withdraw is disabled under the offline banner',
  { tag: '@clock' },
  async ({ fundedOwner, openApp }) => {
    const page = await openApp(fundedOwner, '/earnings/withdraw/USD', AS_OWNER);
    await page.getByLabel('Amount').fill('120');

    await setOffline(page, true);

    await expect(page.getByRole('alert')).toContainText('Reconnect to withdraw.');
    await expect(page.getByRole('button', { name: 'Withdraw $120.00' })).toBeDisabled();
  },
);

test('an owner links a payout account on the gateway’s page', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ isOwner: true }), '/earnings', AS_OWNER);

  const [gatewayPage] = await Promise.all([
    page.context().waitForEvent('page'),
    pressButton(page, 'Set up payouts'),
  ]);
  await gatewayPage.getByLabel('Account number').fill('0011 2233 7788');
  await pressButton(gatewayPage, 'Link account');
  await gatewayPage.getByText('7788').waitFor();
  await pressButton(page, 'I’ve linked my account');

  await expect(page.getByText('Payouts go to the account ending 7788')).toBeVisible();
});

test('an owner shares a statement whose titles stay text', async ({ createUser, openApp }) => {
  const owner = await createOwnerWithEarning(createUser, '=Škoda estate');
  const page = await openApp(owner, '/earnings', AS_OWNER);

  await page.getByText('Statement', { exact: true }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share statement'),
  ]);

  expect(download.suggestedFilename()).toMatch(/^roadstead-earnings-\d{4}\.csv$/);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /,Trip,'=Škoda estate,[\d-]+,[\d-]+,USD,352\.94,-52\.94,300\.00,/,
  );
});

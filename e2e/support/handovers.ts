import { expect, type Page } from '@playwright/test';

import type { HandoverInput, ListingChanges } from '@/services/api/generated';

import { getServerTime } from './api';
import { confirmBooking, createParties } from './bookings';
import { pressButton } from './buttons';
import type { TestUser } from './fixtures';
import type { UserOptions } from './users';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** Returns `YYYY-MM-DD` and `HH:mm` in Miami, where the test listings are. */
export function getMiamiTime(instant: number | string): { date: string; time: string } {
  const text = new Date(instant).toLocaleString('sv-SE', { timeZone: 'America/New_York' });
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** Creates a listing whose handover is in an hour, so that check-in opens without a clock move. */
export async function createImminentListing(
  createUser: (options: UserOptions) => Promise<TestUser>,
  listingOverrides?: ListingChanges,
) {
  const parties = await createParties(createUser, listingOverrides);
  const start = (await getServerTime(parties.owner.api)).getTime() + HOUR_MS;
  const { date: startDate, time: handoverTime } = getMiamiTime(start);
  await parties.owner.api.patch(`/listings/${parties.listingId}`, { handoverTime });
  const endDate = new Date(Date.parse(startDate) + 3 * DAY_MS).toISOString().slice(0, 10);
  return { ...parties, startDate, endDate };
}

/** Creates a confirmed trip of three days that is ready for check-in. */
export async function createImminentTrip(...parameters: Parameters<typeof createImminentListing>) {
  const trip = await createImminentListing(...parameters);
  const { owner, renter, listingId, startDate, endDate } = trip;
  const { id } = await confirmBooking(owner, renter, listingId, startDate, endDate);
  return { ...trip, bookingId: id };
}

export async function recordHandover(
  user: TestUser,
  bookingId: string,
  path: 'check-in' | 'check-out',
  fields: Partial<HandoverInput> = {},
): Promise<void> {
  const images = await Promise.all([1, 2, 3, 4].map(() => user.api.uploadImage('inspection')));
  await user.api.post(`/bookings/${bookingId}/${path}`, {
    imageIds: images.map(({ id }) => id),
    ...fields,
  });
}

/** Creates a completed trip whose renter noted a scratch at check-out. */
export async function createCompletedTrip(...parameters: Parameters<typeof createImminentListing>) {
  const trip = await createImminentTrip(...parameters);
  const { renter, bookingId } = trip;
  await recordHandover(renter, bookingId, 'check-in', { fuelPercent: 100, meterReading: 48210 });
  const { id: imageId } = await renter.api.uploadImage('inspection');
  const damages = [{ imageId, angle: 'rear', note: 'Scratch on the bumper' } as const];
  await recordHandover(renter, bookingId, 'check-out', {
    fuelPercent: 75,
    meterReading: 48522,
    damages,
  });
  return trip;
}

/** Takes the four sides in the guided camera, and closes it. */
export async function photographSides(page: Page): Promise<void> {
  await pressButton(page, 'Open camera');
  for (let count = 1; count <= 4; count += 1) {
    await pressButton(page, 'Take photo');
    await expect(page.getByRole('radio', { name: /, taken$/ })).toHaveCount(count);
  }
  await pressButton(page, 'Done');
}

export async function noteDamage(page: Page, angle: string, note: string): Promise<void> {
  await pressButton(page, 'Note damage');
  await pressButton(page, 'Take photo');
  await page.getByRole('radio', { name: angle }).click();
  await page.getByLabel('What is it?').fill(note);
}

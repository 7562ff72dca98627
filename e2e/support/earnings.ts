import type { PayoutAccountLink } from '@/services/api/generated';

import { confirmBooking } from './bookings';
import { createImminentListing, recordHandover } from './handovers';
import type { TestUser, UserOptions } from './users';

/** Less the 15% fee, one day at this price earns 300.00. */
const DAILY_PRICE = 35294;

/** Creates an owner with 300.00, which is pending for the next 48 hours. */
export async function createOwnerWithEarning(
  createUser: (options: UserOptions) => Promise<TestUser>,
  title = 'Aldren Meridian sedan',
): Promise<TestUser> {
  const { owner, renter, listingId, startDate } = await createImminentListing(createUser, {
    title,
    dailyPrice: DAILY_PRICE,
  });
  const { id } = await confirmBooking(owner, renter, listingId, startDate, startDate);
  await recordHandover(renter, id, 'check-in');
  await recordHandover(renter, id, 'check-out');
  return owner;
}

/** Submits the stand-in gateway's page. Payouts to an account that ends in 0002 fail. */
export async function linkPayoutAccount(
  owner: TestUser,
  accountNumber = '12344821',
): Promise<void> {
  const { url } = await owner.api.post<PayoutAccountLink>('/payout-account/link');
  await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ account_number: accountNumber }),
  });
  await owner.api.post('/payout-account/sync');
}

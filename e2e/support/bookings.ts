import type { Page } from '@playwright/test';

import type { BookingDetail, ListingChanges, Quote } from '@/services/api/generated';

import type { ApiClient } from './api';
import { createLiveListing } from './listings';
import type { TestUser, UserOptions } from './users';

const APPROVED_CARD_NUMBER = '4242424242424242';
export const DECLINED_CARD_NUMBER = '4000000000000002';

interface PaymentRecord {
  authorizedAmount: number;
  capturedAmount: number;
  refundedAmount: number;
  depositHoldAmount: number;
}

/** Creates Daniel with a live listing, and Sofia, who may book it. */
export async function createParties(
  createUser: (options: UserOptions) => Promise<TestUser>,
  listingOverrides?: ListingChanges,
) {
  const [owner, renter] = await Promise.all([
    createUser({ fullName: 'Daniel Kim', isOwner: true }),
    createUser({ fullName: 'Sofia Lopez', hasBoatLicence: listingOverrides?.kind === 'boat' }),
  ]);
  const listing = await createLiveListing(owner, listingOverrides);
  return { owner, renter, listingId: listing.id };
}

export async function createUnpaidBooking(
  renter: TestUser,
  listingId: string,
  startDate: string,
  endDate: string,
): Promise<BookingDetail> {
  const { total } = await renter.api.get<Quote>(
    `/listings/${listingId}/quote?startDate=${startDate}&endDate=${endDate}`,
  );
  return renter.api.post('/bookings', { listingId, startDate, endDate, expectedTotal: total });
}

export async function requestBooking(
  renter: TestUser,
  listingId: string,
  startDate: string,
  endDate: string,
): Promise<BookingDetail> {
  const { id } = await createUnpaidBooking(renter, listingId, startDate, endDate);
  const card = { number: APPROVED_CARD_NUMBER, expiryMonth: 12, expiryYear: 2040, cvc: '123' };
  return renter.api.post(`/bookings/${id}/pay`, { card });
}

export async function confirmBooking(
  owner: TestUser,
  renter: TestUser,
  listingId: string,
  startDate: string,
  endDate: string,
): Promise<BookingDetail> {
  const booking = await requestBooking(renter, listingId, startDate, endDate);
  if (booking.state === 'confirmed') return booking;
  await owner.api.post(`/bookings/${booking.id}/accept`);
  return renter.api.get(`/bookings/${booking.id}`);
}

/** The stand-in gateway's own record of the booking. */
export function getPaymentRecord(devApi: ApiClient, bookingId: string): Promise<PaymentRecord> {
  return devApi.get(`/dev/payments?bookingId=${bookingId}`);
}

export function buildCheckoutPath(listingId: string, startDate: string, endDate: string): string {
  return `/checkout/${listingId}?startDate=${startDate}&endDate=${endDate}`;
}

export async function fillCard(page: Page, number = APPROVED_CARD_NUMBER): Promise<void> {
  await page.getByLabel('Card number').fill(number);
  await page.getByLabel('Expiry date').fill('1240');
  await page.getByLabel('Security code').fill('123');
}

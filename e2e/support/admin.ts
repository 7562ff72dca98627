import { request, type Page } from '@playwright/test';

import { API_URL } from './environment';

export const BACK_OFFICE_URL = `${API_URL}/admin`;
const TEST_SIGN_IN_URL = `${API_URL}/dev/admin`;

/** Opens `path` under /admin as admin@example.com. Call it again after moving the clock. */
export async function signInToBackOffice(page: Page, path = '/'): Promise<void> {
  await page.goto(TEST_SIGN_IN_URL);
  await page.goto(BACK_OFFICE_URL + path);
}

/** Posts a back-office form without a browser, and throws if it is refused. */
export async function submitBackOfficeForm(
  path: string,
  fields: Record<string, string> = {},
): Promise<void> {
  const client = await request.newContext();
  try {
    const homePage = await (await client.get(TEST_SIGN_IN_URL)).text();
    const csrfToken = /name="csrf_token" value="(\w+)"/.exec(homePage)?.[1] ?? '';
    await client.post(BACK_OFFICE_URL + path, {
      form: { ...fields, csrf_token: csrfToken },
      failOnStatusCode: true,
    });
  } finally {
    await client.dispose();
  }
}

export function approveListing(listingId: string): Promise<void> {
  return submitBackOfficeForm(`/listings/${listingId}/approve`);
}

/** The amounts are in major units, as an administrator types them. */
export function decideDispute(
  bookingId: string,
  { refundSubtotal = '0', depositAward = '0', note = 'We compared the photos.' } = {},
): Promise<void> {
  return submitBackOfficeForm(`/disputes/${bookingId}/decide`, {
    refund_subtotal: refundSubtotal,
    deposit_award: depositAward,
    note,
  });
}

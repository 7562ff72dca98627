import type { Me } from '@/services/api/generated';

import { BACK_OFFICE_URL, signInToBackOffice } from './support/admin';
import { collectConsoleProblems } from './support/app';
import { getPaymentRecord } from './support/bookings';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { createCompletedTrip } from './support/handovers';
import { readSignInCode } from './support/users';

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

// The browser reports whatever the content security policy blocks as a console error.
test.beforeEach(({ context, consoleProblems }) => collectConsoleProblems(context, consoleProblems));

test('an administrator signs in with a mailed code', async ({ page, devApi }) => {
  await page.goto(BACK_OFFICE_URL);

  await page.getByLabel('E-mail address').fill('admin@example.com');
  await pressButton(page, 'Send code');
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(devApi, 'admin@example.com'));
  await pressButton(page, 'Sign in');

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('an administrator finds a member and approves their licence', async ({ page, createUser }) => {
  const member = await createUser({ fullName: 'Noor Haddad' });
  await signInToBackOffice(page);

  await page.getByRole('searchbox').fill(member.email);
  await pressButton(page, 'Users');
  await page.getByRole('link', { name: 'Noor Haddad' }).click();
  await page.getByRole('link', { name: 'Driver’s licence' }).click();
  await pressButton(page, 'Approve licence');

  await expect(page.getByRole('status')).toHaveText('Licence approved.');
  expect((await member.api.get<Me>('/me')).verified).toBe(true);
});

test('an administrator previews, changes and confirms a decision', async ({
  page,
  createUser,
  devApi,
}) => {
  const { owner, renter, bookingId } = await createCompletedTrip(createUser);
  await owner.api.post(`/bookings/${bookingId}/dispute`, { reason: 'damage', text: 'A scratch.' });
  await renter.api.post(`/bookings/${bookingId}/dispute/answer`, { text: 'It was there before.' });
  await signInToBackOffice(page, `/disputes/${bookingId}`);

  await page.getByLabel('Refund of the subtotal').fill('100');
  await page.getByLabel('Explanation').fill('We compared the photos.');
  await pressButton(page, 'Preview amounts');
  await expect(page.locator('#decision')).toContainText('$110.00');
  await pressButton(page, 'Change');
  await page.getByLabel('Refund of the subtotal').fill('50');
  await pressButton(page, 'Preview amounts');
  await pressButton(page, 'Confirm decision');

  await expect(page.getByRole('status')).toHaveText('Dispute decided.');
  await expect
    .poll(() => getPaymentRecord(devApi, bookingId))
    .toMatchObject({ refundedAmount: 5500, depositHoldAmount: 0 });
});

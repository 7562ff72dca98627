import { AS_OWNER } from '../support/app';
import { pressButton } from '../support/buttons';
import { createOwnerWithEarning, linkPayoutAccount } from '../support/earnings';
import { test } from '../support/fixtures';
import { captureRequestStates, captureScreen } from '../support/screenshots';

const LONG_TITLE =
  'Aldren Meridian executive sedan with panoramic roof, roof box and two child seats';

test('earnings', async ({ signInAs, openApp }) => {
  const page = await openApp(await signInAs('owner@example.com'), '/earnings', AS_OWNER);
  await page.getByText('All trips').waitFor();
  await captureScreen(page, 'earnings/earnings');
  await page.getByText('Change payout account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'earnings/earnings-scrolled');
  await page.getByText('Available balance').scrollIntoViewIfNeeded();
  await captureRequestStates(page, 'earnings/earnings', '/earnings');

  await page.getByText('All payouts').click();
  await page.getByRole('button', { name: 'Back' }).waitFor();
  await captureScreen(page, 'earnings/payouts');
  await pressButton(page, 'Back');
  await page.getByText('All trips').click();
  await page.getByRole('button', { name: /Gross/ }).nth(3).waitFor();
  await captureScreen(page, 'earnings/trips');
  await pressButton(page, 'Back');
  await page.getByText('Statement', { exact: true }).click();
  await page.getByRole('button', { name: 'Share statement' }).waitFor();
  await captureScreen(page, 'earnings/statement');
  await captureRequestStates(page, 'earnings/statement', '/earnings/months');
});

test('withdraw', async ({ signInAs, openApp }) => {
  const page = await openApp(await signInAs('owner@example.com'), '/earnings', AS_OWNER);
  await pressButton(page, 'Withdraw');
  await page.getByLabel('Amount').fill('120');
  await captureScreen(page, 'earnings/withdraw');
  await page.getByLabel('Amount').fill('19.99');
  await pressButton(page, 'Withdraw');
  await captureScreen(page, 'earnings/withdraw-refused');
});

test('a super owner', async ({ signInAs, openApp }) => {
  const page = await openApp(await signInAs('marta@example.com'), '/profile', AS_OWNER);
  await page.getByText('10 trips in 12 months').waitFor();
  await captureScreen(page, 'earnings/super-owner');
});

test('new owner', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ isOwner: true }), '/earnings', AS_OWNER);
  await page.getByText('No earnings yet').waitFor();
  await captureScreen(page, 'earnings/earnings-empty');
  await page.goto('/earnings/statement');
  await page.getByText('No statements yet').waitFor();
  await captureScreen(page, 'earnings/statement-empty');
  await page.goto('/earnings/payouts');
  await page.getByText('No payouts yet').waitFor();
  await captureScreen(page, 'earnings/payouts-empty');
  await page.goto('/earnings/trips');
  await page.getByText('No earnings yet').filter({ visible: true }).waitFor();
  await captureScreen(page, 'earnings/trips-empty');
});

test('first payout', { tag: '@clock' }, async ({ createUser, openApp, advanceClock }) => {
  const owner = await createOwnerWithEarning(createUser, LONG_TITLE.slice(0, 80));
  const page = await openApp(owner, '/earnings', AS_OWNER);
  await page.getByText('All trips').waitFor();
  await captureScreen(page, 'earnings/earnings-no-account');

  await linkPayoutAccount(owner, '12340002');
  await advanceClock({ hours: 48 });
  await owner.api.post('/payouts', { amount: 12000 });
  await pressButton(page, 'Withdraw');
  await page.getByText('A payout is already on its way').waitFor();
  await captureScreen(page, 'earnings/withdraw-pending');

  await advanceClock({ hours: 24 });
  await pressButton(page, 'Back');
  await page.getByText('Returned to your balance').waitFor();
  await page.getByText('Change payout account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'earnings/earnings-payout-failed');
});

import { AS_OWNER } from './support/app';
import { confirmBooking, createParties } from './support/bookings';
import { pressButton } from './support/buttons';
import { buildCalendar, publishFeed } from './support/calendars';
import { expect, test } from './support/fixtures';

test('a subscribed calendar blocks its dates', async ({
  createUser,
  devApi,
  getServerDate,
  openApp,
}) => {
  const { owner, renter, listingId } = await createParties(createUser);
  const [startDate, endDate] = [await getServerDate(40), await getServerDate(43)];
  const url = await publishFeed(devApi, buildCalendar(startDate, endDate));
  const page = await openApp(owner, `/listings/${listingId}/calendar-sync`, AS_OWNER);

  await page.getByLabel('Calendar link').fill(url.replace('https', 'webcal'));
  await pressButton(page, 'Add calendar');

  await expect(page.getByText(/Synced .* 1 blocked period/)).toBeVisible();
  await expect(
    renter.api.get(`/listings/${listingId}/quote?startDate=${startDate}&endDate=${endDate}`),
  ).rejects.toThrow(/dates_unavailable/);
});

test('an imported file shows its conflict with a trip', async ({
  createUser,
  getServerDate,
  openApp,
}) => {
  const { owner, renter, listingId } = await createParties(createUser);
  const [startDate, endDate] = [await getServerDate(40), await getServerDate(43)];
  await confirmBooking(owner, renter, listingId, startDate, endDate);
  const page = await openApp(owner, `/listings/${listingId}/calendar-sync`, AS_OWNER);

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Import an .ics file'),
  ]);
  await chooser.setFiles({
    name: 'boat.ics',
    mimeType: 'text/calendar',
    buffer: Buffer.from(buildCalendar(startDate, endDate)),
  });

  await expect(page.getByText('boat.ics blocks dates of a confirmed trip.')).toBeVisible();
});

test('an export link works until it is turned off', async ({ createUser, openApp }) => {
  const { owner, listingId } = await createParties(createUser);
  const page = await openApp(owner, `/listings/${listingId}/calendar-sync`, AS_OWNER);
  await pressButton(page, 'Create a link');
  const url = await page.getByText(/\/calendars\/\w+\.ics$/).innerText();
  expect(await (await page.request.get(url)).text()).toContain('BEGIN:VCALENDAR');

  await pressButton(page, 'Turn off');
  await pressButton(page, 'Turn off link');

  await expect(page.getByRole('button', { name: 'Create a link' })).toBeVisible();
  expect((await page.request.get(url)).status()).toBe(404);
});

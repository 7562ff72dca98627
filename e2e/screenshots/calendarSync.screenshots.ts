import { AS_OWNER } from '../support/app';
import { confirmBooking, createParties } from '../support/bookings';
import { pressButton } from '../support/buttons';
import { buildCalendar, publishFeed } from '../support/calendars';
import { test } from '../support/fixtures';
import { captureRequestStates, captureScreen } from '../support/screenshots';

test('calendar sync', async ({ createUser, devApi, getServerDate, openApp }) => {
  const { owner, renter, listingId } = await createParties(createUser);
  const [startDate, endDate] = [await getServerDate(40), await getServerDate(43)];
  await confirmBooking(owner, renter, listingId, startDate, endDate);
  const path = `/listings/${listingId}/calendar-sync`;
  const page = await openApp(owner, path, AS_OWNER);
  await page.getByLabel('Calendar link').waitFor();
  await captureScreen(page, 'calendar-sync/empty');
  await captureRequestStates(page, 'calendar-sync/sync', path);

  const url = await publishFeed(devApi, buildCalendar(startDate, endDate));
  await page.getByLabel('Calendar link').fill(url);
  await pressButton(page, 'Add calendar');
  await page.getByText('Open the trip').waitFor();
  await devApi.put('/dev/web-pages', { url, status: 500 });
  await pressButton(page, 'Sync now');
  await page.getByText('Its dates stay blocked.').waitFor();
  await captureScreen(page, 'calendar-sync/conflict-and-failure');

  await pressButton(page, 'Create a link');
  await page.getByRole('button', { name: 'Copy link' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-sync/export');
});

import { screen, userEvent } from '@testing-library/react-native';

import { buildCalendarEntry, buildOwnedListing } from '@/dev/api-stand-in/listings';
import type { OwnerCalendarEntry } from '@/services/api/generated';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { OwnerCalendarScreen } from './OwnerCalendarScreen';

function renderCalendar(...entries: Partial<OwnerCalendarEntry>[]) {
  apiStandIn.state.listings.listings = [buildOwnedListing()];
  apiStandIn.state.listings.calendarEntries = entries.map(buildCalendarEntry);
  return renderScreen(OwnerCalendarScreen, { params: { listingId: 'listing-1' } });
}

async function pressDay(day: number) {
  await userEvent.press(await screen.findByLabelText(new RegExp(`March ${day}, 2027`)));
}

test('blocking a range marks its days', async () => {
  await renderCalendar();
  await pressDay(10);
  await pressDay(12);

  await userEvent.press(screen.getByLabelText('Block'));

  expect(await screen.findByLabelText('Thursday, March 11, 2027, Blocked')).toBeOnTheScreen();
});

test('a booked day opens its trip', async () => {
  const { navigate } = await renderCalendar({ kind: 'booking', bookingId: 'booking-1' });

  await pressDay(11);

  expect(navigate).toHaveBeenCalledWith('TripDetail', { bookingId: 'booking-1' });
});

test('a synced day cannot be unblocked here', async () => {
  await renderCalendar({ kind: 'imported_block' });

  await pressDay(11);

  expect(screen.getByText(/Synced days follow your other calendar/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Unblock')).not.toBeOnTheScreen();
});

describe('a refused block', () => {
  beforeEach(async () => {
    apiStandIn.fail('POST /listings/:id/block', 409, { message: 'A trip is booked then.' });
    await renderCalendar();
    await pressDay(10);

    await userEvent.press(screen.getByLabelText('Block'));
  });

  test('shows the reason', async () => {
    expect(await screen.findByText('A trip is booked then.')).toBeOnTheScreen();
  });

  test('keeps the selection', async () => {
    await screen.findByText('A trip is booked then.');

    expect(screen.getByText('Mar 10 · 1 day')).toBeOnTheScreen();
  });
});

import { screen, userEvent } from '@testing-library/react-native';

import { buildImportedCalendar } from '@/dev/api-stand-in/calendars';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { CalendarSyncScreen } from './CalendarSyncScreen';

const params = { listingId: 'listing-1' };
const FEED_URL = 'webcal://calendars.example/boat.ics';

async function submitFeedUrl() {
  await userEvent.paste(await screen.findByLabelText('Calendar link'), FEED_URL);
  await userEvent.press(screen.getByRole('button', { name: 'Add calendar' }));
}

test('lists a calendar once it is added', async () => {
  await renderScreen(CalendarSyncScreen, { params });

  await submitFeedUrl();

  expect(await screen.findByText(/2 blocked periods/)).toBeOnTheScreen();
});

describe('a refused link', () => {
  const message = 'We couldn’t reach the calendar’s site.';

  beforeEach(async () => {
    const refusal = { code: 'invalid_calendar', message, fields: { url: message } };
    apiStandIn.fail('POST /listings/:id/calendar-feeds', 422, refusal);
    await renderScreen(CalendarSyncScreen, { params });

    await submitFeedUrl();
  });

  test('shows the reason', async () => {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('stays in its field', async () => {
    await screen.findByText(message);

    expect(screen.getByLabelText('Calendar link')).toHaveDisplayValue(FEED_URL);
  });
});

test('says that a stale calendar turns instant book off', async () => {
  apiStandIn.state.calendars.calendars = [
    buildImportedCalendar({ isStale: true, lastError: 'It failed.' }),
  ];

  await renderScreen(CalendarSyncScreen, { params });

  expect(
    await screen.findByText('Instant book is off until this calendar syncs'),
  ).toBeOnTheScreen();
});

test('opens the trip of a conflict', async () => {
  apiStandIn.state.calendars.conflicts = [
    {
      bookingId: 'booking-1',
      startDate: '2027-03-10',
      endDate: '2027-03-13',
      calendarName: 'boat.ics',
    },
  ];
  const { navigate } = await renderScreen(CalendarSyncScreen, { params });

  await userEvent.press(await screen.findByText('Open the trip'));

  expect(navigate).toHaveBeenCalledWith('TripDetail', { bookingId: 'booking-1' });
});

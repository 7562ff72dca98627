import { fireEvent, screen } from '@testing-library/react-native';

import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';
import { addCalendarDays, formatFullDate, toCalendarDate } from '@/utils/calendarDates';

import { ChooseDatesScreen } from './ChooseDatesScreen';

async function pressDay(date: string) {
  fireEvent.press(await screen.findByLabelText(formatFullDate(date)));
}

describe('for a listing', () => {
  beforeEach(() => {
    Object.assign(apiStandIn.state.explore.unavailability, {
      minimumDays: 2,
      tripOptions: [
        { startDate: '2027-03-12', earliestEndDate: '2027-03-14', latestEndDate: '2027-03-18' },
      ],
    });
  });

  test('a day on which no trip can start is disabled', async () => {
    await renderScreen(ChooseDatesScreen, { params: { listingId: 'listing-1' } });

    expect(await screen.findByLabelText('Thursday, March 11, 2027')).toBeDisabled();
  });

  test('a start alone is not enough for a listing with a minimum length', async () => {
    await renderScreen(ChooseDatesScreen, { params: { listingId: 'listing-1' } });

    await pressDay('2027-03-12');

    expect(screen.getByText('Tap a return day, 2 days minimum')).toBeOnTheScreen();
    expect(screen.getByLabelText('Done')).toBeDisabled();
  });

  test('a range is summarised with the local pick-up time', async () => {
    await renderScreen(ChooseDatesScreen, { params: { listingId: 'listing-1' } });

    await pressDay('2027-03-12');
    await pressDay('2027-03-15');

    expect(screen.getByText('Mar 12 – 15 · 3 days')).toBeOnTheScreen();
    expect(await screen.findByText('Pick-up 10:00 AM, Miami time')).toBeOnTheScreen();
  });

  test('Done leads to Checkout when the user is booking', async () => {
    const { navigate } = await renderScreen(ChooseDatesScreen, {
      params: { listingId: 'listing-1', isBooking: true },
    });
    await pressDay('2027-03-12');
    await pressDay('2027-03-15');

    fireEvent.press(screen.getByLabelText('Done'));

    expect(navigate).toHaveBeenCalledWith('Checkout', {
      listingId: 'listing-1',
      startDate: '2027-03-12',
      endDate: '2027-03-15',
    });
  });
});

describe('for a search', () => {
  const tomorrow = addCalendarDays(toCalendarDate(new Date()), 1);

  test('a single day is a one-day trip', async () => {
    const { store } = await renderScreen(ChooseDatesScreen);
    await pressDay(tomorrow);

    fireEvent.press(screen.getByLabelText('Done'));

    expect(store.getState().search.dates).toEqual({ startDate: tomorrow, endDate: tomorrow });
  });

  test('a range that the server refuses cannot be submitted', async () => {
    apiStandIn.fail('GET /listings', 422, { message: 'A trip can last up to 30 days.' });
    await renderScreen(ChooseDatesScreen);

    await pressDay(tomorrow);
    await pressDay(addCalendarDays(tomorrow, 31));

    expect(await screen.findByText('A trip can last up to 30 days.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Done')).toBeDisabled();
  });
});

import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildBooking } from '@/dev/api-stand-in/bookings';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { BookingLookupScreen } from './BookingLookupScreen';

async function lookUpTime() {
  await renderScreen(BookingLookupScreen, { params: { listingId: 'listing-1' } });
  await userEvent.press(screen.getByRole('button', { name: /^Date/ }));
  fireEvent.changeText(screen.getByLabelText('Date picker'), '2027-03-13');
  await userEvent.press(screen.getByRole('button', { name: /^Time/ }));
  fireEvent.changeText(screen.getByLabelText('Time picker'), '14:05');
  await userEvent.press(screen.getByRole('button', { name: 'Look it up' }));
}

test('warns when the matching trip has no check-out', async () => {
  apiStandIn.state.handovers.lookupMatch = {
    bookingId: 'booking-1',
    renter: buildBooking().otherParty,
    checkedInAt: '2027-03-12T15:05:00Z',
    checkedOutAt: null,
  };

  await lookUpTime();

  expect(await screen.findByText(/we can’t be sure when it came back/)).toBeOnTheScreen();
});

test('hides the result when the time changes', async () => {
  await lookUpTime();
  await screen.findByText('Nobody had it');

  fireEvent.changeText(screen.getByLabelText('Time picker'), '15:00');

  expect(screen.queryByText('Nobody had it')).toBeNull();
});

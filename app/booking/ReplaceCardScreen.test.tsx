import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildBooking, buildRequest } from '@/dev/api-stand-in/bookings';
import { apiStandIn } from '@/test/apiStandIn';
import { enterCard } from '@/test/enterCard';
import { renderScreen } from '@/test/renderScreen';

import { ReplaceCardScreen } from './ReplaceCardScreen';

const params = { bookingId: 'booking-1' };

test.each([
  {
    booking: buildBooking({ depositState: 'declined', allowedActions: ['replace_card'] }),
    label: 'Hold the deposit · $300.00',
    route: 'PUT /bookings/:id/deposit-card',
  },
  {
    booking: buildRequest({ paidAt: null, allowedActions: ['pay'] }),
    label: 'Book with this card · $165.00',
    route: 'POST /bookings/:id/pay',
  },
] as const)('"$label" sends the card to $route', async ({ booking, label, route }) => {
  apiStandIn.state.bookings.booking = booking;
  const { navigate } = await renderScreen(ReplaceCardScreen, { params });
  await enterCard();

  await userEvent.press(screen.getByRole('button', { name: label }));

  await waitFor(() => expect(navigate).toHaveBeenCalledWith('TripDetail', params));
  expect(apiStandIn.getRequests(route)).toHaveLength(1);
});

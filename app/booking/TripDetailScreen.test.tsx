import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildBooking, buildRequest } from '@/dev/api-stand-in/bookings';
import type { BookingDetail } from '@/services/api/generated';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { TripDetailScreen } from './TripDetailScreen';

async function renderTrip(booking: BookingDetail) {
  apiStandIn.state.bookings.booking = booking;
  const context = await renderScreen(TripDetailScreen, { params: { bookingId: booking.id } });
  await screen.findByText('Aldren Meridian sedan');
  return context;
}

async function pressLast(name: string) {
  const [button] = screen.getAllByRole('button', { name }).slice(-1);
  if (button) await userEvent.press(button);
}

test('shows the address of a confirmed trip', async () => {
  await renderTrip(buildBooking());

  expect(screen.getByText('420 Harbor Lane, Miami')).toBeOnTheScreen();
});

test('shows the refund terms of a confirmed trip', async () => {
  await renderTrip(buildBooking());

  expect(screen.getByText(/for a full refund, then \$90\.00 back/)).toBeOnTheScreen();
});

test('offers only the actions that the server allows', async () => {
  await renderTrip(buildRequest());

  expect(screen.getByRole('button', { name: 'Withdraw request' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Cancel trip|check-in|Receipt/ })).toBeNull();
});

test('opens check-in', async () => {
  const { navigate } = await renderTrip(buildBooking({ allowedActions: ['check_in'] }));

  await pressLast('Start check-in');

  expect(navigate).toHaveBeenCalledWith('Handover', { bookingId: 'booking-1', stage: 'checkin' });
});

test('cancels for the refund that the sheet shows', async () => {
  await renderTrip(buildBooking());
  await pressLast('Cancel trip');
  await screen.findByText('Your refund');

  await pressLast('Cancel trip');

  await screen.findByText('Cancelled');
  const [request] = apiStandIn.getRequests('POST /bookings/:id/cancel');
  expect(request?.body).toEqual({ expectedRefund: 9000 });
});

test('reloads the amounts when the refund has changed', async () => {
  const body = { code: 'refund_changed', message: 'The refund has changed.' };
  apiStandIn.fail('POST /bookings/:id/cancel', 409, body);
  await renderTrip(buildBooking());
  await pressLast('Cancel trip');
  await screen.findByText('Your refund');
  apiStandIn.state.bookings.preview.refund = 4200;

  await pressLast('Cancel trip');

  await waitFor(() => expect(screen.getByText('$42.00')).toBeOnTheScreen());
});

test('never calls a declined deposit held', async () => {
  await renderTrip(buildBooking({ depositState: 'declined', allowedActions: ['replace_card'] }));

  expect(screen.getByText('Your card declined the deposit')).toBeOnTheScreen();
  expect(screen.queryByText(/held/)).toBeNull();
});

test('keeps the review reachable during a dispute', async () => {
  const booking = buildBooking({ state: 'disputed', allowedActions: ['review'] });
  const { navigate } = await renderTrip(booking);

  await userEvent.press(screen.getByRole('button', { name: 'Write a review' }));

  expect(navigate).toHaveBeenCalledWith('WriteReview', { bookingId: booking.id });
});

import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildQuote, buildRequest } from '@/dev/api-stand-in/bookings';
import { apiStandIn } from '@/test/apiStandIn';
import { enterCard } from '@/test/enterCard';
import { renderScreen } from '@/test/renderScreen';

import { CheckoutScreen } from './CheckoutScreen';

const params = { listingId: 'listing-1', startDate: '2027-03-12', endDate: '2027-03-15' };

function pressPay() {
  return userEvent.press(screen.getByRole('button', { name: /Request to book/ }));
}

function listKeys(route: 'POST /bookings' | 'POST /bookings/:id/pay') {
  return apiStandIn.getRequests(route).map(({ headers }) => headers['idempotency-key']);
}

test('dates the refund terms in the listing’s time', async () => {
  await renderScreen(CheckoutScreen, { params });

  expect(await screen.findByText(/Until Mar 10, 10:00\sAM/)).toBeOnTheScreen();
  expect(screen.getByText('Cancel for a full refund, then $90.00 back')).toBeOnTheScreen();
});

test('shows yen without decimals', async () => {
  apiStandIn.state.bookings.quote = buildQuote({ currency: 'JPY', total: 11000 });

  await renderScreen(CheckoutScreen, { params });

  expect(await screen.findByRole('button', { name: 'Request to book · ¥11,000' })).toBeEnabled();
});

test('opens the trip after payment', async () => {
  const { navigate } = await renderScreen(CheckoutScreen, { params });
  await enterCard();

  await pressPay();

  await waitFor(() =>
    expect(navigate).toHaveBeenCalledWith('TripDetail', { bookingId: 'booking-1' }),
  );
});

test('sends nothing for a mistyped card number', async () => {
  await renderScreen(CheckoutScreen, { params });
  await enterCard('4242424242424241');

  await pressPay();

  expect(await screen.findByText('Check the card number.')).toBeOnTheScreen();
  expect(apiStandIn.getRequests('POST /bookings')).toEqual([]);
});

test('retries a declined card on the same booking with a new key', async () => {
  await renderScreen(CheckoutScreen, { params });
  await enterCard('4000000000000002');
  await pressPay();
  await screen.findByText('Your card was declined.');

  await pressPay();

  await waitFor(() => expect(new Set(listKeys('POST /bookings/:id/pay')).size).toBe(2));
  expect(new Set(listKeys('POST /bookings')).size).toBe(1);
});

test('does not pay again when the first payment’s response was lost', async () => {
  apiStandIn.override('POST /bookings', () => buildRequest());
  const { navigate } = await renderScreen(CheckoutScreen, { params });
  await enterCard();

  await pressPay();

  await waitFor(() => expect(navigate).toHaveBeenCalled());
  expect(apiStandIn.getRequests('POST /bookings/:id/pay')).toEqual([]);
});

test('opens the trip by itself when a payment with an unknown result went through', async () => {
  apiStandIn.fail('POST /bookings/:id/pay', 500);
  apiStandIn.override('GET /bookings/:id', () => buildRequest());
  const { navigate } = await renderScreen(CheckoutScreen, { params });
  await enterCard();

  await pressPay();

  await waitFor(() =>
    expect(navigate).toHaveBeenCalledWith('TripDetail', { bookingId: 'booking-1' }),
  );
});

test('shows the new total after the price has changed', async () => {
  await renderScreen(CheckoutScreen, { params });
  await enterCard();
  apiStandIn.state.bookings.quote = buildQuote({ total: 19800 });

  await pressPay();

  expect(await screen.findByRole('button', { name: /\$198\.00/ })).toBeOnTheScreen();
  expect(await screen.findByText('The price has changed.')).toBeOnTheScreen();
});

test('explains dates that are taken', async () => {
  const body = { code: 'dates_unavailable', message: 'Those dates are taken.' };
  apiStandIn.fail('GET /listings/:id/quote', 409, body);

  await renderScreen(CheckoutScreen, { params });

  expect(await screen.findByText('Those dates are taken.')).toBeOnTheScreen();
});

test('disables the button when it opens offline', async () => {
  await renderScreen(CheckoutScreen, { params, isOffline: true });

  expect(await screen.findByText('You’re offline. Reconnect to book.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Request to book/ })).toBeDisabled();
});

import { screen, userEvent } from '@testing-library/react-native';

import { buildBooking, buildRequest } from '@/dev/api-stand-in/bookings';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { TripsScreen } from './TripsScreen';

test('invites a new renter to explore', async () => {
  const { navigate } = await renderScreen(TripsScreen);
  await screen.findByText('No trips yet — explore');

  await userEvent.press(screen.getByRole('button', { name: 'Explore' }));

  expect(navigate).toHaveBeenCalledWith('Tabs', { screen: 'Explore' });
});

test('shows the next trip’s address', async () => {
  apiStandIn.state.bookings.segments.upcoming = [buildBooking()];

  await renderScreen(TripsScreen);

  expect(await screen.findByText('420 Harbor Lane, Miami')).toBeOnTheScreen();
});

test('shows a request’s time left', async () => {
  const expiresAt = new Date(Date.now() + 21.5 * 3_600_000).toISOString();
  apiStandIn.state.bookings.segments.upcoming = [buildRequest({ expiresAt })];

  await renderScreen(TripsScreen);

  expect(await screen.findByText('Waiting for Daniel · 21 h left')).toBeOnTheScreen();
});

import { screen, userEvent } from '@testing-library/react-native';

import { buildRequest } from '@/dev/api-stand-in/bookings';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { RequestsScreen } from './RequestsScreen';

beforeEach(() => {
  apiStandIn.state.bookings.segments.pending = [
    buildRequest({ role: 'owner', allowedActions: ['accept', 'decline'] }),
  ];
});

test('removes an accepted request from the list', async () => {
  await renderScreen(RequestsScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Accept Daniel’s request' }));

  expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
});

test('declines only after confirmation', async () => {
  await renderScreen(RequestsScreen);
  await userEvent.press(await screen.findByRole('button', { name: 'Decline Daniel’s request' }));
  expect(apiStandIn.getRequests('POST /bookings/:id/decline')).toEqual([]);

  await userEvent.press(screen.getByRole('button', { name: 'Decline request' }));

  expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
});

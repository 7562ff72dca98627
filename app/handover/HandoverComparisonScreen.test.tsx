import { screen } from '@testing-library/react-native';

import { buildCheckedInHandovers } from '@/dev/api-stand-in/handovers';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { HandoverComparisonScreen } from './HandoverComparisonScreen';

const params = { bookingId: 'booking-1' };

test('shows the distance driven', async () => {
  apiStandIn.state.handovers.handovers = buildCheckedInHandovers({
    usage: { amount: 312, unit: 'mi' },
  });

  await renderScreen(HandoverComparisonScreen, { params });

  expect(await screen.findByText('312 mi')).toBeOnTheScreen();
});

test('marks an angle that has no check-out photo', async () => {
  apiStandIn.state.handovers.handovers = buildCheckedInHandovers();

  await renderScreen(HandoverComparisonScreen, { params });

  expect(await screen.findByRole('button', { name: 'Front at check-in' })).toBeOnTheScreen();
  expect(screen.getByText('No check-out photo')).toBeOnTheScreen();
});

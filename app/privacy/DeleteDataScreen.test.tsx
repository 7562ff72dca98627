import { screen } from '@testing-library/react-native';

import { apiStandIn } from '@/test/apiStandIn';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { DeleteDataScreen } from './DeleteDataScreen';

test('previews the refund of a trip that would be cancelled', async () => {
  apiStandIn.state.privacy.deletion.cancelledTrips = [
    {
      bookingId: 'booking-1',
      title: 'Vela 41',
      role: 'renter',
      startDate: '2027-07-03',
      endDate: '2027-07-10',
      currency: 'USD',
      refund: 16500,
    },
  ];

  await renderScreen(DeleteDataScreen);

  expect(await screen.findByText(/You get \$165\.00 back/)).toBeOnTheScreen();
});

test('shows the 30-day notice after the confirmation', async () => {
  await renderScreen(DeleteDataScreen);

  await pressButton('Delete my data');
  await pressButton('Yes, delete my data');

  expect(
    await screen.findByText(/^Your account closes within 30 days, by Mar 31/),
  ).toBeOnTheScreen();
});

test('returns to the preview after an undo', async () => {
  apiStandIn.state.privacy.deletion.requestedAt = '2027-03-01T12:00:00Z';
  await renderScreen(DeleteDataScreen);

  await pressButton('Keep my account');
  await pressButton('Yes, keep it');

  expect(await screen.findByText('Before you go')).toBeOnTheScreen();
});

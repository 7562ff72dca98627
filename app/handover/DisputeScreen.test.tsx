import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildDispute } from '@/dev/api-stand-in/handovers';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { DisputeScreen } from './DisputeScreen';

const params = { bookingId: 'booking-1' };

test('gives the answer deadline in the listing’s time', async () => {
  await renderScreen(DisputeScreen, { params });

  expect(await screen.findByText(/By Thu, Mar 18, 9:40\sAM/)).toBeOnTheScreen();
});

test('replaces the form with the answer once it is sent', async () => {
  await renderScreen(DisputeScreen, { params });
  fireEvent.changeText(await screen.findByLabelText('What happened?'), 'It was there before.');

  await userEvent.press(screen.getByRole('button', { name: 'Send your answer' }));

  expect(await screen.findByText('It was there before.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('What happened?')).toBeNull();
});

test('shows the renter their refund, and not the owner’s earning', async () => {
  const amounts = { refundSubtotal: 5000, depositAward: 0, renterRefund: 5500, ownerShare: 8500 };
  const decision = {
    ...amounts,
    decidedAt: '2027-03-19T12:00:00Z',
    note: 'We compared the photos.',
  };
  apiStandIn.state.handovers.dispute = buildDispute({ canAnswer: false, decision });

  await renderScreen(DisputeScreen, { params });

  expect(await screen.findByText('$55.00')).toBeOnTheScreen();
  expect(screen.queryByText('$85.00')).toBeNull();
});

import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/test/renderScreen';

import { ReceiptScreen } from './ReceiptScreen';

test('shows the refund and what remains paid', async () => {
  await renderScreen(ReceiptScreen, { params: { bookingId: 'booking-1' } });

  expect(await screen.findByText(/^[-−]\$90\.00$/)).toBeOnTheScreen();
  expect(screen.getByText('$75.00')).toBeOnTheScreen();
});

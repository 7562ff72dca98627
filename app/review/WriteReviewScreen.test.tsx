import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildBooking } from '@/dev/api-stand-in/bookings';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { WriteReviewScreen } from './WriteReviewScreen';

const params = { bookingId: 'booking-1' };

beforeEach(() => {
  apiStandIn.state.bookings.booking = buildBooking({ allowedActions: ['review'] });
});

test('explains when the review is published', async () => {
  await renderScreen(WriteReviewScreen, { params });

  expect(
    await screen.findByText(/once Daniel has written one too, or on Mar 29/),
  ).toBeOnTheScreen();
});

test('asks for stars', async () => {
  await renderScreen(WriteReviewScreen, { params });

  await userEvent.press(await screen.findByRole('button', { name: 'Send review' }));

  expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
});

test('sends a review without text', async () => {
  const { navigate } = await renderScreen(WriteReviewScreen, { params });
  await userEvent.press(await screen.findByRole('radio', { name: '4 stars' }));

  await userEvent.press(screen.getByRole('button', { name: 'Send review' }));

  await waitFor(() => expect(navigate).toHaveBeenCalledWith('TripDetail', params));
  expect(apiStandIn.getRequests('POST /bookings/:id/reviews')[0]?.body).toEqual({
    stars: 4,
    text: '',
  });
});

test('keeps the chosen stars across a restart', async () => {
  const { remount } = await renderScreen(WriteReviewScreen, { params });
  await userEvent.press(await screen.findByRole('radio', { name: '4 stars' }));

  await remount();

  expect(await screen.findByRole('radio', { name: '4 stars', checked: true })).toBeOnTheScreen();
});

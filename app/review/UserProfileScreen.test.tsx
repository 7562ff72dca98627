import { screen, userEvent } from '@testing-library/react-native';

import { buildReview } from '@/dev/api-stand-in/handovers';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { UserProfileScreen } from './UserProfileScreen';

const params = { userId: 'user-2' };

test('keeps the reviews of the two roles apart', async () => {
  apiStandIn.state.handovers.reviews = [buildReview()];
  await renderScreen(UserProfileScreen, { params });
  await screen.findByText('Spotless, and easy to pick up.');

  await userEvent.press(screen.getByRole('tab', { name: 'As a renter' }));

  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
});

test('leads to reporting or blocking the member', async () => {
  const { navigate } = await renderScreen(UserProfileScreen, { params });

  await userEvent.press(await screen.findByRole('button', { name: /Report or block Daniel/ }));

  expect(navigate).toHaveBeenCalledWith('Report', params);
});

test('offers no report on the user’s own profile', async () => {
  await renderScreen(UserProfileScreen, { params, user: { id: 'user-2' } });
  await screen.findByText('No reviews yet');

  expect(screen.queryByLabelText(/Report or block/)).toBeNull();
});

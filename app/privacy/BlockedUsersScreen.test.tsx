import { screen, userEvent } from '@testing-library/react-native';

import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { BlockedUsersScreen } from './BlockedUsersScreen';

test('removes an unblocked member from the list', async () => {
  apiStandIn.state.privacy.blockedUsers = [
    {
      id: 'user-2',
      firstName: 'Ivan',
      avatarUrl: null,
      ratingAvg: null,
      ratingCount: 0,
      tripCount: 0,
      licenceStatus: 'approved',
      superOwner: false,
      answerRate: null,
    },
  ];
  await renderScreen(BlockedUsersScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Unblock Ivan' }));

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

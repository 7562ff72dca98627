import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { ProfileScreen } from './ProfileScreen';

test.each([
  [true, 'Verified · member since 2026'],
  [false, 'Member since 2026'],
])('with verified %s the subtitle reads "%s"', async (verified, subtitle) => {
  await renderScreen(ProfileScreen, { user: { verified } });

  expect(screen.getByText(subtitle)).toBeOnTheScreen();
});

test('adds the owner role at the first switch to owning', async () => {
  await renderScreen(ProfileScreen);

  await userEvent.press(screen.getByRole('tab', { name: 'Owning' }));

  await waitFor(() => expect(apiStandIn.state.account.me.roles).toEqual(['renter', 'owner']));
});

test('opens the deletion request from the menu', async () => {
  const { navigate } = await renderScreen(ProfileScreen);

  await userEvent.press(screen.getByRole('button', { name: 'Delete my data' }));

  expect(navigate).toHaveBeenCalledWith('DeleteData');
});

test('leads from a rejected licence to Licences', async () => {
  const { navigate } = await renderScreen(ProfileScreen, { user: { licenceStatus: 'rejected' } });

  await userEvent.press(screen.getByRole('button', { name: 'Add a new photo' }));

  expect(navigate).toHaveBeenCalledWith('Licences');
});

import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { EditProfileScreen } from './EditProfileScreen';

async function savePhoneNumber(phone: string) {
  fireEvent.changeText(screen.getByLabelText('Phone number'), phone);
  await userEvent.press(screen.getByRole('button', { name: 'Save changes' }));
}

test('goes back once the change is saved', async () => {
  const { goBack } = await renderScreen(EditProfileScreen);

  await savePhoneNumber('+385915550116');

  await waitFor(() => expect(goBack).toHaveBeenCalledTimes(1));
  expect(apiStandIn.state.account.me.phone).toBe('+385915550116');
});

test('stays open when the save fails', async () => {
  apiStandIn.fail('PATCH /me', 500, { message: 'Please try again.' });
  const { goBack } = await renderScreen(EditProfileScreen);

  await savePhoneNumber('+385915550116');

  await screen.findByText('Please try again.');
  expect(goBack).not.toHaveBeenCalled();
});

test('warns a verified user that a new name needs a new licence check', async () => {
  await renderScreen(EditProfileScreen, { user: { verified: true } });

  fireEvent.changeText(screen.getByLabelText('Full name'), 'Sofia Reyes');

  expect(await screen.findByText(/we check your licence again/)).toBeOnTheScreen();
});

test('removes the avatar', async () => {
  await renderScreen(EditProfileScreen, { user: { avatarUrl: '/images/avatar' } });

  await userEvent.press(screen.getByRole('button', { name: 'Remove photo' }));

  expect(await screen.findByRole('button', { name: 'Add a photo' })).toBeOnTheScreen();
});

import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { WelcomeScreen } from './WelcomeScreen';

async function requestCode(label: string, address: string) {
  await userEvent.paste(screen.getByLabelText(label), address);
  await userEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

test('opens code entry for a trimmed e-mail address', async () => {
  const { navigate } = await renderScreen(WelcomeScreen, { user: null });

  await requestCode('E-mail address', ' sofia@example.com ');

  await waitFor(() =>
    expect(navigate).toHaveBeenCalledWith('VerifyCode', {
      email: 'sofia@example.com',
      resendAfterSeconds: 30,
    }),
  );
});

test('sends only the phone number after a switch to Phone', async () => {
  const { navigate } = await renderScreen(WelcomeScreen, { user: null });
  await userEvent.paste(screen.getByLabelText('E-mail address'), 'sofia@');
  await userEvent.press(await screen.findByRole('tab', { name: 'Phone' }));

  await requestCode('Phone number', '+1 305 555 0111');

  await waitFor(() => expect(navigate).toHaveBeenCalled());
  expect(apiStandIn.getRequests('POST /auth/codes')[0]?.body).toEqual({ phone: '+1 305 555 0111' });
});

test('refuses a malformed e-mail address under its field', async () => {
  await renderScreen(WelcomeScreen, { user: null });

  await requestCode('E-mail address', 'sofia.example.com');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter an e-mail address like you@example.com.',
  );
});

test('shows the rate limit message of the server', async () => {
  apiStandIn.fail('POST /auth/codes', 429, { message: 'Try again in 30 seconds.' });
  await renderScreen(WelcomeScreen, { user: null });

  await requestCode('E-mail address', 'sofia@example.com');

  expect(await screen.findByRole('alert')).toHaveTextContent('Try again in 30 seconds.');
});

test('offers no phone sign-in when the server cannot send SMS', async () => {
  apiStandIn.state.account.isSmsAvailable = false;
  await renderScreen(WelcomeScreen, { user: null });

  await waitFor(() => expect(apiStandIn.getRequests('GET /auth/options')).toHaveLength(1));

  expect(screen.queryByRole('tab', { name: 'Phone' })).toBeNull();
});

test('reopens code entry when a second code for the same address is rate limited', async () => {
  const { navigate } = await renderScreen(WelcomeScreen, { user: null });
  await requestCode('E-mail address', 'sofia@example.com');
  await waitFor(() => expect(navigate).toHaveBeenCalledTimes(1));
  apiStandIn.fail('POST /auth/codes', 429);

  await requestCode('E-mail address', 'sofia@example.com');

  await waitFor(() => expect(navigate).toHaveBeenCalledTimes(2));
});

import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { selectToken } from '@/stores/sessionSlice';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { VerifyCodeScreen } from './VerifyCodeScreen';

function renderCodeEntry(resendAfterSeconds = 30) {
  const params = { email: 'sofia@example.com', resendAfterSeconds };
  return renderScreen(VerifyCodeScreen, { user: null, params });
}

test('signs in as soon as a code is pasted, spaces included', async () => {
  const { store } = await renderCodeEntry();

  await userEvent.paste(screen.getByLabelText('6-digit code'), '123 456');

  await waitFor(() => expect(selectToken(store.getState())).toBe('stand-in-token'));
});

test('explains a wrong code', async () => {
  await renderCodeEntry();

  await userEvent.paste(screen.getByLabelText('6-digit code'), '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent('That code isn’t right. Try again.');
});

test('spends no attempt on an incomplete code', async () => {
  await renderCodeEntry();
  await userEvent.paste(screen.getByLabelText('6-digit code'), '123');

  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));

  await screen.findByText('Enter all 6 digits.');
  expect(apiStandIn.getRequests('POST /auth/sessions')).toEqual([]);
});

test('offers no new code during the countdown', async () => {
  await renderCodeEntry();

  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

test('restarts the countdown after sending a new code', async () => {
  await renderCodeEntry(1);

  await userEvent.press(await screen.findByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText(/new code in (30|2\d) s/)).toBeOnTheScreen();
});

test('empties the boxes after a wrong code', async () => {
  await renderCodeEntry();

  await userEvent.paste(screen.getByLabelText('6-digit code'), '000000');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

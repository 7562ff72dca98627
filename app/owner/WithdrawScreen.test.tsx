import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildBalance, buildPayout } from '@/dev/api-stand-in/earnings';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { WithdrawScreen } from './WithdrawScreen';

const params = { currency: 'USD' };

function getSubmitButton() {
  return screen.getByRole('button', { name: /^Withdraw/ });
}

async function submitAmount(text: string) {
  await userEvent.paste(await screen.findByLabelText('Amount'), text);
  await userEvent.press(getSubmitButton());
}

test('sends the amount in minor units', async () => {
  await renderScreen(WithdrawScreen, { params });

  await submitAmount('120.5');

  await waitFor(() =>
    expect(apiStandIn.getRequests('POST /payouts')).toMatchObject([
      { body: { amount: 12050, currency: 'USD' } },
    ]),
  );
});

test('goes back after a withdrawal', async () => {
  const { goBack } = await renderScreen(WithdrawScreen, { params });

  await submitAmount('120.5');

  await waitFor(() => expect(goBack).toHaveBeenCalled());
});

test('fills in the whole balance', async () => {
  await renderScreen(WithdrawScreen, { params });

  await userEvent.press(await screen.findByRole('button', { name: 'All' }));

  expect(await screen.findByRole('button', { name: 'Withdraw $300.00' })).toBeEnabled();
});

test('refuses more than the balance without a request', async () => {
  await renderScreen(WithdrawScreen, { params });

  await submitAmount('300.01');

  expect(await screen.findByText('You can withdraw up to $300.00.')).toBeOnTheScreen();
  expect(apiStandIn.getRequests('POST /payouts')).toEqual([]);
});

describe('a refusal by the server', () => {
  beforeEach(async () => {
    apiStandIn.fail('POST /payouts', 503, {
      code: 'unavailable',
      message: 'Try again in a moment.',
    });
    await renderScreen(WithdrawScreen, { params });

    await submitAmount('120');
  });

  test('shows the reason', async () => {
    expect(await screen.findByRole('alert')).toHaveTextContent('Try again in a moment.');
  });

  test('keeps the amount', async () => {
    await screen.findByRole('alert');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('120');
  });
});

test('repeats a failed request with the same idempotency key', async () => {
  apiStandIn.fail('POST /payouts', 503);
  await renderScreen(WithdrawScreen, { params });
  await submitAmount('120');
  await screen.findByRole('alert');

  await userEvent.press(getSubmitButton());

  await waitFor(() => expect(apiStandIn.getRequests('POST /payouts')).toHaveLength(2));
  const [firstKey, secondKey] = apiStandIn
    .getRequests('POST /payouts')
    .map(({ headers }) => headers['idempotency-key']);
  expect(firstKey).toBeTruthy();
  expect(secondKey).toBe(firstKey);
});

test('refuses while a payout is pending', async () => {
  apiStandIn.state.earnings.payouts = [buildPayout({ state: 'pending', amount: 12000 })];

  await renderScreen(WithdrawScreen, { params });

  await screen.findByText('You can withdraw again once $120.00 has arrived.');
  expect(getSubmitButton()).toBeDisabled();
});

test('explains a balance below the minimum', async () => {
  apiStandIn.state.earnings.balances = [buildBalance({ available: 1999 })];

  await renderScreen(WithdrawScreen, { params });

  await screen.findByText('The smallest withdrawal is $20.00.');
  expect(getSubmitButton()).toBeDisabled();
});

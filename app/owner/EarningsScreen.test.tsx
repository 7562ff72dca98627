import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildBalance, buildPayout, buildTripEarning } from '@/dev/api-stand-in/earnings';
import { apiStandIn } from '@/test/apiStandIn';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { EarningsScreen } from './EarningsScreen';
import { PayoutsScreen } from './PayoutsScreen';
import { TripEarningsScreen } from './TripEarningsScreen';

test('shows the pending balance with the day on which it becomes available', async () => {
  await renderScreen(EarningsScreen);

  expect(await screen.findByText('$544.00 pending · available Mar 11')).toBeOnTheScreen();
});

test('shows an amount in dispute apart', async () => {
  apiStandIn.state.earnings.balances = [buildBalance({ disputed: 12750 })];

  await renderScreen(EarningsScreen);

  expect(await screen.findByText('$127.50 in dispute')).toBeOnTheScreen();
});

test('withdraws from the chosen currency', async () => {
  apiStandIn.state.earnings.balances.push(buildBalance({ currency: 'JPY', available: 8500 }));
  const { navigate } = await renderScreen(EarningsScreen);

  await userEvent.press(await screen.findByRole('radio', { name: 'JPY' }));
  await pressButton('Withdraw');

  expect(screen.getByText('¥8,500')).toBeOnTheScreen();
  expect(navigate).toHaveBeenCalledWith('Withdraw', { currency: 'JPY' });
});

test('shows the total of a pressed month', async () => {
  await renderScreen(EarningsScreen);

  await userEvent.press(await screen.findByRole('radio', { name: 'December 2026: $1,200.00' }));

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
});

test('opens the gateway’s page to link a payout account', async () => {
  apiStandIn.state.earnings.payoutAccount = null;
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderScreen(EarningsScreen);

  await pressButton('Set up payouts');

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith('https://gateway.example/link'));
});

test('says so when the account has not been linked after all', async () => {
  apiStandIn.state.earnings.payoutAccount = null;
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderScreen(EarningsScreen);
  await pressButton('Set up payouts');

  await pressButton('I’ve linked my account');

  expect(await screen.findByRole('alert')).toHaveTextContent(/We can’t see an account yet/);
});

test('leads an owner without earnings to their listings', async () => {
  apiStandIn.state.earnings.balances = [];
  const { navigate } = await renderScreen(EarningsScreen);

  await pressButton('Go to my listings');

  expect(navigate).toHaveBeenCalledWith('Tabs', { screen: 'MyListings' });
});

test('says that a failed payout is back in the balance', async () => {
  apiStandIn.state.earnings.payouts = [buildPayout({ state: 'failed' })];

  await renderScreen(PayoutsScreen);

  expect(await screen.findByText('Returned to your balance')).toBeOnTheScreen();
});

test('shows gross, fee, deposit award and net for a trip', async () => {
  apiStandIn.state.earnings.trips = [buildTripEarning({ depositAward: 3000, net: 15750 })];

  await renderScreen(TripEarningsScreen);

  expect(await screen.findByRole('button', { name: /Aldren/ })).toHaveTextContent(
    /Gross\$150\.00Fee-\$22\.50From deposit\$30\.00Net\$157\.50/,
  );
});

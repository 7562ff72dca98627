import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildBalance } from '@/dev/api-stand-in/earnings';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { StatementScreen } from './StatementScreen';

test('shares the chosen month as a CSV file', async () => {
  const { device } = await renderScreen(StatementScreen);
  await userEvent.press(await screen.findByRole('radio', { name: '2026' }));
  await userEvent.press(screen.getByRole('radio', { name: 'December 2026' }));

  await userEvent.press(screen.getByRole('button', { name: 'Share statement' }));

  await waitFor(() =>
    expect(device.files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'roadstead-earnings-2026-12.csv', mimeType: 'text/csv' }),
    ),
  );
  expect(apiStandIn.getRequests('GET /earnings/statement')).toMatchObject([
    { query: { year: '2026', month: '12', decimalSeparator: '.' } },
  ]);
});

test('totals a year per currency', async () => {
  apiStandIn.state.earnings.balances.push(buildBalance({ currency: 'JPY' }));

  await renderScreen(StatementScreen);

  expect(await screen.findByText('¥84,400 · $844.00 earned')).toBeOnTheScreen();
});

test('offers nothing to share before the first earning', async () => {
  apiStandIn.state.earnings.balances = [];

  await renderScreen(StatementScreen);

  await screen.findByText('No statements yet');
  expect(screen.queryByRole('button', { name: 'Share statement' })).toBeNull();
});

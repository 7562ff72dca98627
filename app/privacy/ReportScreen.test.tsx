import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { ReportScreen } from './ReportScreen';

const params = { listingId: 'listing-1' };

test('sends the reason with the listing', async () => {
  const { goBack } = await renderScreen(ReportScreen, { params });

  await userEvent.press(screen.getByRole('radio', { name: 'Misleading or fake' }));
  await userEvent.press(screen.getByRole('button', { name: 'Send report' }));

  await waitFor(() => expect(goBack).toHaveBeenCalled());
  expect(apiStandIn.getRequests('POST /reports')).toMatchObject([
    { body: { listingId: 'listing-1', reason: 'misleading' } },
  ]);
});

test('asks for a reason', async () => {
  await renderScreen(ReportScreen, { params });

  await userEvent.press(screen.getByRole('button', { name: 'Send report' }));

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildBooking } from '@/dev/api-stand-in/bookings';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { ReportProblemScreen } from './ReportProblemScreen';

const params = { bookingId: 'booking-1' };
const ROUTE = 'POST /bookings/:id/dispute';

beforeEach(() => {
  apiStandIn.state.bookings.booking = buildBooking({ role: 'owner', allowedActions: ['report'] });
});

async function sendReport(claim: string) {
  await userEvent.press(await screen.findByRole('radio', { name: 'Damage' }));
  fireEvent.changeText(screen.getByLabelText('What happened?'), 'The bumper is dented.');
  fireEvent.changeText(screen.getByLabelText(/Amount you’re asking for/), claim);
  await userEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

test('sends the claim in minor units', async () => {
  await renderScreen(ReportProblemScreen, { params });

  await sendReport('150,50');

  await waitFor(() =>
    expect(apiStandIn.getRequests(ROUTE)[0]?.body).toMatchObject({ claimedAmount: 15050 }),
  );
});

test('opens the case after a report', async () => {
  const { navigate } = await renderScreen(ReportProblemScreen, { params });

  await sendReport('150,50');

  await waitFor(() => expect(navigate).toHaveBeenCalledWith('Dispute', params));
});

test('asks for a reason', async () => {
  await renderScreen(ReportProblemScreen, { params });

  await userEvent.press(await screen.findByRole('button', { name: 'Send report' }));

  expect(await screen.findByText('Choose the kind of problem.')).toBeOnTheScreen();
});

describe('a refused claim', () => {
  const message = 'You can ask for up to $300.00, the deposit.';

  beforeEach(async () => {
    apiStandIn.fail(ROUTE, 422, {
      code: 'claim_too_high',
      message,
      fields: { claimedAmount: message },
    });
    await renderScreen(ReportProblemScreen, { params });

    await sendReport('900');
  });

  test('shows the reason', async () => {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('keeps the text', async () => {
    await screen.findByText(message);

    expect(screen.getByDisplayValue('The bumper is dented.')).toBeOnTheScreen();
  });
});

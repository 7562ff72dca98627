import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildOwnedListing } from '@/dev/api-stand-in/listings';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { AvailabilitySettingsScreen } from './AvailabilitySettingsScreen';

test('saving sends the changed settings', async () => {
  apiStandIn.state.listings.listings = [buildOwnedListing({ minimumDays: 2 })];
  const { goBack } = await renderScreen(AvailabilitySettingsScreen, {
    params: { listingId: 'listing-1' },
  });
  await userEvent.press(await screen.findByRole('radio', { name: '12 hours' }));
  await userEvent.press(screen.getByRole('button', { name: 'Increase Shortest trip' }));

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(goBack).toHaveBeenCalled());
  expect(apiStandIn.getRequests('PATCH /listings/:id')[0]?.body).toEqual({
    advanceNoticeHours: 12,
    minimumDays: 3,
    sameDayTurnaround: false,
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { SavedListingsScreen } from './SavedListingsScreen';

test('a listing leaves the list when its heart is pressed', async () => {
  apiStandIn.state.explore.savedListingIds.add('listing-1');
  await renderScreen(SavedListingsScreen);

  fireEvent.press(await screen.findByLabelText('Remove Aldren Meridian sedan from saved'));

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});

test('a date alert can be removed', async () => {
  apiStandIn.state.explore.alerts.set('alert-1', {
    id: 'alert-1',
    listingId: 'listing-1',
    listingTitle: 'Reef 24',
    listingPhoto: null,
    startDate: '2027-03-12',
    endDate: '2027-03-15',
  });
  await renderScreen(SavedListingsScreen);
  fireEvent.press(screen.getByRole('tab', { name: 'Date alerts' }));

  fireEvent.press(await screen.findByLabelText('Remove the alert for Reef 24'));

  expect(await screen.findByText('No date alerts')).toBeOnTheScreen();
});

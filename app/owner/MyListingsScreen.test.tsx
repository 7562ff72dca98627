import { screen, userEvent } from '@testing-library/react-native';

import { buildOwnedListing } from '@/dev/api-stand-in/listings';
import type { OwnedListing } from '@/services/api/generated';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { MyListingsScreen } from './MyListingsScreen';

function renderListings(...listings: Partial<OwnedListing>[]) {
  apiStandIn.state.listings.listings = listings.map(buildOwnedListing);
  return renderScreen(MyListingsScreen);
}

async function chooseMenuAction(name: string) {
  await userEvent.press(await screen.findByRole('button', { name: /^More actions/ }));
  await userEvent.press(screen.getByRole('button', { name }));
}

test('an owner without listings is invited to create one', async () => {
  const { navigate } = await renderListings();

  await screen.findByText('List your first vehicle or boat');
  await userEvent.press(screen.getByRole('button', { name: 'New listing' }));

  expect(navigate).toHaveBeenCalledWith('ListingWizard');
});

test('a status chip shows its count and filters the list', async () => {
  await renderListings({ title: 'Sedan' }, { id: 'listing-2', title: 'Pickup', state: 'draft' });

  await userEvent.press(await screen.findByRole('radio', { name: 'Drafts 1' }));

  expect(await screen.findByText('Pickup')).toBeOnTheScreen();
  expect(screen.queryByText('Sedan')).not.toBeOnTheScreen();
});

test('a draft shows the step at which it resumes', async () => {
  await renderListings({ state: 'draft', missingFields: [{ field: 'photoIds', message: '' }] });

  expect(await screen.findByText('Step 3 of 7')).toBeOnTheScreen();
});

test('a rejected listing shows the reason', async () => {
  await renderListings({ state: 'rejected', rejectionReason: 'The photos are blurry.' });

  expect(await screen.findByText('The photos are blurry.')).toBeOnTheScreen();
});

test('a paused listing offers to resume', async () => {
  await renderListings({ title: 'Sedan' });

  await userEvent.press(await screen.findByRole('button', { name: 'Pause: Sedan' }));

  expect(await screen.findByRole('button', { name: 'Resume: Sedan' })).toBeOnTheScreen();
});

test.each([
  ['Preview as a renter', 'ListingDetail'],
  ['Calendar sync', 'CalendarSync'],
  ['Damage records', 'DamageRecords'],
  ['Who had it then?', 'BookingLookup'],
])('the menu item "%s" opens %s', async (label, routeName) => {
  const { navigate } = await renderListings({ id: 'listing-1' });

  await chooseMenuAction(label);

  expect(navigate).toHaveBeenCalledWith(routeName, { listingId: 'listing-1' });
});

describe('a refused deletion', () => {
  beforeEach(async () => {
    apiStandIn.fail('DELETE /listings/:id', 409, { message: 'It has upcoming trips.' });
    await renderListings({});
    await chooseMenuAction('Delete listing');

    await userEvent.press(screen.getByRole('button', { name: 'Delete listing' }));
  });

  test('shows the reason', async () => {
    expect(await screen.findByText('It has upcoming trips.')).toBeOnTheScreen();
  });

  test('offers to pause', async () => {
    await screen.findByText('It has upcoming trips.');

    expect(screen.getByRole('button', { name: 'Pause it instead' })).toBeEnabled();
  });
});

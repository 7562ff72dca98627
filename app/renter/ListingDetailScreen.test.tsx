import { fireEvent, screen } from '@testing-library/react-native';

import { buildPublicListing } from '@/dev/api-stand-in/explore';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { ListingDetailScreen } from './ListingDetailScreen';

const DATES = { startDate: '2099-03-12', endDate: '2099-03-15' };

async function renderListing(dates = {}) {
  const context = await renderScreen(ListingDetailScreen, {
    params: { listingId: 'listing-1', ...dates },
  });
  await screen.findByText('Aldren Meridian sedan');
  return context;
}

test('with dates, the bar shows the quoted total', async () => {
  await renderListing(DATES);

  expect(await screen.findByText('$165 total')).toBeOnTheScreen();
});

test('with dates, Request to book opens Checkout', async () => {
  const { navigate } = await renderListing(DATES);

  fireEvent.press(screen.getByText('Request to book'));

  expect(navigate).toHaveBeenCalledWith('Checkout', { listingId: 'listing-1', ...DATES });
});

test('without dates, Request to book asks for them first', async () => {
  const { navigate } = await renderListing();

  fireEvent.press(screen.getByText('Request to book'));

  expect(navigate).toHaveBeenCalledWith('ChooseDates', { listingId: 'listing-1', isBooking: true });
});

test('malformed dates in a link are ignored', async () => {
  await renderListing({ startDate: 'tomorrow', endDate: '2099-02-30' });

  expect(screen.getByText('Add dates')).toBeOnTheScreen();
});

test('a boat without a skipper states that a licence is needed', async () => {
  apiStandIn.state.explore.listings = [buildPublicListing({ kind: 'boat', needsSkipper: false })];

  await renderListing();

  expect(screen.getByText('You need a boating licence')).toBeOnTheScreen();
});

test('the owner can edit but not book', async () => {
  apiStandIn.state.explore.listings = [buildPublicListing({ isOwn: true })];

  await renderListing();

  expect(screen.getByText('Edit listing')).toBeOnTheScreen();
  expect(screen.queryByText('Request to book')).toBeNull();
});

test('a removed listing says so', async () => {
  await renderScreen(ListingDetailScreen, { params: { listingId: 'removed' } });

  expect(await screen.findByText('The owner has paused or removed it.')).toBeOnTheScreen();
});

describe('with taken dates', () => {
  beforeEach(() => {
    apiStandIn.state.explore.alternativeDates = [
      { startDate: '2099-03-16', endDate: '2099-03-19' },
    ];
  });

  test('the request cannot be made', async () => {
    await renderListing(DATES);

    await screen.findByText('Not available Mar 12 – 15');

    expect(screen.queryByText('Request to book')).toBeNull();
  });

  test('an alternative replaces the searched dates', async () => {
    const { store } = await renderListing(DATES);

    fireEvent.press(await screen.findByText('Mar 16 – 19'));

    expect(store.getState().search.dates).toEqual({
      startDate: '2099-03-16',
      endDate: '2099-03-19',
    });
  });

  test('an alert is confirmed once it is set', async () => {
    await renderListing(DATES);

    fireEvent.press(await screen.findByText('Tell me if it frees up'));

    expect(await screen.findByText('We’ll tell you if these dates free up.')).toBeOnTheScreen();
  });
});

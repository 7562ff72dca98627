import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { toast } from 'sonner-native';

import { buildPublicListing, MIAMI } from '@/dev/api-stand-in/explore';
import type { MapViewProps } from '@/services/device/map';
import { datesChanged, placeChanged } from '@/stores/searchSlice';
import { pressAndroidBack, testOnAndroid } from '@/test/androidBack';
import { apiStandIn } from '@/test/apiStandIn';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import * as listingFacts from '@/utils/listingFacts';

import { ExploreScreen } from './ExploreScreen';

const SEDAN = 'Aldren Meridian sedan';
const boat = buildPublicListing({
  id: 'boat-1',
  kind: 'boat',
  title: 'Reef 24',
  transmission: null,
  lengthFt: 24,
});

function MarkerList({ markers }: MapViewProps) {
  return markers?.map(({ id, label, content, onPress }) => (
    <Pressable key={id} role="button" aria-label={label} onPress={onPress}>
      {content}
    </Pressable>
  ));
}

async function renderExplore() {
  const context = await renderScreen(ExploreScreen, { device: { MapView: MarkerList } });
  await act(() => context.store.dispatch(placeChanged(MIAMI)));
  await screen.findByText(/available near Miami/);
  return context;
}

function getLastSearch() {
  return apiStandIn.getRequests('GET /listings').at(-1)?.query;
}

describe('results', () => {
  test('a card shows the distance, daily price and trip total', async () => {
    apiStandIn.state.explore.listings = [buildPublicListing({ distanceKm: 2.2, tripTotal: 16500 })];

    await renderExplore();

    expect(screen.getByText('Automatic · 5 seats · 2 km away')).toBeOnTheScreen();
    expect(screen.getByText('$50 / day · $165 total')).toBeOnTheScreen();
  });

  test('a card opens its listing', async () => {
    const { navigate } = await renderExplore();

    fireEvent.press(screen.getByText(SEDAN));

    expect(navigate).toHaveBeenCalledWith('ListingDetail', { listingId: 'listing-1' });
  });

  test('the Boats segment leaves out vehicles', async () => {
    apiStandIn.state.explore.listings.push(boat);
    await renderExplore();

    fireEvent.press(screen.getByRole('tab', { name: 'Boats' }));

    expect(await screen.findByText('1 available near Miami')).toBeOnTheScreen();
    expect(screen.queryByText(SEDAN)).toBeNull();
  });

  test('the list says when it hides other currencies', async () => {
    apiStandIn.state.explore.hidesOtherCurrencies = true;

    await renderExplore();

    expect(screen.getByText(/other than USD are hidden/)).toBeOnTheScreen();
  });

  test('dates that have passed are not searched', async () => {
    const { store } = await renderExplore();

    await act(() =>
      store.dispatch(datesChanged({ startDate: '2020-03-12', endDate: '2020-03-15' })),
    );

    expect(screen.getByText('Any dates')).toBeOnTheScreen();
  });

  test('Retry loads the results after a failure', async () => {
    const restore = apiStandIn.fail('GET /listings', 500);
    await renderScreen(ExploreScreen);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    restore();

    fireEvent.press(retryButton);

    expect(await screen.findByText(SEDAN)).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('edits apply together', async () => {
    const { store } = await renderExplore();
    await pressButton('Filters');
    fireEvent.press(screen.getByRole('radio', { name: '4+' }));
    fireEvent(await screen.findByLabelText('Price per day, maximum'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    await pressButton(/^Show/);

    expect(store.getState().search.filters).toEqual({ minSeats: 4, maxPrice: 4000 });
    await waitFor(() => expect(getLastSearch()).toMatchObject({ minSeats: '4', maxPrice: '4000' }));
  });

  test('Android’s back button discards the edits', async () => {
    await renderExplore();
    await pressButton('Filters');
    fireEvent.press(screen.getByRole('radio', { name: '4+' }));

    fireEvent(screen.getByRole('heading', { name: 'Filters' }), 'requestClose');

    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.getByRole('button', { name: 'Filters' })).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('saving does not render the cards again', async () => {
    apiStandIn.state.explore.listings.push(boat);
    await renderExplore();
    const formatSpecs = jest.spyOn(listingFacts, 'formatListingSpecs');

    await pressButton(`Save ${SEDAN}`);

    await screen.findByRole('button', { name: `Remove ${SEDAN} from saved` });
    expect(formatSpecs).not.toHaveBeenCalled();
  });

  test('a refused save restores the heart and says why', async () => {
    apiStandIn.fail('PUT /me/saved-listings/:id', 409, { message: 'Your list is full.' });
    await renderExplore();

    await pressButton(`Save ${SEDAN}`);

    await waitFor(() => expect(toast.error).toHaveBeenCalledWith('Your list is full.'));
    expect(await screen.findByRole('button', { name: `Save ${SEDAN}` })).toBeOnTheScreen();
  });
});

describe('map', () => {
  const point = { lat: 25.77, lng: -80.2 };

  testOnAndroid('the back button returns to the list', async () => {
    await renderExplore();
    await pressButton('Map');

    await pressAndroidBack();

    expect(await screen.findByText(/available near Miami/)).toBeOnTheScreen();
  });

  test('a pin shows the card of its listing', async () => {
    apiStandIn.state.explore.markers.pins = [
      { ...point, listingId: 'listing-1', kind: 'vehicle', dailyPrice: 5000, currency: 'USD' },
    ];
    await renderExplore();
    await pressButton('Map');

    fireEvent.press(await screen.findByRole('button', { name: 'Vehicle, $50 a day' }));

    expect(await screen.findByText(SEDAN)).toBeOnTheScreen();
  });

  describe('with two pins at one point', () => {
    beforeEach(async () => {
      const pin = { ...point, kind: 'vehicle', currency: 'USD' } as const;
      apiStandIn.state.explore.markers.pins = [
        { ...pin, listingId: 'listing-2', dailyPrice: 7000 },
        { ...pin, listingId: 'listing-1', dailyPrice: 5000 },
      ];
      await renderExplore();
      await pressButton('Map');
    });

    test('the second one is a dot without its price', async () => {
      expect(
        await screen.findByRole('button', { name: 'Vehicle, $50 a day' }),
      ).not.toHaveTextContent('$50');
    });

    test('a pressed dot shows its price', async () => {
      await pressButton('Vehicle, $50 a day');

      expect(screen.getByRole('button', { name: 'Vehicle, $50 a day' })).toHaveTextContent('$50');
    });
  });

  test('a cluster that zooming cannot split shows all of its listings', async () => {
    const bounds = { west: -80.2, south: 25.77, east: -80.2, north: 25.77 };
    apiStandIn.state.explore.listings.push(boat);
    apiStandIn.state.explore.markers.clusters = [
      { ...point, id: 'cluster-1', count: 2, hasMore: false, isSinglePoint: true, bounds },
    ];
    await renderExplore();
    await pressButton('Map');

    fireEvent.press(await screen.findByRole('button', { name: '2 listings' }));

    expect(await screen.findByText(SEDAN)).toBeOnTheScreen();
    expect(screen.getByText('Reef 24')).toBeOnTheScreen();
  });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PermissionDeniedError } from '@/services/device/permissions';
import { renderScreen } from '@/test/renderScreen';

import { PlaceSearchScreen } from './PlaceSearchScreen';

test('a match becomes the searched place', async () => {
  const { store } = await renderScreen(PlaceSearchScreen);
  fireEvent.changeText(screen.getByLabelText('Town or address'), ' mia');

  fireEvent.press(await screen.findByText('Florida, United States'));

  expect(store.getState().search.place).toEqual({
    name: 'Miami',
    label: 'Miami, Florida',
    lat: 25.77,
    lng: -80.19,
    currency: 'USD',
  });
});

test('a query without matches says what to try', async () => {
  await renderScreen(PlaceSearchScreen);

  fireEvent.changeText(screen.getByLabelText('Town or address'), 'Atlantis');

  expect(await screen.findByText(/No place matches “Atlantis”/)).toBeOnTheScreen();
});

test('the current location is rounded before it is searched', async () => {
  const location = { getCurrentPosition: async () => ({ lat: 25.761681, lng: -80.191788 }) };
  const { store } = await renderScreen(PlaceSearchScreen, { device: { location } });

  fireEvent.press(screen.getByText('Use my current location'));

  await waitFor(() =>
    expect(store.getState().search.place).toMatchObject({ lat: 25.762, lng: -80.192 }),
  );
});

test('a refused location permission offers Settings', async () => {
  const location = {
    getCurrentPosition: () => Promise.reject(new PermissionDeniedError('location')),
  };
  const { device } = await renderScreen(PlaceSearchScreen, { device: { location } });
  fireEvent.press(screen.getByText('Use my current location'));

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(device.openSettings).toHaveBeenCalled();
});

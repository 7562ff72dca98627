import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Platform, Text } from 'react-native';

import type { MapViewProps } from './map';
import { createMapboxMapView } from './MapboxMapView';

jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  const { useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateToRegion: jest.fn() }));
    return <View {...props} />;
  }
  return { __esModule: true, default: MapView, Circle: View, Marker: View, UrlTile: View };
});

const getTile = jest.spyOn(axios, 'get');

function renderMap(props: Partial<MapViewProps> = {}, settings = {}) {
  const MapboxMapView = createMapboxMapView({
    accessToken: 'pk.test',
    hasGoogleMapsKey: true,
    ...settings,
  });
  return renderAsync(
    <MapboxMapView
      label="Map"
      region={{ lat: 43.5, lng: 16.4, latDelta: 0.1, lngDelta: 0.2 }}
      fallback={<Text>No map</Text>}
      {...props}
    />,
  );
}

beforeEach(() => {
  getTile.mockResolvedValue({});
});

test('the map credits Mapbox and OpenStreetMap', async () => {
  await renderMap();

  expect(screen.getByRole('link', { name: '© Mapbox' })).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: '© OpenStreetMap' })).toBeOnTheScreen();
});

test('the fallback replaces the map without an access token', async () => {
  await renderMap({}, { accessToken: undefined });

  expect(screen.getByText('No map')).toBeOnTheScreen();
});

test('the fallback replaces the map when a tile fails to load', async () => {
  getTile.mockRejectedValue(new Error('Request failed with status code 401'));

  await renderMap();

  expect(await screen.findByText('No map')).toBeOnTheScreen();
});

test('only Android needs a Google Maps key', async () => {
  await renderMap({}, { hasGoogleMapsKey: false });

  expect(screen.queryByText('No map') !== null).toBe(Platform.OS === 'android');
});

test('a tap moves the pin', async () => {
  const onPinChange = jest.fn();
  await renderMap({ onPinChange });

  fireEvent.press(screen.getByLabelText('Map'), {
    nativeEvent: { coordinate: { latitude: 43.51, longitude: 16.44 } },
  });

  expect(onPinChange).toHaveBeenCalledWith({ lat: 43.51, lng: 16.44 });
});

test('a finished movement reports the visible region', async () => {
  const onRegionChange = jest.fn();
  await renderMap({ onRegionChange });

  fireEvent(screen.getByLabelText('Map'), 'regionChangeComplete', {
    latitude: 43,
    longitude: 16,
    latitudeDelta: 1,
    longitudeDelta: 2,
  });

  expect(onRegionChange).toHaveBeenCalledWith({ lat: 43, lng: 16, latDelta: 1, lngDelta: 2 });
});

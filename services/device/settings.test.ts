import Constants from 'expo-constants';

import { readAppSettings } from './settings';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

function mockConfig(extra: object, hostUri?: string) {
  Object.assign(Constants, {
    expoConfig: { hostUri, extra: { hasGoogleMapsApiKey: false, ...extra } },
  });
}

test('reads the API address without its trailing slash', () => {
  mockConfig({ apiUrl: 'https://api.example.com/' });

  expect(readAppSettings().apiUrl).toBe('https://api.example.com');
});

test('defaults to the computer that serves a development build', () => {
  mockConfig({}, '192.168.1.20:8081');

  expect(readAppSettings().apiUrl).toBe('http://192.168.1.20:8000');
});

test('names the missing setting in a release build', () => {
  mockConfig({});

  expect(readAppSettings).toThrow('API_URL was not set');
});

import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

test('reads back a stored value', async () => {
  await secureStorage.setItem('sessionToken', 'secret');

  expect(await secureStorage.getItem('sessionToken')).toBe('secret');
});

test('reads null after removal', async () => {
  await secureStorage.setItem('sessionToken', 'secret');

  await secureStorage.removeItem('sessionToken');

  expect(await secureStorage.getItem('sessionToken')).toBeNull();
});

test('keeps a value from migrating to another phone', async () => {
  await secureStorage.setItem('sessionToken', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'secret', {
    keychainAccessible: 'this-device-only',
  });
});

import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { networkService } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

async function subscribe(initialState: object) {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(initialState);
  const listener = jest.fn();
  const unsubscribe = networkService.subscribe(listener);
  await Promise.resolve();
  return { listener, unsubscribe };
}

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('reports the initial state %j as %s', async (state, expected) => {
  const { listener } = await subscribe(state);

  expect(listener.mock.calls).toEqual([[expected]]);
});

test('reports a lost connection', async () => {
  const { listener } = await subscribe({ isConnected: true });

  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('reads the state again when the app returns to the foreground', async () => {
  const { listener } = await subscribe({ isConnected: false });
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await Promise.resolve();

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('removes its listener on unsubscribe', async () => {
  const { unsubscribe } = await subscribe({ isConnected: true });

  unsubscribe();

  expect(jest.mocked(addNetworkStateListener).mock.results[0]?.value.remove).toHaveBeenCalled();
});

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkService } from './types';

export const networkService: NetworkService = {
  subscribe(listener) {
    // `isInternetReachable` is ignored: it is false on a LAN that reaches a development server.
    const reportState = (state: NetworkState) => listener(state.isConnected !== false);
    const readState = () => getNetworkStateAsync().then(reportState, () => listener(true));

    void readState();
    const networkSubscription = addNetworkStateListener(reportState);
    // A suspended app misses change events.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void readState();
    });
    return () => {
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  },
};

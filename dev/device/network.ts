import type { NetworkService } from '@/services/device/types';

import { getFlag, subscribeToFlags } from '../settings';

function isConnected(): boolean {
  return navigator.onLine && !getFlag('isOffline');
}

export const browserNetworkService: NetworkService = {
  subscribe(listener) {
    const reportState = () => listener(isConnected());
    reportState();
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    const unsubscribeFromFlags = subscribeToFlags(reportState);
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
      unsubscribeFromFlags();
    };
  },
};

/** A browser cannot set handshake headers, so the dev server reads the token as a subprotocol. */
export function createBrowserWebSocket(url: string, token: string): WebSocket {
  const socket = new WebSocket(url, ['bearer', token]);
  // A phone that loses its network loses its sockets too.
  socket.addEventListener('open', () => {
    const unsubscribe = browserNetworkService.subscribe((connected) => {
      if (!connected) socket.close();
    });
    socket.addEventListener('close', unsubscribe);
  });
  return socket;
}

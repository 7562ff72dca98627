import { buildAuthorizationHeader } from '@/services/api/httpClient';

/** React Native's constructor takes a third argument that the DOM typings lack. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function createWebSocket(url: string, token: string): WebSocket {
  const NativeWebSocket = WebSocket as NativeWebSocketConstructor;
  return new NativeWebSocket(url, undefined, {
    headers: { Authorization: buildAuthorizationHeader(token) },
  });
}

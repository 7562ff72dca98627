import { createWebSocket } from './webSocket';

test('sends the token in the handshake header and not in the URL', () => {
  const NativeWebSocket = jest.fn();
  Object.assign(globalThis, { WebSocket: NativeWebSocket });

  createWebSocket('wss://api.example.com/ws', 'secret');

  expect(NativeWebSocket).toHaveBeenCalledWith('wss://api.example.com/ws', undefined, {
    headers: { Authorization: 'Bearer secret' },
  });
});

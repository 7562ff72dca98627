import { STAND_IN_TOKEN } from '@/dev/api-stand-in/account';
import { EchoServer } from '@/dev/api-stand-in/EchoServer';
import type { SendMessageFrame } from '@/services/api/generated';

import { buildSocketUrl, ChatSocket } from './ChatSocket';

let server: EchoServer;
let socket: ChatSocket;

// The client's timers are fake and the network is real, so this waits without a timer.
async function waitUntil(condition: () => boolean) {
  while (!condition()) await new Promise(setImmediate);
}

function waitForCalls(callback: jest.Mock, callCount: number) {
  return waitUntil(() => callback.mock.calls.length >= callCount);
}

function createSocket(token = STAND_IN_TOKEN) {
  const callbacks = {
    createWebSocket: jest.fn(() => server.createWebSocket(server.url, token)),
    onEvent: jest.fn(),
    onOpen: jest.fn(),
    onClose: jest.fn(),
  };
  socket = new ChatSocket(callbacks);
  socket.connect();
  return callbacks;
}

async function openSocket() {
  const callbacks = createSocket();
  await waitForCalls(callbacks.onOpen, 1);
  return callbacks;
}

function buildFrame(body = 'Hello'): SendMessageFrame {
  return { type: 'message.send', clientId: 'client-1', conversationId: 'conversation-1', body };
}

beforeEach(async () => {
  server = await EchoServer.start();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  // The jitter's upper bound, so that each delay is the full one.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(async () => {
  socket?.close();
  await server.stop();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('builds a secure socket address from a secure API address', () => {
  expect(buildSocketUrl('https://api.example.com')).toBe('wss://api.example.com/ws');
});

test('resolves a send with the masked message of its ack', async () => {
  await openSocket();

  const result = await socket.sendMessage(buildFrame('Call 305-555-0142'));

  expect(result).toMatchObject({ type: 'message.ack', clientId: 'client-1', body: 'Call •••••••' });
});

test('resolves a refused send with its error frame', async () => {
  await openSocket();
  server.nextAnswers.push({ message: 'Blocked.', isRetryable: false });

  expect(await socket.sendMessage(buildFrame())).toMatchObject({
    type: 'error',
    message: 'Blocked.',
  });
});

test('gives an error without a client id to the pending send', async () => {
  await openSocket();
  server.nextAnswers.push('silence');
  const result = socket.sendMessage(buildFrame());

  server.broadcast({
    type: 'error',
    clientId: null,
    code: 'too_large',
    message: '',
    isRetryable: false,
  });

  expect(await result).toMatchObject({ code: 'too_large' });
});

test('resolves a send with null before the socket opens', async () => {
  createSocket();

  expect(await socket.sendMessage(buildFrame())).toBeNull();
});

test('passes events on', async () => {
  const { onEvent } = await openSocket();

  server.broadcast({ type: 'booking.changed', bookingId: 'booking-1' });

  await waitForCalls(onEvent, 1);
  expect(onEvent).toHaveBeenCalledWith({ type: 'booking.changed', bookingId: 'booking-1' });
});

test('gets the ack of a send that is repeated after a dropped connection', async () => {
  const { onOpen } = await openSocket();
  server.nextAnswers.push('drop');
  const firstResult = await socket.sendMessage(buildFrame());
  jest.advanceTimersByTime(500);
  await waitForCalls(onOpen, 2);

  const secondResult = await socket.sendMessage(buildFrame());

  expect(firstResult).toBeNull();
  expect(secondResult).toMatchObject({ type: 'message.ack', sequence: 1 });
});

test('doubles the delay after each refused connection, up to 30 seconds', async () => {
  const { onClose } = createSocket('expired-token');
  const delays: number[] = [];

  for (let failureCount = 1; failureCount <= 8; failureCount += 1) {
    await waitForCalls(onClose, failureCount);
    const failureTime = Date.now();
    jest.advanceTimersToNextTimer();
    delays.push(Date.now() - failureTime);
  }

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('gives up a connection that leaves a send unanswered for 15 seconds', async () => {
  const { onClose } = await openSocket();
  server.nextAnswers.push('silence');
  const result = socket.sendMessage(buildFrame());

  jest.advanceTimersByTime(15_000);

  expect(await result).toBeNull();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('pings a connection that is idle for 25 seconds', async () => {
  await openSocket();

  jest.advanceTimersByTime(25_000);

  await waitUntil(() => server.receivedFrames.length > 0);
  expect(server.receivedFrames).toEqual([{ type: 'ping' }]);
});

test('does not reconnect after it is closed during a backoff', async () => {
  const { createWebSocket, onClose } = await openSocket();
  server.dropConnections();
  await waitForCalls(onClose, 1);

  socket.close();
  jest.advanceTimersByTime(60_000);

  expect(createWebSocket).toHaveBeenCalledTimes(1);
});

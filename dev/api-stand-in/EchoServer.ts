import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { WebSocket as NodeWebSocket, WebSocketServer } from 'ws';

import type {
  ErrorFrame,
  MessageAckFrame,
  SendMessageFrame,
  SocketFrames,
} from '@/services/api/generated';

import { STAND_IN_TOKEN } from './account';
import { buildMessage } from './chat';

const CONTACT_PATTERN = /\+?\d[\d -]{5,}\d|\S+@\S+/g;

/** Stands in for `/ws`: it masks each message, stores it once by client id and acks it. */
export class EchoServer {
  url = '';
  connectionCount = 0;
  readonly receivedFrames: SocketFrames['client'][] = [];
  readonly messages: MessageAckFrame[] = [];
  /** Answers to the next sends, instead of an ack. `drop` stores the message and disconnects. */
  readonly nextAnswers: (Pick<ErrorFrame, 'message' | 'isRetryable'> | 'drop' | 'silence')[] = [];

  private readonly server = new WebSocketServer({
    host: '127.0.0.1',
    port: 0,
    verifyClient: ({ req }, accept) =>
      accept(req.headers.authorization === `Bearer ${STAND_IN_TOKEN}`, 401),
  });

  static async start(): Promise<EchoServer> {
    const echoServer = new EchoServer();
    echoServer.server.on('connection', (socket) => echoServer.accept(socket));
    await once(echoServer.server, 'listening');
    echoServer.url = `ws://127.0.0.1:${(echoServer.server.address() as AddressInfo).port}`;
    return echoServer;
  }

  async stop(): Promise<void> {
    this.dropConnections();
    await new Promise((resolve) => this.server.close(resolve));
  }

  /** Has the signature of the device service, and connects here whatever the URL. */
  readonly createWebSocket = (_url: string, token: string): WebSocket => {
    const headers = { Authorization: `Bearer ${token}` };
    return new NodeWebSocket(this.url, { headers }) as unknown as WebSocket;
  };

  broadcast(frame: SocketFrames['server']): void {
    this.server.clients.forEach((socket) => socket.send(JSON.stringify(frame)));
  }

  dropConnections(): void {
    this.server.clients.forEach((socket) => socket.terminate());
  }

  private accept(socket: NodeWebSocket): void {
    this.connectionCount += 1;
    socket.on('message', (data) => {
      const frame = JSON.parse(String(data)) as SocketFrames['client'];
      this.receivedFrames.push(frame);
      if (frame.type === 'ping') this.broadcast({ type: 'pong' });
      else this.answer(frame);
    });
  }

  private answer(frame: SendMessageFrame): void {
    const answer = this.nextAnswers.shift();
    if (answer === 'silence') return;
    if (typeof answer === 'object') {
      this.broadcast({ type: 'error', clientId: frame.clientId, code: 'refused', ...answer });
      return;
    }
    const ack = this.storeMessage(frame);
    if (answer === 'drop') this.dropConnections();
    else this.broadcast(ack);
  }

  private storeMessage({ body = '', imageUrl = null, ...frame }: SendMessageFrame) {
    const storedMessage = this.messages.find(({ clientId }) => clientId === frame.clientId);
    if (storedMessage) return storedMessage;
    const maskedBody = body.replace(CONTACT_PATTERN, '•••••••');
    const ack: MessageAckFrame = {
      ...buildMessage({ sequence: this.messages.length + 1, senderId: 'user-1', imageUrl }),
      ...frame,
      type: 'message.ack',
      body: maskedBody,
      isMasked: maskedBody !== body,
    };
    this.messages.push(ack);
    return ack;
  }
}

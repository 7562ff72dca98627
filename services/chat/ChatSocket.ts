import type {
  ErrorFrame,
  MessageAckFrame,
  PongFrame,
  SendMessageFrame,
  SocketFrames,
} from '@/services/api/generated';

import { calculateBackoffDelay } from './backoff';

type SendResult = MessageAckFrame | ErrorFrame;
export type SocketEvent = Exclude<SocketFrames['server'], SendResult | PongFrame>;

const PING_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 15_000;

interface ChatSocketOptions {
  createWebSocket: () => WebSocket;
  onEvent: (event: SocketEvent) => void;
  /** Events may have been missed before each call, so the caller must catch up. */
  onOpen: () => void;
  /** Called when a connection is lost or refused, but not after `close()`. */
  onClose: () => void;
}

export function buildSocketUrl(apiUrl: string): string {
  return `${apiUrl.replace(/^http/, 'ws')}/ws`;
}

/** Keeps one WebSocket open from `connect()` until `close()`. */
export class ChatSocket {
  private socket: WebSocket | null = null;
  private isOpen = false;
  private failureCount = 0;
  /** One timer serves each state in turn: the next ping, a response's timeout, or the backoff. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly pendingSends = new Map<string, (result: SendResult | null) => void>();

  constructor(private readonly options: ChatSocketOptions) {}

  /** Connects at once, replacing any current connection. */
  connect(): void {
    this.close();
    const socket = this.options.createWebSocket();
    this.socket = socket;
    socket.onopen = () => this.handleOpen();
    socket.onmessage = ({ data }) => this.handleFrame(JSON.parse(data) as SocketFrames['server']);
    socket.onclose = () => this.handleFailure();
    // A close event follows every error.
    socket.onerror = () => undefined;
    this.setTimer(() => this.handleFailure(), RESPONSE_TIMEOUT_MS);
  }

  close(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
    }
    this.socket = null;
    this.isOpen = false;
    this.pendingSends.forEach((resolve) => resolve(null));
    this.pendingSends.clear();
  }

  /** Resolves to null if the connection ends first. Sending the same frame again is safe. */
  sendMessage(frame: SendMessageFrame): Promise<SendResult | null> {
    if (!this.isOpen) return Promise.resolve(null);
    return new Promise((resolve) => {
      this.pendingSends.set(frame.clientId, resolve);
      this.sendFrame(frame);
    });
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  /** A phone that loses its signal gets no close event, so an unanswered frame is a failure. */
  private sendFrame(frame: SocketFrames['client']): void {
    this.socket?.send(JSON.stringify(frame));
    this.setTimer(() => this.handleFailure(), RESPONSE_TIMEOUT_MS);
  }

  private schedulePing(): void {
    this.setTimer(() => this.sendFrame({ type: 'ping' }), PING_INTERVAL_MS);
  }

  private handleOpen(): void {
    this.isOpen = true;
    this.schedulePing();
    this.options.onOpen();
  }

  private handleFrame(frame: SocketFrames['server']): void {
    // Not reset on open, so that a server that accepts and then closes still meets the backoff.
    this.failureCount = 0;
    if (frame.type === 'message.ack' || frame.type === 'error') {
      this.settleSend(frame);
    } else if (frame.type !== 'pong') {
      this.options.onEvent(frame);
    }
    if (this.isOpen && this.pendingSends.size === 0) this.schedulePing();
  }

  private settleSend(result: SendResult): void {
    // The server answers in order, so an error without a client id is for the oldest send.
    const [oldestClientId = ''] = this.pendingSends.keys();
    const clientId = result.clientId ?? oldestClientId;
    this.pendingSends.get(clientId)?.(result);
    this.pendingSends.delete(clientId);
  }

  private handleFailure(): void {
    this.close();
    this.failureCount += 1;
    this.setTimer(() => this.connect(), calculateBackoffDelay(this.failureCount));
    this.options.onClose();
  }
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalFile } from '@/services/device/types';

interface OutgoingMessage {
  clientId: string;
  conversationId: string;
  body: string;
  /** A copy in durable storage, which is deleted when the message leaves the queue. */
  photo: LocalFile | null;
  queuedAt: string;
}

export interface QueuedMessage extends OutgoingMessage {
  /** Set once `photo` is uploaded, so that a repeated send does not upload it again. */
  imageUrl: string | null;
  failureCount: number;
  /** Set when the message was refused. The queue then skips it until the user retries. */
  errorMessage: string | null;
}

const UNSENT = { imageUrl: null, failureCount: 0, errorMessage: null };

function findMessage(queue: QueuedMessage[], clientId: string): QueuedMessage | undefined {
  return queue.find((message) => message.clientId === clientId);
}

function omitMessage(queue: QueuedMessage[], clientId: string): QueuedMessage[] {
  return queue.filter((message) => message.clientId !== clientId);
}

export const sendQueueSlice = createSlice({
  name: 'sendQueue',
  initialState: [] as QueuedMessage[],
  reducers: {
    /** Adds the message at the end. A refused message that is queued again moves there. */
    messageQueued: (queue, { payload }: PayloadAction<OutgoingMessage>) => [
      ...omitMessage(queue, payload.clientId),
      { ...payload, ...UNSENT },
    ],
    photoUploaded(queue, { payload }: PayloadAction<{ clientId: string; imageUrl: string }>) {
      const message = findMessage(queue, payload.clientId);
      if (message) message.imageUrl = payload.imageUrl;
    },
    sendAttemptFailed(queue, { payload: clientId }: PayloadAction<string>) {
      const message = findMessage(queue, clientId);
      if (message) message.failureCount += 1;
    },
    messageRefused(queue, { payload }: PayloadAction<{ clientId: string; errorMessage: string }>) {
      const message = findMessage(queue, payload.clientId);
      if (message) message.errorMessage = payload.errorMessage;
    },
    messageDequeued: (queue, { payload: clientId }: PayloadAction<string>) =>
      omitMessage(queue, clientId),
  },
  selectors: {
    selectSendQueue: (queue) => queue,
    selectQueuedMessage: findMessage,
    selectNextMessage: (queue) => queue.find((message) => message.errorMessage === null),
    selectLastQueuedMessage: (queue, conversationId: string) =>
      queue.filter((message) => message.conversationId === conversationId).at(-1),
  },
});

export const { messageQueued, photoUploaded, sendAttemptFailed, messageRefused, messageDequeued } =
  sendQueueSlice.actions;
export const { selectSendQueue, selectQueuedMessage, selectNextMessage, selectLastQueuedMessage } =
  sendQueueSlice.selectors;

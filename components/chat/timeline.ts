import type { ChatMessage } from '@/services/api/generated';
import type { QueuedMessage } from '@/stores/sendQueueSlice';

export type DeliveryStatus = 'sending' | 'sent' | 'read' | 'failed';

/** Holds primitives only, so that a memoised row renders again only when its content changes. */
export interface TimelineEntry {
  /** The same before and after the message is sent. */
  id: string;
  clientId: string;
  body: string;
  imageUrl: string | null;
  sentAt: string;
  isMasked: boolean;
  /** Null for the other party's messages. */
  status: DeliveryStatus | null;
  errorMessage: string | null;
}

interface TimelineSource {
  userId: string;
  history: ChatMessage[];
  queuedMessages: QueuedMessage[];
  otherReadSequence: number;
}

/** Lists the sent messages, oldest first, and then the queued ones. */
export function buildTimeline({
  userId,
  history,
  queuedMessages,
  otherReadSequence,
}: TimelineSource): TimelineEntry[] {
  const sentEntries = history.map((message): TimelineEntry => {
    const { clientId, senderId, body, imageUrl, sentAt, isMasked } = message;
    const ownStatus = message.sequence <= otherReadSequence ? 'read' : 'sent';
    const status = senderId === userId ? ownStatus : null;
    const id = `${senderId}:${clientId}`;
    return { id, clientId, body, imageUrl, sentAt, isMasked, status, errorMessage: null };
  });
  const queuedEntries = queuedMessages.map(
    ({ clientId, body, photo, queuedAt, errorMessage }): TimelineEntry => ({
      id: `${userId}:${clientId}`,
      clientId,
      body,
      imageUrl: photo?.uri ?? null,
      sentAt: queuedAt,
      isMasked: false,
      status: errorMessage === null ? 'sending' : 'failed',
      errorMessage,
    }),
  );
  // A message whose ack was lost is in the history and still in the queue.
  const sentIds = new Set(sentEntries.map(({ id }) => id));
  return [...sentEntries, ...queuedEntries.filter(({ id }) => !sentIds.has(id))];
}

/** A history is a conversation's known messages, in ascending order of sequence number. */
import type { ChatMessage } from '@/services/api/generated';

export function mergeMessages(history: ChatMessage[], messages: ChatMessage[]): ChatMessage[] {
  const messagesBySequence = new Map(
    [...history, ...messages].map((message) => [message.sequence, message]),
  );
  return [...messagesBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

/** Returns the sequence number before the first gap, from which a catch-up must start. */
export function getLastContiguousSequence(history: ChatMessage[]): number {
  const lastMessage = history.find(
    ({ sequence }, index) => history[index + 1]?.sequence !== sequence + 1,
  );
  return lastMessage?.sequence ?? 0;
}

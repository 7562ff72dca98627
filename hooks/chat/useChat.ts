import { useMemo } from 'react';

import { buildTimeline } from '@/components/chat/timeline';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import {
  useGetChatHistoryQuery,
  useGetConversationQuery,
  useLazyListMessagesQuery,
} from '@/services/api/chat';
import { selectConversation } from '@/stores/chatSelectors';
import { useAppSelector } from '@/stores/hooks';
import { selectSendQueue } from '@/stores/sendQueueSlice';

import { useReadMark } from './useReadMark';

export function useChat(conversationId: string) {
  const { id: userId } = useCurrentUser();
  const conversationQuery = useGetConversationQuery({ conversationId });
  const historyQuery = useGetChatHistoryQuery(conversationId);
  const [fetchMessages, olderPageQuery] = useLazyListMessagesQuery();
  const sendQueue = useAppSelector(selectSendQueue);
  // The inbox's copy shows at once, and offline.
  const listedConversation = useAppSelector((state) => selectConversation(state, conversationId));
  const conversation = conversationQuery.currentData ?? listedConversation;
  const history = historyQuery.currentData;
  const otherReadSequence = conversation?.otherReadSequence ?? 0;
  const lastIncomingMessage = history?.findLast(({ senderId }) => senderId !== userId);
  useReadMark(conversationId, lastIncomingMessage);

  const entries = useMemo(() => {
    const queuedMessages = sendQueue.filter((message) => message.conversationId === conversationId);
    return history && buildTimeline({ userId, history, queuedMessages, otherReadSequence });
  }, [conversationId, history, otherReadSequence, sendQueue, userId]);

  function loadOlderMessages() {
    const cursor = history?.[0]?.sequence ?? 1;
    if (cursor > 1 && !olderPageQuery.isFetching) fetchMessages({ conversationId, cursor });
  }

  return {
    conversation,
    query: {
      currentData: conversation && entries && { conversation, entries },
      error: conversationQuery.error ?? historyQuery.error,
      isFetching: conversationQuery.isFetching || historyQuery.isFetching,
      refetch: () => Promise.all([conversationQuery.refetch(), historyQuery.refetch()]),
    },
    olderMessages: {
      isLoading: olderPageQuery.isFetching,
      hasFailed: olderPageQuery.isError,
      load: loadOlderMessages,
    },
  };
}

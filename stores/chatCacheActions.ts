/** Applies messages and read marks to the cache, so that neither costs a refetch of the inbox. */
import { addMessages, chatApi, INBOXES, UNREAD_COUNTS_TAG } from '@/services/api/chat';
import type { ChatMessage, ConversationSummary, MessagesRead } from '@/services/api/generated';
import { getLastContiguousSequence } from '@/services/chat/history';

import { selectUserId } from './accountSlice';
import { selectConversation, selectIsInboxFetching } from './chatSelectors';
import type { AppThunk } from './store';

const CATCH_UP_PAGE_SIZE = 100;

const { invalidateTags, updateQueryData } = chatApi.util;

function updateConversation(
  conversationId: string,
  update: (conversation: ConversationSummary) => void,
): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateQueryData('getConversation', { conversationId }, update));
    for (const inbox of INBOXES) {
      dispatch(
        updateQueryData('listInboxPages', inbox, ({ pages }) => {
          const conversations = pages.flatMap((page) => page.items);
          conversations.filter(({ id }) => id === conversationId).forEach(update);
        }),
      );
    }
    // A response that is under way may predate the change, and would overwrite it.
    const state = getState();
    const isFetching =
      selectIsInboxFetching(state) ||
      chatApi.endpoints.getConversation.select({ conversationId })(state).isLoading;
    if (isFetching || !selectConversation(state, conversationId))
      dispatch(invalidateTags(['Chat']));
  };
}

function moveToTop({ id, isArchived }: ConversationSummary) {
  return updateQueryData('listInboxPages', { archived: isArchived }, ({ pages }) => {
    for (const { items } of pages) {
      const index = items.findIndex((conversation) => conversation.id === id);
      if (index >= 0) pages[0]?.items.unshift(...items.splice(index, 1));
    }
  });
}

/** Takes a message from an event or an ack. The sender receives both. */
export function receiveMessage(message: ChatMessage): AppThunk {
  return (dispatch, getState) => {
    const { conversationId, sequence } = message;
    dispatch(addMessages(conversationId, [message]));
    const listedConversation = selectConversation(getState(), conversationId);
    if (sequence <= (listedConversation?.lastMessage?.sequence ?? 0)) return;

    const isIncoming = message.senderId !== selectUserId(getState());
    dispatch(
      updateConversation(conversationId, (conversation) => {
        conversation.lastMessage = message;
        conversation.lastMessageAt = message.sentAt;
        if (isIncoming) conversation.unreadCount += 1;
      }),
    );
    if (listedConversation) dispatch(moveToTop(listedConversation));
    if (isIncoming) dispatch(invalidateTags([UNREAD_COUNTS_TAG]));
  };
}

export function receiveReadMark({ conversationId, readerId, sequence }: MessagesRead): AppThunk {
  return (dispatch, getState) => {
    if (readerId !== selectUserId(getState())) {
      dispatch(
        updateConversation(conversationId, (conversation) => {
          conversation.otherReadSequence = sequence;
        }),
      );
      return;
    }
    const lastSequence = selectConversation(getState(), conversationId)?.lastMessage?.sequence ?? 0;
    if (sequence < lastSequence) {
      // Only the server knows how many of the later messages are unread.
      dispatch(invalidateTags(['Chat']));
      return;
    }
    dispatch(
      updateConversation(conversationId, (conversation) => {
        conversation.unreadCount = 0;
      }),
    );
    dispatch(invalidateTags([UNREAD_COUNTS_TAG]));
  };
}

/** Fetches the messages that the cached history lacks, up to the conversation's last one. */
export function catchUpHistory({ id, lastMessage }: ConversationSummary): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { getChatHistory, listMessages } = chatApi.endpoints;
    const selectHistory = getChatHistory.select(id);
    if (!selectHistory(getState()).data) {
      await dispatch(getChatHistory.initiate(id, { subscribe: false, forceRefetch: true }));
    }
    const history = selectHistory(getState()).data;
    if (!history || !lastMessage) return;

    let afterSequence = getLastContiguousSequence(history);
    while (afterSequence < lastMessage.sequence) {
      const args = { conversationId: id, afterSequence, limit: CATCH_UP_PAGE_SIZE };
      const request = listMessages.initiate(args, { subscribe: false, forceRefetch: true });
      const { data: page } = await dispatch(request);
      if (!page?.nextCursor) return;
      afterSequence = Number(page.nextCursor);
    }
  };
}

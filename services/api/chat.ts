import { original } from '@reduxjs/toolkit';

import { mergeMessages } from '@/services/chat/history';

import {
  generatedApi,
  type ChatMessage,
  type ChatMessagePage,
  type ConversationPage,
} from './generated';
import { definePagedQuery, type Cursor } from './pagination';

const INBOX_PAGE_SIZE = 50;

export const INBOXES = [{ archived: false }, { archived: true }];
export const UNREAD_COUNTS_TAG = { type: 'Chat', id: 'UNREAD_COUNTS' } as const;

const historyApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listInboxPages: build.infiniteQuery<ConversationPage, { archived: boolean }, Cursor>({
      ...definePagedQuery(({ archived }: { archived: boolean }) => ({
        url: '/conversations',
        params: { archived, limit: INBOX_PAGE_SIZE },
      })),
      providesTags: ['Chat'],
    }),
    // Fetches the latest page. Other pages and socket events are added with `addMessages`.
    // It has no tag, because invalidation would delete the history of every closed chat.
    getChatHistory: build.query<ChatMessage[], string>({
      query: (conversationId) => ({
        url: `/conversations/${encodeURIComponent(conversationId)}/messages`,
      }),
      transformResponse: ({ items }: ChatMessagePage) => mergeMessages([], items),
      merge: (history, messages) => mergeMessages(original(history) ?? [], messages),
      keepUnusedDataFor: Infinity,
    }),
  }),
});

/** Does nothing until the conversation's history has been fetched. */
export function addMessages(conversationId: string, messages: ChatMessage[]) {
  return historyApi.util.updateQueryData('getChatHistory', conversationId, (history) =>
    mergeMessages(original(history) ?? [], messages),
  );
}

export const chatApi = historyApi.enhanceEndpoints({
  endpoints: {
    getConversation: { providesTags: ['Chat', 'Blocks', 'Bookings'] },
    getUnreadMessageCounts: { providesTags: [UNREAD_COUNTS_TAG] },
    markConversationRead: { invalidatesTags: [] },
    openConversation: {
      invalidatesTags: [],
      async onQueryStarted(_args, { dispatch, queryFulfilled }) {
        const conversation = (await queryFulfilled.catch(() => null))?.data;
        if (!conversation) return;
        const args = { conversationId: conversation.id };
        dispatch(historyApi.util.upsertQueryData('getConversation', args, conversation));
      },
    },
    listMessages: {
      providesTags: [],
      keepUnusedDataFor: 0,
      async onQueryStarted({ conversationId }, { dispatch, queryFulfilled }) {
        const page = (await queryFulfilled.catch(() => null))?.data;
        if (page) dispatch(addMessages(conversationId, page.items));
      },
    },
    updateConversation: {
      // The row leaves its list at once, and the refetch adds it to the other one.
      async onQueryStarted({ conversationId, conversationUpdate }, { dispatch, queryFulfilled }) {
        const sourceInbox = { archived: !conversationUpdate.isArchived };
        const patch = dispatch(
          historyApi.util.updateQueryData('listInboxPages', sourceInbox, ({ pages }) => {
            for (const page of pages) {
              page.items = page.items.filter(({ id }) => id !== conversationId);
            }
          }),
        );
        await queryFulfilled.catch(patch.undo);
      },
    },
  },
});

export const {
  useGetChatHistoryQuery,
  useGetConversationQuery,
  useGetUnreadMessageCountsQuery,
  useLazyListMessagesQuery,
  useListInboxPagesInfiniteQuery,
  useOpenConversationMutation,
} = chatApi;

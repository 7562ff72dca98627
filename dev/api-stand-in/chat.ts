import type {
  ChatMessage,
  ChatMessagePage,
  ConversationPage,
  ConversationSummary,
  ConversationUpdate,
  UnreadMessageCounts,
} from '@/services/api/generated';

import { defineRoute, StandInError } from './routes';

const MESSAGE_PAGE_SIZE = 50;

/** A message from Marta, the other party of `buildConversation()`. */
export function buildMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  const sequence = overrides.sequence ?? 1;
  return {
    id: `message-${sequence}`,
    conversationId: 'conversation-1',
    sequence,
    senderId: 'owner-1',
    clientId: `client-${sequence}`,
    body: `Message ${sequence}`,
    isMasked: false,
    imageUrl: null,
    sentAt: '2026-03-01T12:00:00Z',
    readAt: null,
    ...overrides,
  };
}

export function buildConversation(
  overrides: Partial<ConversationSummary> = {},
): ConversationSummary {
  return {
    id: 'conversation-1',
    listingId: 'listing-1',
    renterId: 'user-1',
    ownerId: 'owner-1',
    bookingId: null,
    booking: null,
    listing: {
      title: 'Belmar 38 with skipper',
      coverUrl: '/images/photo-1',
      dailyPrice: 64000,
      currency: 'USD',
      isLive: true,
    },
    otherUser: {
      id: 'owner-1',
      firstName: 'Marta',
      avatarUrl: null,
      ratingAvg: null,
      ratingCount: 0,
      tripCount: 0,
      licenceStatus: 'approved',
      superOwner: false,
      answerRate: null,
    },
    lastMessage: null,
    lastMessageAt: null,
    archivedByRenter: false,
    archivedByOwner: false,
    isArchived: false,
    unreadCount: 0,
    otherReadSequence: 0,
    masksContacts: true,
    restriction: null,
    ...overrides,
  };
}

export function createChatStandIn() {
  const state = { conversations: [] as ConversationSummary[], messages: [] as ChatMessage[] };

  function getConversation(id: string | undefined): ConversationSummary {
    const conversation = state.conversations.find((item) => item.id === id);
    if (conversation) return conversation;
    throw new StandInError(404, 'conversation_not_found', 'This conversation is not available.');
  }

  function getMessages(conversationId: string | undefined): ChatMessage[] {
    return state.messages.filter((message) => message.conversationId === conversationId);
  }

  function addLastMessage(conversation: ConversationSummary): ConversationSummary {
    const lastMessage = getMessages(conversation.id).at(-1) ?? null;
    return { ...conversation, lastMessage, lastMessageAt: lastMessage?.sentAt ?? null };
  }

  function listConversations(isArchived: boolean): ConversationSummary[] {
    return state.conversations.filter((item) => item.isArchived === isArchived).map(addLastMessage);
  }

  function countUnread(isArchived: boolean): number {
    return listConversations(isArchived).reduce((sum, item) => sum + item.unreadCount, 0);
  }

  const routes = [
    defineRoute<ConversationPage>('GET /conversations', ({ query }) => ({
      items: listConversations(query.archived === 'true'),
      nextCursor: null,
    })),
    defineRoute<ConversationSummary>('POST /conversations', () => {
      if (state.conversations.length === 0) state.conversations.push(buildConversation());
      return addLastMessage(getConversation('conversation-1'));
    }),
    defineRoute<ConversationSummary>('GET /conversations/:id', ({ params }) =>
      addLastMessage(getConversation(params.id)),
    ),
    defineRoute<void, ConversationUpdate>('PATCH /conversations/:id', ({ params, body }) => {
      getConversation(params.id).isArchived = body.isArchived;
    }),
    defineRoute('POST /conversations/:id/read', ({ params }) => {
      getConversation(params.id).unreadCount = 0;
    }),
    defineRoute<ChatMessagePage>('GET /conversations/:id/messages', ({ params, query }) => {
      const messages = getMessages(params.id);
      const matches = query.afterSequence
        ? messages.filter(({ sequence }) => sequence > Number(query.afterSequence))
        : messages.filter(({ sequence }) => sequence < Number(query.cursor ?? Infinity)).reverse();
      const items = matches.slice(0, Number(query.limit ?? MESSAGE_PAGE_SIZE));
      const hasMore = matches.length > items.length;
      return { items, nextCursor: hasMore ? String(items.at(-1)?.sequence) : null };
    }),
    defineRoute<UnreadMessageCounts>('GET /me/unread-messages', () => ({
      active: countUnread(false),
      archived: countUnread(true),
    })),
  ];
  return { state, routes };
}

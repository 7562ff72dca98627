import { createSelector } from '@reduxjs/toolkit';

import { chatApi, INBOXES } from '@/services/api/chat';
import type { ConversationSummary } from '@/services/api/generated';

import type { RootState } from './store';

const inboxSelectors = INBOXES.map((inbox) => chatApi.endpoints.listInboxPages.select(inbox));

/** The loaded conversations, active ones first. */
export const selectConversations = createSelector(
  inboxSelectors.map((selectInbox) => (state: RootState) => selectInbox(state).data),
  (...inboxes) => inboxes.flatMap((inbox) => inbox?.pages.flatMap((page) => page.items) ?? []),
);

export function selectConversation(
  state: RootState,
  conversationId: string,
): ConversationSummary | undefined {
  return selectConversations(state).find(({ id }) => id === conversationId);
}

export function selectIsInboxFetching(state: RootState): boolean {
  return inboxSelectors.some((selectInbox) => selectInbox(state).isLoading);
}

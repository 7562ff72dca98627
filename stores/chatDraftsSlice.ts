import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { selectUserId } from './accountSlice';
import type { AppThunk } from './store';

/** Unsent text by conversation id. */
export const chatDraftsSlice = createSlice({
  name: 'chatDrafts',
  initialState: {} as Record<string, string>,
  reducers: {
    draftChanged(drafts, { payload }: PayloadAction<{ conversationId: string; text: string }>) {
      if (payload.text) drafts[payload.conversationId] = payload.text;
      else delete drafts[payload.conversationId];
    },
  },
  selectors: {
    selectChatDraft: (drafts, conversationId: string) => drafts[conversationId] ?? '',
  },
});

export const { selectChatDraft } = chatDraftsSlice.selectors;

export function saveChatDraft(conversationId: string, text: string): AppThunk {
  return (dispatch, getState) => {
    // Signing out unmounts the composer after the store has been cleared.
    if (selectUserId(getState()) === null) return;
    dispatch(chatDraftsSlice.actions.draftChanged({ conversationId, text }));
  };
}

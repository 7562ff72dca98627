import { combineSlices, createAction, type UnknownAction } from '@reduxjs/toolkit';

import { generatedApi } from '@/services/api/generated';

import { accountSlice } from './accountSlice';
import { chatDraftsSlice } from './chatDraftsSlice';
import { clockSlice } from './clockSlice';
import { connectivitySlice } from './connectivitySlice';
import { formDraftsSlice } from './formDraftsSlice';
import { searchSlice } from './searchSlice';
import { sendQueueSlice } from './sendQueueSlice';
import { sessionSlice } from './sessionSlice';

const combinedReducer = combineSlices(
  generatedApi,
  accountSlice,
  chatDraftsSlice,
  formDraftsSlice,
  sendQueueSlice,
  clockSlice,
  connectivitySlice,
  searchSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export const PERSISTED_SLICES: (keyof RootState)[] = [
  'account',
  'api',
  'chatDrafts',
  'formDrafts',
  'sendQueue',
  'search',
];

/** Resets every slice that belongs to a user. */
export const userDataCleared = createAction('userDataCleared');

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && userDataCleared.match(action)) {
    // The API cache is reset by its own action, which also cancels its subscriptions.
    const { api, clock, connectivity, session } = state;
    return combinedReducer({ api, clock, connectivity, session }, action);
  }
  return combinedReducer(state, action);
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** Kept in secure storage, never in the persisted store. */
  token: string | null;
  /** True after a 401, so that Welcome can say why it is showing. */
  hasExpired: boolean;
}

const initialState: SessionState = { token: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored(state, action: PayloadAction<string | null>) {
      state.token = action.payload;
    },
    sessionStarted(state, action: PayloadAction<{ token: string; userId: string }>) {
      state.token = action.payload.token;
      state.hasExpired = false;
    },
    sessionEnded(state, action: PayloadAction<{ hasExpired: boolean }>) {
      state.token = null;
      state.hasExpired = action.payload.hasExpired;
    },
  },
  selectors: {
    selectToken: (state) => state.token,
    selectHasSessionExpired: (state) => state.hasExpired,
  },
});

export const { sessionRestored, sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectToken, selectHasSessionExpired } = sessionSlice.selectors;

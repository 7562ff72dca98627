import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk, RootState } from './store';

// The server's time arrives in whole seconds, and late by the duration of the response.
const TOLERANCE_MS = 30_000;

/** How far the server's clock, which decides every deadline, is ahead of the phone's. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0 },
  reducers: {
    offsetChanged(state, action: PayloadAction<number>) {
      state.offsetMs = action.payload;
    },
  },
  selectors: {
    selectClockOffset: (state) => state.offsetMs,
  },
});

export const { selectClockOffset } = clockSlice.selectors;

export function getServerTime(state: RootState): Date {
  return new Date(Date.now() + selectClockOffset(state));
}

export function synchronizeClock(serverTimeMs: number): AppThunk {
  return (dispatch, getState) => {
    const offsetMs = serverTimeMs - Date.now();
    if (Math.abs(offsetMs - selectClockOffset(getState())) > TOLERANCE_MS) {
      dispatch(clockSlice.actions.offsetChanged(offsetMs));
    }
  };
}

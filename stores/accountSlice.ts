import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Role } from '@/services/api/generated';

import { sessionStarted } from './sessionSlice';

interface AccountState {
  /** The user whose data the store holds. It outlives a session that ends with a 401. */
  userId: string | null;
  /** Selects the tab set. The server authorises by ownership, not by this value. */
  activeRole: Role;
}

const initialState: AccountState = { userId: null, activeRole: 'renter' };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    roleSwitched(state, action: PayloadAction<Role>) {
      state.activeRole = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionStarted, (state, action) => {
      state.userId = action.payload.userId;
    });
  },
  selectors: {
    selectUserId: (state) => state.userId,
    selectActiveRole: (state) => state.activeRole,
  },
});

export const { roleSwitched } = accountSlice.actions;
export const { selectUserId, selectActiveRole } = accountSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isNetworkConnected: true, isServerReachable: true },
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      // A new connection deserves a new attempt; its first failure marks the server unreachable.
      if (action.payload && !state.isNetworkConnected) state.isServerReachable = true;
      state.isNetworkConnected = action.payload;
    },
    serverReachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
  selectors: {
    selectIsNetworkConnected: (state) => state.isNetworkConnected,
    selectIsOffline: (state) => !state.isNetworkConnected || !state.isServerReachable,
  },
});

export const { networkChanged, serverReachabilityChanged } = connectivitySlice.actions;
export const { selectIsNetworkConnected, selectIsOffline } = connectivitySlice.selectors;

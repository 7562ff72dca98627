import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig } from 'redux-persist';

import { generatedApi } from '@/services/api/generated';
import type { ApiDependencies } from '@/services/api/baseQuery';
import { createHttpClient } from '@/services/api/httpClient';

import { synchronizeClock } from './clockSlice';
import { selectIsNetworkConnected, serverReachabilityChanged } from './connectivitySlice';
import { offlineCacheTransform } from './offlineCache';
import { PERSIST_INTERVAL_MS } from './persistence';
import { PERSISTED_SLICES, rootReducer, type RootState } from './rootReducer';
import { expireSession } from './sessionActions';
import { selectToken } from './sessionSlice';

export type { RootState };

const persistConfig: PersistConfig<RootState> = {
  key: 'root',
  storage: AsyncStorage,
  whitelist: PERSISTED_SLICES,
  transforms: [offlineCacheTransform],
  // Serialising the offline cache is slow. `startPersistence` writes urgent changes at once.
  throttle: PERSIST_INTERVAL_MS,
  // By default a slow read counts as empty storage, which the next write would then overwrite.
  timeout: 0,
};

export function createAppStore({ apiUrl, device }: Omit<ApiDependencies, 'httpClient'>) {
  const httpClient = createHttpClient({
    apiUrl,
    getToken: (): string | null => selectToken(store.getState()),
    isNetworkConnected: (): boolean => selectIsNetworkConnected(store.getState()),
    onUnauthorized: (): void => void store.dispatch(expireSession()),
    onServerTime: (serverTimeMs): void => store.dispatch(synchronizeClock(serverTimeMs)),
    onReachabilityChange(isReachable): void {
      if (isReachable !== store.getState().connectivity.isServerReachable) {
        store.dispatch(serverReachabilityChanged(isReachable));
      }
    },
  });
  const extraArgument: ApiDependencies = { apiUrl, device, httpClient };

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk the whole API cache on each action, and Immer already freezes state.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(generatedApi.middleware),
    // The default waits for an animation frame, and a phone draws none in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    // Mutation arguments include card numbers, which must reach no debugging tool.
    devTools: false,
  });
  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ApiDependencies,
  UnknownAction
>;

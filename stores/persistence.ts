import { AppState } from 'react-native';
import { persistStore } from 'redux-persist';

import { PERSISTED_SLICES } from './rootReducer';
import type { AppStore } from './store';

export const PERSIST_INTERVAL_MS = 1000;

/** Rehydrates `store` and saves its changes until the returned function is called. */
export function startPersistence(store: AppStore, onRehydrated: () => void): () => void {
  const persistor = persistStore(store, null, onRehydrated);
  // The microtask includes the changes that the current event still makes, such as a saved draft.
  const scheduleFlush = () => void Promise.resolve().then(persistor.flush);

  let timer: ReturnType<typeof setTimeout> | undefined;
  let previousState = store.getState();
  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    // A queued message, a sign-in and a sign-out must not wait for the throttled write.
    if (state.sendQueue !== previousState.sendQueue || state.account !== previousState.account) {
      scheduleFlush();
    } else if (PERSISTED_SLICES.some((slice) => state[slice] !== previousState[slice])) {
      // redux-persist itself writes only once no slice is waiting, which constant changes prevent.
      timer ??= setTimeout(() => {
        timer = undefined;
        void persistor.flush();
      }, PERSIST_INTERVAL_MS);
    }
    previousState = state;
  });

  // The timer does not run in the background, and iOS's app switcher ends an inactive app.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') scheduleFlush();
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
    subscription.remove();
    void persistor.flush();
    persistor.pause();
  };
}

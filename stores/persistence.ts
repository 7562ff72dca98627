import { AppState } from 'react-native';
import { persistStore } from 'redux-persist';

import type { AppStore } from './store';

/** Rehydrates `store` and saves its changes until the returned function is called. */
export function startPersistence(store: AppStore, onRehydrated: () => void): () => void {
  const persistor = persistStore(store, null, onRehydrated);
  // The microtask includes the changes that the current event still makes, such as a saved draft.
  const scheduleFlush = () => void Promise.resolve().then(persistor.flush);

  // A queued message, a sign-in and a sign-out must not wait for the throttled write.
  let previousState = store.getState();
  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    if (state.sendQueue !== previousState.sendQueue || state.account !== previousState.account) {
      scheduleFlush();
    }
    previousState = state;
  });

  // The timer does not run in the background, and iOS's app switcher ends an inactive app.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') scheduleFlush();
  });

  return () => {
    unsubscribe();
    subscription.remove();
    void persistor.flush();
    persistor.pause();
  };
}

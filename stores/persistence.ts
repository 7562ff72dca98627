import { AppState } from 'react-native';
import { persistStore } from 'redux-persist';

import type { AppStore } from './store';

/** Rehydrates `store` and saves its changes until the returned function is called. */
export function startPersistence(store: AppStore, onRehydrated: () => void): () => void {
  const persistor = persistStore(store, null, onRehydrated);

  // redux-persist writes on a timer, which does not run in the background. The system may end the
  // app there, and the chat draft or queued message would be lost.
  function flushInBackground() {
    if (AppState.currentState === 'background') void persistor.flush();
  }
  const unsubscribeFromStore = store.subscribe(flushInBackground);
  const appStateSubscription = AppState.addEventListener('change', flushInBackground);

  return () => {
    unsubscribeFromStore();
    appStateSubscription.remove();
    persistor.pause();
  };
}

import { AppState } from 'react-native';
import { persistStore } from 'redux-persist';

import type { AppStore } from './store';

/** Rehydrates `store` and saves its changes until the returned function is called. */
export function startPersistence(store: AppStore, onRehydrated: () => void): () => void {
  const persistor = persistStore(store, null, onRehydrated);

  // redux-persist writes on a timer, which does not run in the background, where the system may
  // end the app. The microtask lets the other listeners of this event save their drafts first.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') void Promise.resolve().then(persistor.flush);
  });

  return () => {
    subscription.remove();
    persistor.pause();
  };
}

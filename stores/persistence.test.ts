import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { createTestStore } from '@/test/createTestStore';

import { saveDraft } from './chatDraftsSlice';
import { startPersistence } from './persistence';

test('a draft that is saved on leaving the app is written without waiting for a timer', async () => {
  const { store } = await createTestStore();
  await new Promise<void>((resolve) => startPersistence(store, resolve));
  const notifyAppState = jest.mocked(AppState.addEventListener).mock.lastCall![1];

  notifyAppState('background');
  store.dispatch(saveDraft('conversation-1', 'Half a thought'));
  await Promise.resolve();

  expect(jest.mocked(AsyncStorage.setItem).mock.lastCall?.[1]).toContain('Half a thought');
});

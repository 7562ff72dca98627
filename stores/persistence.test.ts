import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { createTestStore } from '@/test/createTestStore';

import { saveDraft } from './chatDraftsSlice';
import { startPersistence } from './persistence';

test('a draft that is saved in the background is written without waiting for a timer', async () => {
  const { store } = await createTestStore();
  let stopPersistence = () => {};
  await new Promise<void>((resolve) => (stopPersistence = startPersistence(store, resolve)));
  AppState.currentState = 'background';

  store.dispatch(saveDraft('conversation-1', 'Half a thought'));
  stopPersistence();

  expect(jest.mocked(AsyncStorage.setItem).mock.lastCall?.[1]).toContain('Half a thought');
});

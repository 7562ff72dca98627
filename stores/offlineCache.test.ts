import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistStore, type Persistor } from 'redux-persist';

import { buildMe, STAND_IN_TOKEN } from '@/dev/api-stand-in/account';
import { buildMessage } from '@/dev/api-stand-in/chat';
import { chatApi } from '@/services/api/chat';
import { createTestStore } from '@/test/createTestStore';

import { saveChatDraft } from './chatDraftsSlice';
import { draftValuesChanged } from './formDraftsSlice';
import { queueMessage } from './sendQueueActions';
import { selectSendQueue } from './sendQueueSlice';
import { expireSession, signOut, startSession } from './sessionActions';
import type { AppStore } from './store';

function rehydrate(store: AppStore): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

async function startApp() {
  const { store } = await createTestStore();
  return { store, persistor: await rehydrate(store) };
}

async function restartApp(persistor: Persistor): Promise<AppStore> {
  await persistor.flush();
  persistor.pause();
  const { store } = await createTestStore({ user: null });
  (await rehydrate(store)).pause();
  return store;
}

function cacheHistories(store: AppStore, chatCount: number, messageCount: number, body: string) {
  const messages = Array.from({ length: messageCount }, (_, index) =>
    buildMessage({ sequence: index + 1, body }),
  );
  const entries = Array.from({ length: chatCount }, (_, index) => ({
    endpointName: 'getChatHistory' as const,
    arg: `conversation-${index + 1}`,
    value: messages,
  }));
  store.dispatch(chatApi.util.upsertQueryEntries(entries));
}

function getHistory(store: AppStore) {
  return chatApi.endpoints.getChatHistory.select('conversation-1')(store.getState()).data;
}

afterEach(() => AsyncStorage.clear());

test('keeps the latest 50 messages of a chat across a restart', async () => {
  const { store, persistor } = await startApp();
  cacheHistories(store, 1, 5000, 'Hello');

  const history = getHistory(await restartApp(persistor));

  expect([history?.[0]?.sequence, history?.at(-1)?.sequence]).toEqual([4951, 5000]);
});

test('stores 200 chats of long messages in under 1 MB', async () => {
  const { store, persistor } = await startApp();
  cacheHistories(store, 200, 50, '海'.repeat(300));

  await persistor.flush();

  expect(Buffer.byteLength((await AsyncStorage.getItem('persist:root')) ?? '')).toBeLessThan(1e6);
});

test('keeps a queued message across a restart', async () => {
  const { store, persistor } = await startApp();
  store.dispatch(queueMessage('conversation-1', 'Running late'));

  const restartedStore = await restartApp(persistor);

  expect(selectSendQueue(restartedStore.getState())).toMatchObject([{ body: 'Running late' }]);
});

test('keeps a form draft across a restart', async () => {
  const { store, persistor } = await startApp();
  store.dispatch(draftValuesChanged({ draftId: 'review/booking-1', valuesJson: '{"stars":4}' }));

  const restartedStore = await restartApp(persistor);

  expect(restartedStore.getState().formDrafts).toEqual({
    'review/booking-1': { valuesJson: '{"stars":4}', photos: [] },
  });
});

test('leaves no chat, queued message or draft on disk after sign-out', async () => {
  const { store, persistor } = await startApp();
  cacheHistories(store, 1, 1, 'Secret history');
  store.dispatch(queueMessage('conversation-1', 'Secret message'));
  store.dispatch(draftValuesChanged({ draftId: 'review/booking-1', valuesJson: '"Secret"' }));
  await persistor.flush();

  await store.dispatch(signOut());
  store.dispatch(saveChatDraft('conversation-1', 'Secret draft'));
  await persistor.flush();

  expect(await AsyncStorage.getItem('persist:root')).not.toContain('Secret');
});

test.each([
  ['keeps the queue for the same user', 'user-1', 1],
  ['clears the queue for another user', 'user-2', 0],
])('after a 401, signing in %s', async (_name, userId, expectedLength) => {
  const { store } = await createTestStore();
  store.dispatch(queueMessage('conversation-1', 'Running late'));
  await store.dispatch(expireSession());

  await store.dispatch(startSession({ token: STAND_IN_TOKEN, user: buildMe({ id: userId }) }));

  expect(selectSendQueue(store.getState())).toHaveLength(expectedLength);
});

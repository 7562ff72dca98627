import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { accountApi } from '@/services/api/account';
import { chatApi } from '@/services/api/chat';
import { createTestStore, type TestStoreOptions } from '@/test/createTestStore';
import releasedState from '@/test/storedState-1.0.0.json';

import { saveChatDraft } from './chatDraftsSlice';
import { startPersistence } from './persistence';
import { queueMessage } from './sendQueueActions';
import { signOut } from './sessionActions';

let stopPersistence: () => void;

async function startApp(options?: TestStoreOptions) {
  const { store } = await createTestStore(options);
  await new Promise<void>((resolve) => {
    stopPersistence = startPersistence(store, resolve);
  });
  return store;
}

function getLastWrite() {
  return jest.mocked(AsyncStorage.setItem).mock.lastCall?.[1];
}

afterEach(async () => {
  stopPersistence();
  jest.useRealTimers();
  await AsyncStorage.clear();
});

test.each(['background', 'inactive'] as const)(
  'writes a draft at once when the app becomes %s',
  async (appState) => {
    const store = await startApp();
    const notifyAppState = jest.mocked(AppState.addEventListener).mock.lastCall![1];

    notifyAppState(appState);
    store.dispatch(saveChatDraft('conversation-1', 'Half a thought'));
    await Promise.resolve();

    expect(getLastWrite()).toContain('Half a thought');
  },
);

test('writes a queued message at once', async () => {
  const store = await startApp();

  store.dispatch(queueMessage('conversation-1', 'Running late'));
  await Promise.resolve();

  expect(getLastWrite()).toContain('Running late');
});

test('erases the stored user at once at sign-out', async () => {
  const store = await startApp({ isOffline: true });

  await store.dispatch(signOut());

  expect(getLastWrite()).not.toContain('user-1');
});

test('writes 100 changes of the API cache within a second once', async () => {
  await AsyncStorage.setItem('persist:root', JSON.stringify(releasedState));
  jest.useFakeTimers();
  const store = await startApp({ user: null });
  await jest.advanceTimersByTimeAsync(10_000);
  jest.mocked(AsyncStorage.setItem).mockClear();

  for (let ratingCount = 1; ratingCount <= 100; ratingCount += 1) {
    store.dispatch(
      accountApi.util.updateQueryData('getMe', undefined, (me) => ({ ...me, ratingCount })),
    );
    await jest.advanceTimersByTimeAsync(10);
  }

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});

test('writes while two slices keep changing', async () => {
  await AsyncStorage.setItem('persist:root', JSON.stringify(releasedState));
  jest.useFakeTimers();
  const store = await startApp();
  await jest.advanceTimersByTimeAsync(10_000);

  for (let ratingCount = 1; ratingCount <= 30; ratingCount += 1) {
    store.dispatch(saveChatDraft('conversation-1', `Still typing ${ratingCount}`));
    store.dispatch(
      accountApi.util.updateQueryData('getMe', undefined, (me) => ({ ...me, ratingCount })),
    );
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(getLastWrite()).toContain('Still typing');
});

describe('with the state that version 1.0.0 stored', () => {
  beforeEach(() => AsyncStorage.setItem('persist:root', JSON.stringify(releasedState)));

  test.each(['account', 'chatDrafts', 'search', 'sendQueue'] as const)(
    'restores %s whole',
    async (slice) => {
      const store = await startApp({ user: null });

      expect(store.getState()[slice]).toEqual(JSON.parse(releasedState[slice]));
    },
  );

  test('restores the offline cache', async () => {
    const store = await startApp({ user: null });

    const { data } = chatApi.endpoints.getChatHistory.select('conversation-1')(store.getState());
    expect(data).toMatchObject([{ body: 'See you at ten' }]);
  });

  test('starts without form drafts', async () => {
    const store = await startApp({ user: null });

    expect(store.getState().formDrafts).toEqual({});
  });
});

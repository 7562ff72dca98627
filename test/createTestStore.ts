import { buildMe, STAND_IN_TOKEN } from '@/dev/api-stand-in/account';
import { generatedApi, type Me } from '@/services/api/generated';
import type { DeviceServices } from '@/services/device/types';
import { networkChanged } from '@/stores/connectivitySlice';
import { startSession } from '@/stores/sessionActions';
import { createAppStore, type AppStore } from '@/stores/store';

import { apiStandIn } from './apiStandIn';
import { createTestDevice } from './createTestDevice';

export interface TestStoreOptions {
  /** Changes to the signed-in user, or null to be signed out. */
  user?: Partial<Me> | null;
  device?: Partial<DeviceServices>;
  isOffline?: boolean;
}

const stores: AppStore[] = [];

// Cancels pending requests and cache timers, which would otherwise outlive the test.
afterEach(() => {
  for (const store of stores.splice(0)) {
    store.dispatch(generatedApi.util.getRunningQueriesThunk()).forEach((query) => query.abort());
    store.dispatch(generatedApi.util.resetApiState());
  }
});

/** The app's real store, connected to the API stand-in and signed in unless `user` is null. */
export async function createTestStore({ user = {}, isOffline, ...options }: TestStoreOptions = {}) {
  const device = createTestDevice(options.device);
  const store = createAppStore({ apiUrl: apiStandIn.url, device });
  stores.push(store);

  if (user !== null) {
    const me = buildMe({ ...apiStandIn.state.account.me, ...user });
    apiStandIn.state.account.me = me;
    await store.dispatch(startSession({ token: STAND_IN_TOKEN, user: me }));
    // RootNavigator holds this subscription in the app; without it, invalidation drops the entry.
    await store.dispatch(generatedApi.endpoints.getMe.initiate(undefined, { forceRefetch: false }));
  }
  if (isOffline) store.dispatch(networkChanged(false));
  return { store, device };
}

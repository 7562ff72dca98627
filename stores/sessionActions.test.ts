import { buildMe, STAND_IN_TOKEN } from '@/dev/api-stand-in/account';
import { accountApi } from '@/services/api/account';
import { apiStandIn } from '@/test/apiStandIn';
import { createTestStore } from '@/test/createTestStore';

import { roleSwitched, selectActiveRole } from './accountSlice';
import { expireSession, restoreSession, signOut, startSession } from './sessionActions';
import { selectToken, sessionEnded } from './sessionSlice';

async function createOwningStore() {
  const context = await createTestStore({ user: { id: 'user-1' } });
  context.store.dispatch(roleSwitched('owner'));
  return context;
}

test('restores the token from secure storage', async () => {
  const { store } = await createTestStore();
  store.dispatch(sessionEnded({ hasExpired: false }));

  await store.dispatch(restoreSession());

  expect(selectToken(store.getState())).toBe('stand-in-token');
});

test('ignores a token that an earlier install left in the keychain', async () => {
  const { store, device } = await createTestStore({ user: null });
  await device.secureStorage.setItem('sessionToken', 'old-token');

  await store.dispatch(restoreSession());

  expect(selectToken(store.getState())).toBeNull();
});

test('a 401 ends the session', async () => {
  const { store } = await createTestStore();
  apiStandIn.fail('GET /me', 401);

  await store.dispatch(accountApi.endpoints.getMe.initiate(undefined, { forceRefetch: true }));

  expect(store.getState().session).toEqual({ token: null, hasExpired: true });
});

test.each([
  ['keeps', 'user-1', 'owner'],
  ['clears', 'user-2', 'renter'],
])(
  '%s the client state when %s signs in after a 401 of user-1',
  async (_verb, id, expectedRole) => {
    const { store } = await createOwningStore();
    await store.dispatch(expireSession());

    await store.dispatch(startSession({ token: STAND_IN_TOKEN, user: buildMe({ id }) }));

    expect(selectActiveRole(store.getState())).toBe(expectedRole);
  },
);

describe('signOut', () => {
  test('clears the client state', async () => {
    const { store } = await createOwningStore();

    await store.dispatch(signOut());

    expect(store.getState().account).toEqual({ userId: null, activeRole: 'renter' });
  });

  test('clears the API cache', async () => {
    const { store } = await createTestStore();

    await store.dispatch(signOut());

    expect(store.getState().api.queries).toEqual({});
  });

  test('revokes the session on the server', async () => {
    const { store } = await createTestStore();

    await store.dispatch(signOut());

    const [request] = apiStandIn.getRequests('DELETE /auth/sessions/current');
    expect(request?.headers.authorization).toBe('Bearer stand-in-token');
  });

  test('removes the stored token while offline', async () => {
    const { store, device } = await createTestStore({ isOffline: true });

    await store.dispatch(signOut());

    expect(await device.secureStorage.getItem('sessionToken')).toBeNull();
  });
});

import { baseApi } from '@/services/api/baseApi';
import type { Me } from '@/services/api/generated';
import { accountApi } from '@/services/api/account';
import { buildAuthorizationHeader } from '@/services/api/httpClient';

import { selectUserId } from './accountSlice';
import { userDataCleared } from './rootReducer';
import { selectToken, sessionEnded, sessionRestored, sessionStarted } from './sessionSlice';
import type { AppThunk } from './store';

const TOKEN_STORAGE_KEY = 'sessionToken';

function clearUserData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    dispatch(userDataCleared());
    await Promise.allSettled([
      device.files.clearDurableStorage(),
      device.localNotifications.dismissAll(),
    ]);
  };
}

function endSession(hasExpired: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    dispatch(sessionEnded({ hasExpired }));
    dispatch(baseApi.util.resetApiState());
    await device.secureStorage.removeItem(TOKEN_STORAGE_KEY);
  };
}

/** Call after the store is rehydrated. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    // The iOS keychain outlives the app: a token without a stored user is from an earlier install.
    const hasUser = selectUserId(getState()) !== null;
    const token = hasUser
      ? await device.secureStorage.getItem(TOKEN_STORAGE_KEY).catch(() => null)
      : null;
    dispatch(sessionRestored(token));
  };
}

export function startSession({
  token,
  user,
}: {
  token: string;
  user: Me;
}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    if (selectUserId(getState()) !== user.id) await dispatch(clearUserData());
    await device.secureStorage.setItem(TOKEN_STORAGE_KEY, token);
    await dispatch(accountApi.util.upsertQueryData('getMe', undefined, user));
    dispatch(sessionStarted({ token, userId: user.id }));
  };
}

/** Ends a session that the server refuses. Queued messages stay, in case the same user returns. */
export function expireSession(): AppThunk<Promise<void>> {
  return endSession(true);
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient }) => {
    const token = selectToken(getState());
    await Promise.all([dispatch(endSession(false)), dispatch(clearUserData())]);
    if (token === null) return;
    // Revocation comes last and may fail, because signing out must also work offline.
    await httpClient
      .delete('/auth/sessions/current', {
        headers: { Authorization: buildAuthorizationHeader(token) },
      })
      .catch(() => undefined);
  };
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { chatApi } from '@/services/api/chat';
import { useAppDispatch } from '@/stores/hooks';

import { useIsOffline } from './useIsOffline';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppInBackground(): boolean {
  return AppState.currentState === 'background';
}

/** Marks the messages up to `lastSequence` as read while the user can see them. */
export function useReadMark(conversationId: string, lastSequence: number, unreadCount: number) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(subscribeToAppState, isAppInBackground);
  const isOffline = useIsOffline();
  const needsMark =
    unreadCount > 0 && lastSequence > 0 && isFocused && !isInBackground && !isOffline;

  useEffect(() => {
    if (!needsMark) return;
    const args = { conversationId, readMark: { sequence: lastSequence } };
    dispatch(chatApi.endpoints.markConversationRead.initiate(args, { track: false }));
  }, [conversationId, dispatch, lastSequence, needsMark]);
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useIsOffline } from '@/hooks/useIsOffline';
import { chatApi } from '@/services/api/chat';
import type { ChatMessage } from '@/services/api/generated';
import { useAppDispatch } from '@/stores/hooks';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppInBackground(): boolean {
  return AppState.currentState === 'background';
}

/** Marks the messages up to `lastIncomingMessage` as read while the user can see them. */
export function useReadMark(conversationId: string, lastIncomingMessage?: ChatMessage): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(subscribeToAppState, isAppInBackground);
  const isOffline = useIsOffline();
  const canMark = isFocused && !isInBackground && !isOffline;
  const sequence = lastIncomingMessage?.readAt === null ? lastIncomingMessage.sequence : null;

  useEffect(() => {
    if (!canMark || sequence === null) return;
    const args = { conversationId, readMark: { sequence } };
    dispatch(chatApi.endpoints.markConversationRead.initiate(args, { track: false }));
  }, [canMark, conversationId, dispatch, sequence]);
}

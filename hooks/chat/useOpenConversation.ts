import { useNavigation } from '@react-navigation/native';

import { showErrorToast } from '@/hooks/toasts';
import { useOpenConversationMutation } from '@/services/api/chat';
import type { ConversationSummary } from '@/services/api/generated';
import { selectUserId } from '@/stores/accountSlice';
import { selectConversations } from '@/stores/chatSelectors';
import { useAppStore } from '@/stores/hooks';
import type { RootState } from '@/stores/store';

type ConversationTarget = { listingId: string } | { bookingId: string };

function findCachedConversation(
  state: RootState,
  target: ConversationTarget,
): ConversationSummary | undefined {
  return selectConversations(state).find(({ listingId, renterId, bookingId }) =>
    'bookingId' in target
      ? bookingId === target.bookingId
      : listingId === target.listingId && renterId === selectUserId(state),
  );
}

/** Opens the chat of a listing or booking. One that is in the inbox also opens offline. */
export function useOpenConversation() {
  const navigation = useNavigation();
  const store = useAppStore();
  const [requestConversation, { isLoading: isOpening }] = useOpenConversationMutation();

  async function openConversation(target: ConversationTarget): Promise<void> {
    try {
      const { id } =
        findCachedConversation(store.getState(), target) ??
        (await requestConversation({ conversationTarget: target }).unwrap());
      navigation.navigate('Chat', { conversationId: id });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { openConversation, isOpening };
}

import { useChatSocket } from '@/hooks/chat/useChatSocket';
import { useOfflineChats } from '@/hooks/chat/useOfflineChats';
import { useSendQueue } from '@/hooks/chat/useSendQueue';

/** Mounted once for a signed-in user, so that messages flow whichever screen is open. */
export function ChatConnection() {
  useSendQueue(useChatSocket());
  useOfflineChats();
  return null;
}

import { useChatSocket } from '@/hooks/useChatSocket';
import { useOfflineChats } from '@/hooks/useOfflineChats';
import { useSendQueue } from '@/hooks/useSendQueue';

/** Mounted once for a signed-in user, so that messages flow whichever screen is open. */
export function ChatConnection() {
  useSendQueue(useChatSocket());
  useOfflineChats();
  return null;
}

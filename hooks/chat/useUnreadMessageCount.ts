import { useGetUnreadMessageCountsQuery } from '@/services/api/chat';

/** Counts the unread messages of active and archived chats together. */
export function useUnreadMessageCount(): number {
  const { data } = useGetUnreadMessageCountsQuery();
  return data ? data.active + data.archived : 0;
}

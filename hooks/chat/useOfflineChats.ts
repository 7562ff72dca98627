import { useEffect } from 'react';

import { useIsOffline } from '@/hooks/useIsOffline';
import { useListInboxPagesInfiniteQuery } from '@/services/api/chat';
import { catchUpHistory } from '@/stores/chatCacheActions';
import { selectConversations } from '@/stores/chatSelectors';
import { useAppDispatch, useAppSelector } from '@/stores/hooks';
import { MAX_INBOX_PAGE_COUNT } from '@/stores/offlineCache';

function useInboxPrefetch(archived: boolean): void {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useListInboxPagesInfiniteQuery({
    archived,
  });
  const pageCount = data?.pages.length ?? 0;
  const needsPage = hasNextPage && !isFetching && !isError && pageCount < MAX_INBOX_PAGE_COUNT;

  useEffect(() => {
    if (needsPage) fetchNextPage();
  }, [fetchNextPage, needsPage, pageCount]);
}

/** Keeps both inboxes and the history of each chat up to date, whether or not it is opened. */
export function useOfflineChats(): void {
  useInboxPrefetch(false);
  useInboxPrefetch(true);
  const dispatch = useAppDispatch();
  const conversations = useAppSelector(selectConversations);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) return;
    let isCancelled = false;
    // One request at a time leaves a weak connection free for what the user is doing.
    async function catchUpHistories() {
      for (const conversation of conversations) {
        if (isCancelled) return;
        await dispatch(catchUpHistory(conversation));
      }
    }
    void catchUpHistories();
    return () => {
      isCancelled = true;
    };
  }, [conversations, dispatch, isOffline]);
}

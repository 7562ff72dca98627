/**
 * Chooses the part of the API cache that is readable after a cold start without a network.
 * The limits keep the stored value under the 2 MB that Android's AsyncStorage can read back.
 */
import type { InfiniteData } from '@reduxjs/toolkit/query';
import { createTransform } from 'redux-persist';

import type { ChatMessage } from '@/services/api/generated';

import type { RootState } from './rootReducer';

type ApiState = RootState['api'];
type CacheEntry = NonNullable<ApiState['queries'][string]>;

export const MAX_INBOX_PAGE_COUNT = 4;
export const MAX_TRIP_COUNT_PER_LIST = 10;

const MAX_MESSAGE_COUNT_PER_CHAT = 50;
const HISTORY_BUDGET_BYTES = 900_000;
// The ids, timestamps and field names of a message, as redux-persist escapes them.
const MESSAGE_OVERHEAD_BYTES = 450;
const MAX_BYTES_PER_CHARACTER = 3;

interface EndpointLimit {
  /** How many of the endpoint's most recently fetched entries are kept. */
  entryCount: number;
  trimData?: (data: unknown, keptEntryCount: number) => unknown;
}

function keepPages(pageCount: number) {
  return (data: unknown) => {
    const { pages, pageParams } = data as InfiniteData<unknown, unknown>;
    return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
  };
}

/** Keeps the latest messages that fit the chat's equal share of the budget. */
function keepLatestMessages(data: unknown, chatCount: number): ChatMessage[] {
  let remainingBytes = HISTORY_BUDGET_BYTES / chatCount;
  const messages: ChatMessage[] = [];
  for (const message of (data as ChatMessage[]).slice(-MAX_MESSAGE_COUNT_PER_CHAT).reverse()) {
    remainingBytes -= MESSAGE_OVERHEAD_BYTES + message.body.length * MAX_BYTES_PER_CHARACTER;
    if (remainingBytes < 0 && messages.length > 0) break;
    messages.unshift(message);
  }
  return messages;
}

const LIMITS_BY_ENDPOINT: Record<string, EndpointLimit> = {
  getMe: { entryCount: 1 },
  searchListingPages: { entryCount: 1, trimData: keepPages(3) },
  getSavedListingIds: { entryCount: 1 },
  listBookingPages: { entryCount: 7, trimData: keepPages(1) },
  getBookingCounts: { entryCount: 2 },
  getBooking: { entryCount: 50 },
  getHandovers: { entryCount: 2 },
  getEarnings: { entryCount: 1 },
  listTripEarnings: { entryCount: 1 },
  getSuperOwnerProgress: { entryCount: 1 },
  getUnreadMessageCounts: { entryCount: 1 },
  listInboxPages: { entryCount: 2, trimData: keepPages(MAX_INBOX_PAGE_COUNT) },
  getChatHistory: { entryCount: 400, trimData: keepLatestMessages },
};

function selectEndpointEntries(
  entries: [string, CacheEntry | undefined][],
  endpointName: string,
  { entryCount, trimData = (data) => data }: EndpointLimit,
) {
  const keptEntries = entries
    .filter(([, entry]) => entry?.endpointName === endpointName && entry.data !== undefined)
    .sort(
      ([, first], [, second]) =>
        (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0),
    )
    .slice(0, entryCount);
  return keptEntries.map(([key, entry]) => {
    const data = trimData(entry?.data, keptEntries.length);
    // RTK Query rehydrates only settled entries, and a refetch leaves an entry pending or rejected.
    return [key, { ...entry, data, status: 'fulfilled', error: undefined }];
  });
}

function selectPersistedState({ queries }: ApiState) {
  const entries = Object.entries(queries);
  const persistedEntries = Object.entries(LIMITS_BY_ENDPOINT).flatMap(([endpointName, limit]) =>
    selectEndpointEntries(entries, endpointName, limit),
  );
  return {
    queries: Object.fromEntries(persistedEntries),
    mutations: {},
    provided: { tags: {}, keys: {} },
  };
}

export const offlineCacheTransform = createTransform(selectPersistedState, null, {
  whitelist: ['api'],
});

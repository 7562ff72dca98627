import { createTransform } from 'redux-persist';

import type { RootState } from './rootReducer';

type ApiState = RootState['api'];

const PERSISTED_ENDPOINTS = ['getMe'];

function selectPersistedQueries({ queries }: ApiState) {
  const entries = Object.entries(queries)
    .filter(([, query]) => query?.data && PERSISTED_ENDPOINTS.includes(query.endpointName ?? ''))
    // RTK Query rehydrates only settled entries, and a refetch leaves an entry pending or rejected.
    .map(([key, query]) => [key, { ...query, status: 'fulfilled', error: undefined }]);
  return { queries: Object.fromEntries(entries), mutations: {}, provided: { tags: {}, keys: {} } };
}

/** Limits the persisted API cache to the queries that must be readable offline. */
export const offlineCacheTransform = createTransform(selectPersistedQueries, null, {
  whitelist: ['api'],
});

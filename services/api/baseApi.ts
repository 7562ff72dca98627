import type { CombinedState, EndpointDefinitions } from '@reduxjs/toolkit/query';
import { createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';

import { axiosBaseQuery } from './baseQuery';

type ApiState = CombinedState<EndpointDefinitions, never, 'api'>;

/** Has no endpoints: `generated.ts` injects them, and each area's file refines its own. */
export const baseApi = createApi({
  baseQuery: axiosBaseQuery,
  endpoints: () => ({}),
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo(action): ApiState | undefined {
    if (action.type !== REHYDRATE) return undefined;
    return (action.payload as { api?: ApiState } | undefined)?.api;
  },
});

import type { ApiRequest } from './baseQuery';

/** Null requests the first page. */
export type Cursor = string | null;

export interface Page<Item> {
  items: Item[];
  nextCursor: Cursor;
}

/** The part of an `infiniteQuery` definition that every `{items, nextCursor}` list shares. */
export function definePagedQuery<Args>(buildRequest: (args: Args) => ApiRequest) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null as Cursor,
      getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
    },
    query({ queryArg, pageParam }: { queryArg: Args; pageParam: Cursor }): ApiRequest {
      const request = buildRequest(queryArg);
      return { ...request, params: { ...request.params, cursor: pageParam } };
    },
  };
}

import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { DetailSkeleton } from './Skeleton';

/** The part of an RTK Query result that determines what a screen shows. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Cached data takes precedence over an error, so that a screen stays readable offline. */
export function QueryView<Data>({
  query,
  skeleton = <DetailSkeleton />,
  children,
}: QueryViewProps<Data>) {
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.error && !query.isFetching)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}

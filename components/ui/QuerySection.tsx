import type { ReactNode } from 'react';

import { radius } from '@/constants/radius';
import { commonStrings } from '@/constants/strings/common';

import { Notice } from './Notice';
import type { QueryState } from './QueryView';
import { Skeleton } from './Skeleton';

interface QuerySectionProps<Data> {
  query: QueryState<Data>;
  errorMessage: string;
  /** Omitted for a section that is often empty, where a skeleton would only shift the layout. */
  skeletonHeight?: number;
  children: (data: Data) => ReactNode;
}

/** A part of a screen that loads, fails and retries on its own. */
export function QuerySection<Data>({
  query,
  errorMessage,
  skeletonHeight,
  children,
}: QuerySectionProps<Data>) {
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.error && !query.isFetching) {
    const retry = { label: commonStrings.retry, onPress: () => query.refetch() };
    return (
      <Notice tone="neutral" icon="alert-circle-outline" message={errorMessage} action={retry} />
    );
  }
  return skeletonHeight ? <Skeleton height={skeletonHeight} radius={radius.card} /> : null;
}

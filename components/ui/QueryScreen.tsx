import type { ReactNode } from 'react';

import { BackHeader } from './Header';
import { QueryView, type QueryState } from './QueryView';
import { Screen } from './Screen';

interface QueryScreenProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** Returns a whole screen, whose footer can then depend on the data. */
  children: (data: Data) => ReactNode;
}

export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  if (query.currentData !== undefined) return children(query.currentData);
  return (
    <Screen header={<BackHeader title={title} />}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}

import { useState } from 'react';

/** Tracks a refresh that the user pulled for, so that background refetches show no spinner. */
export function usePullToRefresh(refetch: () => unknown) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    try {
      await refetch();
    } finally {
      setIsRefreshing(false);
    }
  }

  return { isRefreshing, refresh };
}

import { useSyncExternalStore } from 'react';

import { getFlag, subscribeToFlags, type DevFlag } from '../settings';

export function useFlag(flag: DevFlag): boolean {
  return useSyncExternalStore(subscribeToFlags, () => getFlag(flag));
}

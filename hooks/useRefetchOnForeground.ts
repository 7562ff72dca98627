import { baseApi } from '@/services/api/baseApi';
import { useAppDispatch } from '@/stores/hooks';

import { useAppStateChange } from './useAppStateChange';

/** Refetches the open queries when the user returns to the app. */
export function useRefetchOnForeground(): void {
  const dispatch = useAppDispatch();
  const { onFocus, onFocusLost } = baseApi.internalActions;
  useAppStateChange((appState) => dispatch(appState === 'active' ? onFocus() : onFocusLost()));
}

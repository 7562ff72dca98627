import { selectIsOffline } from '@/stores/connectivitySlice';
import { useAppSelector } from '@/stores/hooks';

/** True without a network, and while the server is unreachable. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}

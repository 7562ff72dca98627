import { accountApi } from '@/services/api/account';
import type { Me } from '@/services/api/generated';
import { useAppSelector } from '@/stores/hooks';

const selectMeQuery = accountApi.endpoints.getMe.select();

/** The signed-in user. `RootNavigator` loads it before it mounts any signed-in screen. */
export function useCurrentUser(): Me {
  const user = useAppSelector((state) => selectMeQuery(state).data);
  if (!user) throw new Error('useCurrentUser must be called from a signed-in screen');
  return user;
}

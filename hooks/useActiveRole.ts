import { useUpdateMeMutation } from '@/services/api/account';
import type { Role } from '@/services/api/generated';
import { roleSwitched, selectActiveRole } from '@/stores/accountSlice';
import { useAppDispatch, useAppSelector } from '@/stores/hooks';

import { showErrorToast } from './toasts';
import { useCurrentUser } from './useCurrentUser';

export function useActiveRole() {
  const dispatch = useAppDispatch();
  const activeRole = useAppSelector(selectActiveRole);
  const { roles } = useCurrentUser();
  const [updateMe] = useUpdateMeMutation();

  /** Changes the tab set at once. The first switch to a role also adds it to the account. */
  function switchRole(role: Role): void {
    dispatch(roleSwitched(role));
    if (!roles.includes(role)) {
      updateMe({ profileUpdate: { roles: [...roles, role] } })
        .unwrap()
        .catch(showErrorToast);
    }
  }

  return { activeRole, switchRole };
}

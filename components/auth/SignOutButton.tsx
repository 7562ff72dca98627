import { IconButton } from '@/components/ui';
import { profileStrings } from '@/constants/strings/account';
import { useAppDispatch } from '@/stores/hooks';
import { signOut } from '@/stores/sessionActions';

/** The way out of a screen that comes before the tabs, and so has no Profile to sign out from. */
export function SignOutButton() {
  const dispatch = useAppDispatch();
  return (
    <IconButton
      icon="logout"
      variant="header"
      label={profileStrings.signOut}
      onPress={() => dispatch(signOut())}
    />
  );
}

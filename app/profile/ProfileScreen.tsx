import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { SuperOwnerProgressCard } from '@/components/earnings/SuperOwnerProgressCard';
import { AccountNotices } from '@/components/profile/AccountNotices';
import { ProfileMenu } from '@/components/profile/ProfileMenu';
import {
  Avatar,
  ConfirmSheet,
  IconButton,
  Screen,
  ScrollBody,
  SegmentedControl,
  TabHeader,
} from '@/components/ui';
import { profileStrings } from '@/constants/strings/account';
import { appStrings } from '@/constants/strings/app';
import { useActiveRole } from '@/hooks/useActiveRole';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useGetMeQuery } from '@/services/api/account';
import { useAppDispatch } from '@/stores/hooks';
import { signOut } from '@/stores/sessionActions';

const ROLE_OPTIONS = (['renter', 'owner'] as const).map((value) => ({
  value,
  label: profileStrings.roles[value],
}));

export function ProfileScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const { refetch } = useGetMeQuery();
  const { activeRole, switchRole } = useActiveRole();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  const name = user.fullName ?? appStrings.tabs.Profile;
  const formatMembership = user.verified
    ? profileStrings.verifiedSince
    : profileStrings.memberSince;
  const canSwitchRole = !user.suspended || user.roles.includes('owner');

  const header = (
    <TabHeader
      title={name}
      subtitle={formatMembership(new Date(user.createdAt).getFullYear())}
      left={<Avatar name={name} url={user.avatarUrl} size={64} hasRing />}
      right={
        !user.suspended && (
          <IconButton
            icon="pencil-outline"
            variant="header"
            label={profileStrings.edit}
            onPress={() => navigation.navigate('EditProfile')}
          />
        )
      }
    >
      {canSwitchRole && (
        <SegmentedControl
          label={profileStrings.roleLabel}
          options={ROLE_OPTIONS}
          value={activeRole}
          onChange={switchRole}
        />
      )}
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <ScrollBody onRefresh={refetch}>
        <AccountNotices user={user} />
        {activeRole === 'owner' && !user.suspended && <SuperOwnerProgressCard />}
        <ProfileMenu user={user} onSignOut={() => setIsConfirmingSignOut(true)} />
      </ScrollBody>
      <ConfirmSheet
        isOpen={isConfirmingSignOut}
        onClose={() => setIsConfirmingSignOut(false)}
        title={profileStrings.signOutTitle}
        message={profileStrings.signOutMessage}
        confirmLabel={profileStrings.signOut}
        onConfirm={() => dispatch(signOut())}
      />
    </Screen>
  );
}

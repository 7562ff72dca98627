import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/ui';
import { profileStrings } from '@/constants/strings/account';
import type { Me } from '@/services/api/generated';

/** Whatever limits the account at present, each with the way to resolve it. */
export function AccountNotices({ user }: { user: Me }) {
  const navigation = useNavigation();
  return (
    <>
      {user.suspended && (
        <Notice
          tone="error"
          title={profileStrings.suspendedTitle}
          message={profileStrings.suspendedMessage}
        />
      )}
      {user.licenceStatus === 'rejected' && !user.suspended && (
        <Notice
          tone="error"
          message={profileStrings.licenceRejected}
          action={{
            label: profileStrings.addNewLicence,
            onPress: () => navigation.navigate('Licences'),
          }}
        />
      )}
      {user.deletionRequestedAt !== null && (
        <Notice
          tone="waiting"
          message={profileStrings.deletionRequested}
          action={{
            label: profileStrings.reviewDeletion,
            onPress: () => navigation.navigate('DeleteData'),
          }}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';

import { MenuCard, MenuRow } from '@/components/ui';
import { licenceStrings, profileStrings } from '@/constants/strings/account';
import { legalDocuments } from '@/constants/strings/legal';
import type { Me } from '@/services/api/generated';

export function ProfileMenu({ user, onSignOut }: { user: Me; onSignOut: () => void }) {
  const { navigate } = useNavigation();
  return (
    <>
      {!user.suspended && (
        <MenuCard>
          <MenuRow
            icon="card-account-details-outline"
            label={licenceStrings.title}
            value={licenceStrings.statuses[user.licenceStatus]}
            onPress={() => navigate('Licences')}
          />
          <MenuRow
            icon="heart-outline"
            label={profileStrings.savedListings}
            onPress={() => navigate('SavedListings')}
          />
          <MenuRow
            icon="star-outline"
            label={profileStrings.publicProfile}
            onPress={() => navigate('UserProfile', { userId: user.id })}
          />
          <MenuRow
            icon="bell-outline"
            label={profileStrings.notificationSettings}
            onPress={() => navigate('NotificationSettings')}
          />
          <MenuRow
            icon="account-cancel-outline"
            label={profileStrings.blockedUsers}
            onPress={() => navigate('BlockedUsers')}
          />
        </MenuCard>
      )}
      <MenuCard>
        <MenuRow
          icon="file-document-outline"
          label={legalDocuments.terms.title}
          onPress={() => navigate('Legal', { document: 'terms' })}
        />
        <MenuRow
          icon="shield-lock-outline"
          label={legalDocuments.privacy.title}
          onPress={() => navigate('Legal', { document: 'privacy' })}
        />
        <MenuRow
          icon="tray-arrow-down"
          label={profileStrings.downloadData}
          onPress={() => navigate('DownloadData')}
        />
        <MenuRow
          icon="delete-outline"
          label={profileStrings.deleteData}
          isDestructive
          onPress={() => navigate('DeleteData')}
        />
        <MenuRow icon="logout" label={profileStrings.signOut} onPress={onSignOut} />
      </MenuCard>
    </>
  );
}

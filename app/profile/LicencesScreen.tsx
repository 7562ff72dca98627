import { LicenceCard } from '@/components/profile/LicenceCard';
import { RemoveBoatingLicenceButton } from '@/components/profile/RemoveBoatingLicenceButton';
import { BackHeader, Notice, Screen, ScrollBody } from '@/components/ui';
import { licenceStrings } from '@/constants/strings/account';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useGetMeQuery } from '@/services/api/account';

export function LicencesScreen() {
  const user = useCurrentUser();
  const { refetch } = useGetMeQuery();
  return (
    <Screen header={<BackHeader title={licenceStrings.title} />}>
      <ScrollBody onRefresh={refetch}>
        <Notice tone="info" icon="shield-lock-outline" message={licenceStrings.privacy} />
        <LicenceCard
          kind="driving"
          status={user.licenceStatus}
          rejectionReason={user.licenceRejectionReason}
        />
        <LicenceCard
          kind="boating"
          status={user.boatLicenceStatus}
          rejectionReason={user.boatLicenceRejectionReason}
        >
          {user.boatLicenceUrl !== null && <RemoveBoatingLicenceButton />}
        </LicenceCard>
      </ScrollBody>
    </Screen>
  );
}

import { usePhotoUploads } from '@/hooks/form/usePhotoUploads';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useUpdateMeMutation } from '@/services/api/account';

import { LicencePhotoField, type LicenceKind } from './LicencePhotoField';

/** Shows the licence on file, and saves a new photo to the profile as soon as it is uploaded. */
export function LicenceUpload({ kind }: { kind: LicenceKind }) {
  const user = useCurrentUser();
  const [updateMe] = useUpdateMeMutation();
  const isDriving = kind === 'driving';
  const uploads = usePhotoUploads({
    purpose: 'licence',
    maxCount: 1,
    saveImage: (imageId) =>
      updateMe({
        profileUpdate: isDriving ? { licenceImageId: imageId } : { boatLicenceImageId: imageId },
      }).unwrap(),
  });

  const savedUrl = isDriving ? user.licenceUrl : user.boatLicenceUrl;
  return <LicencePhotoField kind={kind} uploads={uploads} savedUrl={savedUrl} />;
}

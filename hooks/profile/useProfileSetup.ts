import { profileFormStrings } from '@/constants/strings/account';
import { usePhotoUploads } from '@/hooks/form/usePhotoUploads';

import { useProfileForm } from './useProfileForm';

export function useProfileSetup() {
  const { form, saveProfile } = useProfileForm();
  const drivingLicence = usePhotoUploads({ purpose: 'licence', maxCount: 1 });
  const boatingLicence = usePhotoUploads({ purpose: 'licence', maxCount: 1 });

  const submit = form.handleSubmit(async (values) => {
    if (
      [drivingLicence, boatingLicence].some((licence) => licence.isUploading || licence.hasFailed)
    ) {
      form.setError('root', { message: profileFormStrings.uploadsUnfinished });
      return;
    }
    // Without a licence the details are still sent, so that an underage user is refused before
    // photographing one. The profile stays incomplete until the licence is added.
    await saveProfile({
      ...values,
      licenceImageId: drivingLicence.imageIds[0],
      boatLicenceImageId: boatingLicence.imageIds[0],
    });
  });

  const isLicenceMissing = form.formState.isSubmitted && drivingLicence.photos.length === 0;
  return {
    form,
    drivingLicence,
    boatingLicence,
    licenceError: isLicenceMissing ? profileFormStrings.licenceRequired : undefined,
    submit,
  };
}

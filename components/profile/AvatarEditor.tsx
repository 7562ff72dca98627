import { StyleSheet } from 'react-native';

import { Avatar, Button, Column, FieldError, Row } from '@/components/ui';
import { profileFormStrings } from '@/constants/strings/account';
import { commonStrings } from '@/constants/strings/common';
import { usePhotoUploads } from '@/hooks/form/usePhotoUploads';
import { showErrorToast } from '@/hooks/toasts';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useUpdateMeMutation } from '@/services/api/account';

/** Saves each change at once, independently of the form around it. */
export function AvatarEditor() {
  const { fullName, avatarUrl } = useCurrentUser();
  const [updateMe] = useUpdateMeMutation();
  const saveImage = (avatarImageId: string | null) =>
    updateMe({ profileUpdate: { avatarImageId } }).unwrap();
  const uploads = usePhotoUploads({ purpose: 'avatar', maxCount: 1, saveImage });
  const failedPhoto = uploads.photos.find((photo) => photo.status === 'failed');

  return (
    <Column gap="xs" style={styles.editor}>
      <Avatar name={fullName ?? ''} url={avatarUrl} size={96} hasRing />
      <Row justify="center" gap="none" wrap>
        <Button
          variant="text"
          size="small"
          label={avatarUrl ? profileFormStrings.changeAvatar : profileFormStrings.addAvatar}
          loading={uploads.isUploading}
          onPress={() => uploads.pickPhotos()}
        />
        {avatarUrl !== null && (
          <Button
            variant="destructive"
            size="small"
            label={profileFormStrings.removeAvatar}
            onPress={() => saveImage(null).catch(showErrorToast)}
          />
        )}
        {failedPhoto && (
          <Button
            variant="text"
            size="small"
            label={commonStrings.retry}
            onPress={() => uploads.retryPhoto(failedPhoto.key)}
          />
        )}
      </Row>
      <FieldError message={failedPhoto?.errorMessage ?? undefined} />
    </Column>
  );
}

const styles = StyleSheet.create({ editor: { alignItems: 'center' } });

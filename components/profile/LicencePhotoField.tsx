import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  FieldError,
  ImageViewer,
  PhotoTile,
  Row,
  UploadArea,
} from '@/components/ui';
import { licenceStrings } from '@/constants/strings/account';
import type { PhotoUploads } from '@/hooks/form/usePhotoUploads';

export type LicenceKind = keyof typeof licenceStrings.names;

/** The proportions of an ID-1 card. */
const LICENCE_ASPECT_RATIO = 85.6 / 54;

interface LicencePhotoFieldProps {
  kind: LicenceKind;
  uploads: PhotoUploads;
  /** The photo on file. It is shown except while a new one is uploading or has failed. */
  savedUrl?: string | null;
  error?: string;
}

export function LicencePhotoField({ kind, uploads, savedUrl, error }: LicencePhotoFieldProps) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [upload] = uploads.photos;
  const isSaved = savedUrl !== undefined && upload?.status === 'uploaded';
  const photo = isSaved ? undefined : upload;
  const url = photo?.uri ?? savedUrl;

  return (
    <Column gap="xs">
      {url ? (
        <PhotoTile
          url={url}
          label={licenceStrings.names[kind]}
          status={photo?.status}
          progress={photo?.progress}
          onPress={() => setIsViewerOpen(true)}
          onRetry={photo && (() => uploads.retryPhoto(photo.key))}
          onRemove={photo && (() => uploads.removePhoto(photo.key))}
          style={styles.photo}
        />
      ) : (
        <UploadArea
          label={licenceStrings.add[kind]}
          hint={licenceStrings.hints[kind]}
          loading={uploads.isPicking}
          icon={kind === 'driving' ? 'card-account-details-outline' : 'sail-boat'}
          onPress={() => uploads.pickPhotos('library')}
          style={styles.uploadArea}
        />
      )}
      <FieldError message={photo?.errorMessage ?? error} />
      <Row justify="center" gap="none" wrap>
        <Button
          variant="text"
          size="small"
          icon="camera-outline"
          label={licenceStrings.takePhoto}
          onPress={() => uploads.pickPhotos('camera')}
        />
        {url ? (
          <Button
            variant="text"
            size="small"
            icon="image-outline"
            label={licenceStrings.replace}
            onPress={() => uploads.pickPhotos('library')}
          />
        ) : null}
      </Row>
      <ImageViewer
        urls={url ? [url] : []}
        index={isViewerOpen ? 0 : null}
        onClose={() => setIsViewerOpen(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: LICENCE_ASPECT_RATIO },
  uploadArea: { minHeight: 104 },
});

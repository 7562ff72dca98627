import { useState } from 'react';

import { usePhotoUploads, type PhotoUpload } from '@/hooks/form/usePhotoUploads';
import type { PhotoAngle } from '@/services/api/generated';
import type { LocalFile } from '@/services/device/types';

const MAX_PHOTO_COUNT = 24;
const MAX_OTHER_PHOTO_COUNT = 12;

export interface AnglePhoto extends PhotoUpload {
  angle: PhotoAngle;
}

/** One photo for each guided angle, which a retake replaces, and several with the angle `other`. */
export function useHandoverPhotos() {
  const uploads = usePhotoUploads({ purpose: 'inspection', maxCount: MAX_PHOTO_COUNT });
  const [anglesByKey, setAnglesByKey] = useState<Record<string, PhotoAngle>>({});
  const photos = uploads.photos.map((photo): AnglePhoto => ({
    ...photo,
    angle: anglesByKey[photo.key] ?? 'other',
  }));
  const otherPhotos = photos.filter((photo) => photo.angle === 'other');

  function findPhoto(angle: PhotoAngle): AnglePhoto | undefined {
    return angle === 'other' ? undefined : photos.find((photo) => photo.angle === angle);
  }

  function addPhoto(angle: PhotoAngle, file: LocalFile): void {
    const replacedPhoto = findPhoto(angle);
    if (replacedPhoto) uploads.removePhoto(replacedPhoto.key);
    const [key] = uploads.addPhotos([file]);
    if (key) setAnglesByKey((current) => ({ ...current, [key]: angle }));
  }

  return {
    ...uploads,
    photos,
    otherPhotos,
    canAddOtherPhoto: otherPhotos.length < MAX_OTHER_PHOTO_COUNT,
    findPhoto,
    addPhoto,
  };
}

export type HandoverPhotos = ReturnType<typeof useHandoverPhotos>;

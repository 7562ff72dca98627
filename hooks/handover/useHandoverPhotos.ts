import { usePhotoUploads, type PhotoUpload } from '@/hooks/form/usePhotoUploads';
import type { PhotoAngle } from '@/services/api/generated';
import type { LocalFile } from '@/services/device/types';

const MAX_ANGLE_PHOTO_COUNT = 24;
const MAX_OTHER_PHOTO_COUNT = 12;
const MAX_DAMAGE_PHOTO_COUNT = 10;

export type PhotoSubject = PhotoAngle | 'damage';

export interface AnglePhoto extends PhotoUpload {
  angle: PhotoAngle;
}

/** One photo for each guided angle, which a retake replaces, and several of `other` and of `damage`. */
export function useHandoverPhotos(draftId: string) {
  const uploads = usePhotoUploads({
    purpose: 'inspection',
    maxCount: MAX_ANGLE_PHOTO_COUNT + MAX_DAMAGE_PHOTO_COUNT,
    draftId,
  });
  const damagePhotos = uploads.photos.filter(({ tag }) => tag === 'damage');
  const anglePhotos = uploads.photos
    .filter(({ tag }) => tag !== 'damage')
    .map((photo): AnglePhoto => ({ ...photo, angle: photo.tag as PhotoAngle }));
  const otherPhotos = anglePhotos.filter(({ angle }) => angle === 'other');

  function findPhoto(subject: PhotoSubject): AnglePhoto | undefined {
    return subject === 'other' ? undefined : anglePhotos.find(({ angle }) => angle === subject);
  }

  /** Returns the key of the photo, unless the list is full. */
  function addPhoto(subject: PhotoSubject, file: LocalFile): string | undefined {
    const replacedPhoto = findPhoto(subject);
    if (replacedPhoto) uploads.removePhoto(replacedPhoto.key);
    return uploads.addPhotos([file], subject)[0];
  }

  return {
    anglePhotos,
    otherPhotos,
    damagePhotos,
    canAddOtherPhoto: otherPhotos.length < MAX_OTHER_PHOTO_COUNT,
    canAddDamagePhoto: damagePhotos.length < MAX_DAMAGE_PHOTO_COUNT,
    isEmpty: uploads.photos.length === 0,
    isUploading: uploads.isUploading,
    hasFailed: uploads.hasFailed,
    findPhoto,
    addPhoto,
    retryPhoto: uploads.retryPhoto,
    removePhoto: uploads.removePhoto,
  };
}

export type HandoverPhotos = ReturnType<typeof useHandoverPhotos>;

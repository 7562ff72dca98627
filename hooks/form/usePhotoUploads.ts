import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { deviceStrings } from '@/constants/strings/device';
import { useDeviceErrorToast } from '@/hooks/useDeviceErrorToast';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { getErrorMessage } from '@/services/api/errors';
import type { ImagePurpose, UploadedImage } from '@/services/api/generated';
import { useUploadPhotoMutation } from '@/services/api/images';
import type { LocalFile, PhotoSource } from '@/services/device/types';
import { addDraftPhoto, removeDraftPhoto } from '@/stores/formDraftActions';
import { draftPhotoChanged, selectFormDraft, type DraftPhoto } from '@/stores/formDraftsSlice';
import { useAppStore } from '@/stores/hooks';

export interface PhotoUpload {
  key: string;
  /** A local URI, or the server-relative URL of an initial photo. */
  uri: string;
  /** The value that the photo was added with, such as its angle. */
  tag?: string;
  status: 'uploading' | 'uploaded' | 'failed';
  /** From 0 to 1. */
  progress: number;
  imageId: string | null;
  errorMessage: string | null;
}

interface PhotoUploadOptions {
  purpose: ImagePurpose;
  /** With a `maxCount` of 1, a new photo replaces the current one. */
  maxCount: number;
  initialPhotos?: UploadedImage[];
  /** Keeps the added photos in this form draft, from which they are restored after a restart. */
  draftId?: string;
  /** Runs after each upload. If it rejects, the photo fails and can be retried. */
  saveImage?: (imageId: string) => Promise<unknown>;
}

const UPLOADING = { status: 'uploading', progress: 0, imageId: null, errorMessage: null } as const;

function toUploadedPhoto({ id, url }: UploadedImage): PhotoUpload {
  return { key: id, uri: url, status: 'uploaded', progress: 1, imageId: id, errorMessage: null };
}

function toUploadingPhoto({ key, file, tag }: DraftPhoto): PhotoUpload {
  return { ...UPLOADING, key, uri: file.uri, tag };
}

/** An ordered list of photos, each of which uploads, fails and is retried on its own. */
export function usePhotoUploads({
  purpose,
  maxCount,
  initialPhotos = [],
  draftId,
  saveImage,
}: PhotoUploadOptions) {
  const device = useDeviceServices();
  const showDeviceError = useDeviceErrorToast();
  const [uploadPhoto] = useUploadPhotoMutation();
  const store = useAppStore();
  const [draftPhotos] = useState(
    () => (draftId && selectFormDraft(store.getState(), draftId)?.photos) || [],
  );
  const isInitialPhoto = ({ imageId }: DraftPhoto) =>
    initialPhotos.some(({ id }) => id === imageId);
  const [photos, setPhotos] = useState(() => [
    ...initialPhotos.map(toUploadedPhoto),
    ...draftPhotos.filter((photo) => !isInitialPhoto(photo)).map(toUploadingPhoto),
  ]);
  // Resizing twenty photos takes a phone many seconds after its picker has closed.
  const [isPicking, setIsPicking] = useState(false);
  const filesByKey = useRef(new Map<string, LocalFile>());
  const uploadQueue = useRef(Promise.resolve());

  const isSinglePhoto = maxCount === 1;
  const remainingCount = isSinglePhoto ? 1 : Math.max(0, maxCount - photos.length);

  function updatePhoto(key: string, changes: Partial<PhotoUpload>): void {
    setPhotos((current) =>
      current.map((photo) => (photo.key === key ? { ...photo, ...changes } : photo)),
    );
  }

  async function upload(key: string): Promise<void> {
    const file = filesByKey.current.get(key);
    if (!file) return;
    try {
      const onProgress = (progress: number) => updatePhoto(key, { progress });
      const image = await uploadPhoto({ file, purpose, onProgress }).unwrap();
      if (filesByKey.current.has(key)) await saveImage?.(image.id);
      if (draftId)
        store.dispatch(draftPhotoChanged({ draftId, key, changes: { imageId: image.id } }));
      updatePhoto(key, { status: 'uploaded', progress: 1, imageId: image.id });
    } catch (error) {
      updatePhoto(key, { status: 'failed', errorMessage: getErrorMessage(error) });
    }
  }

  // One at a time: on a weak signal, parallel uploads share the bandwidth and all time out.
  function enqueueUpload(key: string): void {
    uploadQueue.current = uploadQueue.current.then(() => upload(key));
  }

  function removeFromDraft(key: string): void {
    if (draftId) store.dispatch(removeDraftPhoto(draftId, key));
  }

  function startUpload({ key, file }: DraftPhoto): void {
    filesByKey.current.set(key, file);
    enqueueUpload(key);
  }

  // An uploaded photo is uploaded again, because the server deletes an unused image after a day.
  const resumeUpload = useEffectEvent((photo: DraftPhoto) =>
    isInitialPhoto(photo) ? removeFromDraft(photo.key) : startUpload(photo),
  );
  useEffect(() => draftPhotos.forEach((photo) => resumeUpload(photo)), [draftPhotos]);

  /** Returns the keys of the added photos. Files beyond `maxCount` are dropped. */
  function addPhotos(files: LocalFile[], tag?: string): string[] {
    const added = files.slice(0, remainingCount).map((file): PhotoUpload => {
      const photo = { key: randomUUID(), file, tag };
      if (draftId) void store.dispatch(addDraftPhoto(draftId, photo));
      startUpload(photo);
      return toUploadingPhoto(photo);
    });
    setPhotos((current) => (isSinglePhoto && added.length > 0 ? added : [...current, ...added]));
    return added.map((photo) => photo.key);
  }

  async function pickPhotos(source: PhotoSource = 'library'): Promise<void> {
    if (remainingCount === 0) return;
    setIsPicking(true);
    try {
      addPhotos(await device.photos.pickPhotos({ source, limit: remainingCount }));
    } catch (error) {
      showDeviceError(error, deviceStrings.unreadablePhoto);
    }
    setIsPicking(false);
  }

  function retryPhoto(key: string): void {
    updatePhoto(key, UPLOADING);
    enqueueUpload(key);
  }

  function removePhoto(key: string): void {
    filesByKey.current.delete(key);
    removeFromDraft(key);
    setPhotos((current) => current.filter((photo) => photo.key !== key));
  }

  function movePhoto(key: string, index: number): void {
    setPhotos((current) => {
      const others = current.filter((photo) => photo.key !== key);
      const moved = current.filter((photo) => photo.key === key);
      return [...others.slice(0, index), ...moved, ...others.slice(index)];
    });
  }

  return {
    photos,
    /** The uploaded photos only, in display order. */
    imageIds: photos.flatMap((photo) => photo.imageId ?? []),
    isPicking,
    isUploading: isPicking || photos.some((photo) => photo.status === 'uploading'),
    hasFailed: photos.some((photo) => photo.status === 'failed'),
    pickPhotos,
    addPhotos,
    retryPhoto,
    removePhoto,
    movePhoto,
  };
}

export type PhotoUploads = ReturnType<typeof usePhotoUploads>;

import { useState } from 'react';

import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import type { PhotoAngle } from '@/services/api/generated';
import type { LocalFile } from '@/services/device/types';

import type { HandoverPhotos, PhotoSubject } from './useHandoverPhotos';

interface HandoverCameraOptions {
  angles: PhotoAngle[];
  photos: HandoverPhotos;
  onDamagePhoto: (file: LocalFile) => void;
}

/** Leads the camera through the angles that have no photo yet. `subject` is null while it is closed. */
export function useHandoverCamera({ angles, photos, onDamagePhoto }: HandoverCameraOptions) {
  const device = useDeviceServices();
  const [subject, setSubject] = useState<PhotoSubject | null>(null);
  const [isDenied, setIsDenied] = useState(false);

  async function open(firstSubject: PhotoSubject): Promise<void> {
    const isGranted = await device.camera.requestPermission();
    setIsDenied(!isGranted);
    if (isGranted) setSubject(firstSubject);
  }

  function advance(): void {
    const index = angles.findIndex((angle) => angle === subject);
    const laterAngles = index === -1 ? [] : angles.slice(index + 1);
    setSubject(laterAngles.find((angle) => !photos.findPhoto(angle)) ?? null);
  }

  function savePhoto(file: LocalFile): void {
    if (subject === 'damage') onDamagePhoto(file);
    else if (subject) photos.addPhoto(subject, file);
    advance();
  }

  return {
    subject,
    isDenied,
    open,
    select: setSubject,
    close: () => setSubject(null),
    advance,
    savePhoto,
  };
}

export type HandoverCameraState = ReturnType<typeof useHandoverCamera>;

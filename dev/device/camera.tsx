import { Asset } from 'expo-asset';
import { Image } from 'expo-image';
import { useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PermissionDeniedError } from '@/services/device/permissions';
import { photoService } from '@/services/device/photos';
import { resizePhoto } from '@/services/device/resizePhoto';
import type { CameraPreviewProps, CameraService, PhotoService } from '@/services/device/types';

import firstScene from '../assets/camera-1.jpg';
import secondScene from '../assets/camera-2.jpg';
import thirdScene from '../assets/camera-3.jpg';
import fourthScene from '../assets/camera-4.jpg';
import { getFlag } from '../settings';

const SCENES = [firstScene, secondScene, thirdScene, fourthScene];

/** Shows a car, and moves to its next side after each photo. */
function ScenePreview({ ref, style }: CameraPreviewProps) {
  const [photoCount, setPhotoCount] = useState(0);
  const { uri } = Asset.fromModule(SCENES[photoCount % SCENES.length] ?? firstScene);

  useImperativeHandle(ref, () => ({
    takePhoto() {
      setPhotoCount((count) => count + 1);
      return resizePhoto(uri);
    },
  }));

  return (
    <View style={style}>
      <Image source={{ uri }} accessibilityLabel="Camera preview" style={StyleSheet.absoluteFill} />
    </View>
  );
}

export const sceneCameraService: CameraService = {
  requestPermission: async () => !getFlag('isCameraDenied'),
  Preview: ScenePreview,
};

/** The product's picker and resizer both run in a browser; only the refusal is simulated. */
export const browserPhotoService: PhotoService = {
  async pickPhotos(options) {
    if (options.source === 'camera' && getFlag('isCameraDenied')) {
      throw new PermissionDeniedError('camera');
    }
    return photoService.pickPhotos(options);
  },
};

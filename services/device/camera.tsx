import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState } from 'react';

import { resizePhoto } from './resizePhoto';
import type { CameraPreviewProps, CameraService } from './types';

function CameraPreview({ ref, style }: CameraPreviewProps) {
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!isReady || !cameraRef.current) throw new Error('The camera is not ready');
      const picture = await cameraRef.current.takePictureAsync();
      return resizePhoto(picture.uri);
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      onCameraReady={() => setIsReady(true)}
    />
  );
}

export const cameraService: CameraService = {
  async requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted;
  },
  Preview: CameraPreview,
};

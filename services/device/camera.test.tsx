import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';

import { cameraService } from './camera';
import type { CameraPreviewHandle } from './types';

jest.mock('expo-camera', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({ uri: 'file:///raw.jpg' }),
    }));
    return createElement('CameraView', { ...props, testID: 'camera' });
  }
  return { Camera: { requestCameraPermissionsAsync: jest.fn() }, CameraView };
});
jest.mock('./resizePhoto', () => ({
  resizePhoto: async (uri: string) => ({ uri: `${uri}?resized` }),
}));

function renderPreview() {
  const ref = createRef<CameraPreviewHandle>();
  render(<cameraService.Preview ref={ref} />);
  return ref;
}

test.each([true, false])('reports a permission with granted = %s', async (granted) => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted });

  expect(await cameraService.requestPermission()).toBe(granted);
});

test('resizes the picture that it takes', async () => {
  const ref = renderPreview();
  fireEvent(screen.getByTestId('camera'), 'cameraReady');

  expect(await ref.current?.takePhoto()).toEqual({ uri: 'file:///raw.jpg?resized' });
});

test('takes no picture before the camera is ready', async () => {
  const ref = renderPreview();

  await expect(ref.current?.takePhoto()).rejects.toThrow('The camera is not ready');
});

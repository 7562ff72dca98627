import { useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';

import type {
  CameraPreviewProps,
  DateTimePickerProps,
  DeviceServices,
  LocalFile,
} from '@/services/device/types';

export function buildPhoto(name = 'photo.jpg'): LocalFile {
  return { uri: `file:///cache/${name}`, name, mimeType: 'image/jpeg' };
}

/** Pick a value with `fireEvent.changeText(screen.getByLabelText('<label> picker'), value)`. */
function TextDateTimePicker({ label, value, onChange }: DateTimePickerProps) {
  return <TextInput aria-label={`${label} picker`} value={value} onChangeText={onChange} />;
}

function StillCameraPreview({ ref, style }: CameraPreviewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => buildPhoto() }));
  return <View style={style} />;
}

/** A socket that stays in the connecting state. */
function createIdleSocket(): WebSocket {
  const socket = {
    readyState: 0,
    send() {},
    close() {},
    addEventListener() {},
    removeEventListener() {},
  };
  return socket as unknown as WebSocket;
}

/** A phone on which every permission is granted. Each function is a `jest.fn`. */
export function createTestDevice(overrides: Partial<DeviceServices> = {}): DeviceServices {
  const secrets = new Map<string, string>();
  const createSubscribe = () => jest.fn(() => () => undefined);
  return {
    MapView: ({ label }) => <View accessible aria-label={label} />,
    DateTimePicker: TextDateTimePicker,
    camera: { requestPermission: jest.fn(async () => true), Preview: StillCameraPreview },
    photos: { pickPhotos: jest.fn(async () => [buildPhoto()]) },
    location: { getCurrentPosition: jest.fn(async () => ({ lat: 25.77, lng: -80.19 })) },
    secureStorage: {
      getItem: jest.fn(async (key) => secrets.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void secrets.set(key, value)),
      removeItem: jest.fn(async (key) => void secrets.delete(key)),
    },
    network: { subscribe: createSubscribe() },
    push: { register: jest.fn(async () => null), onReceive: createSubscribe() },
    localNotifications: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      show: jest.fn(async () => undefined),
      dismissAll: jest.fn(async () => undefined),
      onPress: createSubscribe(),
      getInitialLink: jest.fn(async () => null),
    },
    files: {
      createUploadPart: jest.fn(async (file) => file.name as unknown as Blob),
      copyToDurableStorage: jest.fn(async (file) => ({
        ...file,
        uri: `file:///documents/${file.name}`,
      })),
      resolveUri: jest.fn((storedUri) => storedUri),
      deleteDurableFile: jest.fn(async () => undefined),
      clearDurableStorage: jest.fn(async () => undefined),
      pickDocument: jest.fn(async () => null),
      shareFile: jest.fn(async () => undefined),
    },
    createWebSocket: jest.fn(createIdleSocket),
    openSettings: jest.fn(async () => undefined),
    ...overrides,
  };
}

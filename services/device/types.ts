import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { MapViewProps } from './map';

export type Unsubscribe = () => void;

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, without a time zone. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (value: string) => void;
  /** Called when a picker that is a dialog closes. An inline picker stays until it is unmounted. */
  onClose: () => void;
}

export interface CameraPreviewHandle {
  /** Resolves to a JPEG of at most 1600 px on its long side. */
  takePhoto(): Promise<LocalFile>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraPreviewHandle>;
  style?: StyleProp<ViewStyle>;
}

export interface CameraService {
  requestPermission(): Promise<boolean>;
  Preview: ComponentType<CameraPreviewProps>;
}

export type PhotoSource = 'library' | 'camera';

export interface PhotoService {
  /**
   * Resolves to JPEGs of at most 1600 px on their long side, or to none if the user cancels.
   * @throws PermissionDeniedError
   */
  pickPhotos(options: { source: PhotoSource; limit: number }): Promise<LocalFile[]>;
}

export interface LocationService {
  /** @throws PermissionDeniedError */
  getCurrentPosition(): Promise<{ lat: number; lng: number }>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkService {
  /** Reports the current state, then each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface DeviceNotification {
  title: string;
  body: string;
  /** An app path such as `trips/<id>`. */
  link: string;
}

export interface PushService {
  /** Resolves to the push token, or to null if registration is refused or unavailable. */
  register(): Promise<string | null>;
  onReceive(listener: (notification: DeviceNotification) => void): Unsubscribe;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces a displayed notification that has the same `link`. */
  show(notification: DeviceNotification): Promise<void>;
  dismissAll(): Promise<void>;
  onPress(listener: (link: string) => void): Unsubscribe;
  /** The link of the notification whose press launched the app. */
  getInitialLink(): Promise<string | null>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FileService {
  /** The value that this platform's `FormData` uploads as the contents of `file`. */
  createUploadPart(file: LocalFile): Promise<Blob>;
  /** Copies a file out of the cache directory, which the system may empty at any time. */
  copyToDurableStorage(file: LocalFile): Promise<LocalFile>;
  /** The current URI of a file whose URI was stored, perhaps before an update of the app. */
  resolveUri(storedUri: string): string;
  deleteDurableFile(file: LocalFile): Promise<void>;
  /** Deletes the durable files and the image cache, which holds private photos too. */
  clearDurableStorage(): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<LocalFile | null>;
  shareFile(file: SharedFile): Promise<void>;
}

/** Everything that differs off the phone. Each entry point passes its own to `<App>`. */
export interface DeviceServices {
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  camera: CameraService;
  photos: PhotoService;
  location: LocationService;
  secureStorage: SecureStorage;
  network: NetworkService;
  push: PushService;
  localNotifications: LocalNotificationService;
  files: FileService;
  createWebSocket(url: string, token: string): WebSocket;
  openSettings(): Promise<void>;
}

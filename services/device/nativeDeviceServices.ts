import { Linking } from 'react-native';

import { cameraService } from './camera';
import { fileService } from './files';
import { createLocalNotificationService } from './localNotifications';
import { locationService } from './location';
import { createMapboxMapView } from './MapboxMapView';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { networkService } from './network';
import { photoService } from './photos';
import { unavailablePushService } from './push';
import { secureStorage } from './secureStorage';
import type { AppSettings } from './settings';
import type { DeviceServices } from './types';
import { createWebSocket } from './webSocket';

export function createNativeDeviceServices(settings: AppSettings): DeviceServices {
  return {
    MapView: createMapboxMapView({
      accessToken: settings.mapboxToken,
      hasGoogleMapsKey: settings.hasGoogleMapsApiKey,
    }),
    DateTimePicker: NativeDateTimePicker,
    camera: cameraService,
    photos: photoService,
    location: locationService,
    secureStorage,
    network: networkService,
    push: unavailablePushService,
    localNotifications: createLocalNotificationService(),
    files: fileService,
    createWebSocket,
    openSettings: () => Linking.openSettings(),
  };
}

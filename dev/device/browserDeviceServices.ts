import { toast } from 'sonner-native';

import { PermissionDeniedError } from '@/services/device/permissions';
import type { DeviceServices } from '@/services/device/types';

import { CoastlineMapView } from '../map/CoastlineMapView';
import { DEV_STORAGE_PREFIX, getFlag } from '../settings';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserPhotoService, sceneCameraService } from './camera';
import { browserFileService } from './files';
import { browserNetworkService, createBrowserWebSocket } from './network';
import { bannerNotificationService, fakePushService } from './notifications';

const DOWNTOWN_MIAMI = { lat: 25.7743, lng: -80.1937 };

export const browserDeviceServices: DeviceServices = {
  MapView: CoastlineMapView,
  DateTimePicker: BrowserDateTimePicker,
  camera: sceneCameraService,
  photos: browserPhotoService,
  location: {
    async getCurrentPosition() {
      if (getFlag('isLocationDenied')) throw new PermissionDeniedError('location');
      return DOWNTOWN_MIAMI;
    },
  },
  secureStorage: {
    getItem: async (key) => localStorage.getItem(DEV_STORAGE_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(DEV_STORAGE_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(DEV_STORAGE_PREFIX + key),
  },
  network: browserNetworkService,
  push: fakePushService,
  localNotifications: bannerNotificationService,
  files: browserFileService,
  createWebSocket: createBrowserWebSocket,
  openSettings: async () =>
    void toast('A phone opens its Settings here. Use the dev tools instead.'),
};

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createNativeDeviceServices } from '@/services/device/nativeDeviceServices';
import { readAppSettings } from '@/services/device/settings';

const settings = readAppSettings();
const device = createNativeDeviceServices(settings);

registerRootComponent(() => createElement(App, { apiUrl: settings.apiUrl, device }));

import { registerRootComponent } from 'expo';

import { App } from '@/app/App';

import './browser.css';
import { browserDeviceServices } from './device/browserDeviceServices';
import { DevOverlay } from './overlay/DevOverlay';
import { NotificationBanner } from './overlay/NotificationBanner';
import { getApiUrl } from './settings';

function DevApp() {
  return (
    <App apiUrl={getApiUrl()} device={browserDeviceServices}>
      <DevOverlay />
      <NotificationBanner />
    </App>
  );
}

registerRootComponent(DevApp);

import { createContext, use } from 'react';

import type { DeviceServices } from '@/services/device/types';

const DeviceServicesContext = createContext<DeviceServices | null>(null);

export const DeviceServicesProvider = DeviceServicesContext.Provider;

export function useDeviceServices(): DeviceServices {
  const device = use(DeviceServicesContext);
  if (!device) throw new Error('useDeviceServices must be called inside DeviceServicesProvider');
  return device;
}

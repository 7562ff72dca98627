import type { PushService } from './types';

/**
 * The service for a build without a push vendor: it has no token, so the server sends no push.
 * To add a vendor, implement `PushService` over its SDK and name it in `nativeDeviceServices.ts`.
 */
export const unavailablePushService: PushService = {
  register: () => Promise.resolve(null),
  onReceive: () => () => undefined,
};

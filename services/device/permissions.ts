export type DevicePermission = 'camera' | 'location';

export class PermissionDeniedError extends Error {
  readonly permission: DevicePermission;

  constructor(permission: DevicePermission) {
    super(`The ${permission} permission is denied`);
    this.name = 'PermissionDeniedError';
    this.permission = permission;
  }
}

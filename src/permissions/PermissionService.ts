export const PERMISSION_NAMES = ['microphone', 'camera', 'speech', 'notifications'] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** A permission that the platform does not require is `granted`. */
export type PermissionService = {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  openSystemSettings: () => Promise<void>;
};

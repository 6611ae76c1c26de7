import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../../src/permissions/PermissionService';

export type FakePermissionService = PermissionService & {
  statuses: Record<PermissionName, PermissionStatus>;
  /** The answer to the prompt of an `undetermined` permission. */
  promptAnswer: 'granted' | 'denied';
  settingsOpenCount: number;
};

export function createFakePermissionService(): FakePermissionService {
  const service: FakePermissionService = {
    statuses: {
      microphone: 'granted',
      camera: 'granted',
      speech: 'granted',
      notifications: 'granted',
    },
    promptAnswer: 'granted',
    settingsOpenCount: 0,
    getStatus: async (name) => service.statuses[name],
    requestPermission: async (name) => {
      if (service.statuses[name] === 'undetermined') service.statuses[name] = service.promptAnswer;
      return service.statuses[name];
    },
    openSystemSettings: async () => {
      service.settingsOpenCount++;
    },
  };
  return service;
}

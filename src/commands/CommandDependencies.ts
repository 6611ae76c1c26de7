import type { EntitlementRepository } from '../billing/loadEntitlement';
import type { Permissions } from '../permissions/startPermissions';
import type { Recording } from '../recording/startRecording';
import type { SettingsRepository } from '../settings/loadSettings';
import type { AppLifecycle } from '../utils/AppLifecycle';

export type CommandDependencies = {
  services: { createId: () => string; appLifecycle: AppLifecycle };
  settings: SettingsRepository;
  entitlement: EntitlementRepository;
  permissions: Permissions;
  recording: Recording;
};

import { createStore, type StoreApi } from 'zustand';

import type { AppLifecycle } from '../utils/AppLifecycle';

import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionService,
  type PermissionStatus,
} from './PermissionService';

type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export type Permissions = {
  store: StoreApi<PermissionStatuses>;
  /** Shows the system prompt unless the permission is granted. Resolves true when it is granted. */
  ensurePermission: (name: PermissionName) => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
};

export async function startPermissions(
  permissionService: PermissionService,
  appLifecycle: AppLifecycle,
): Promise<Permissions> {
  function readStatus(name: PermissionName): Promise<PermissionStatus> {
    // `ensurePermission` asks the system again before the permission is used.
    return permissionService.getStatus(name).catch(() => 'undetermined');
  }

  async function readStatuses(): Promise<PermissionStatuses> {
    const entries = await Promise.all(
      PERMISSION_NAMES.map(async (name) => [name, await readStatus(name)]),
    );
    return Object.fromEntries(entries);
  }

  const initialStatuses = await readStatuses();
  const store = createStore(() => initialStatuses);

  // The user can change a permission in the system settings while the app is in the background.
  appLifecycle.addStateListener(async (state) => {
    if (state === 'active') store.setState(await readStatuses());
  });

  return {
    store,
    ensurePermission: async (name) => {
      if (store.getState()[name] === 'granted') return true;
      // Android cannot show the prompt without an activity.
      const status = await permissionService.requestPermission(name).catch(() => readStatus(name));
      store.setState({ [name]: status });
      return status === 'granted';
    },
    openSystemSettings: permissionService.openSystemSettings,
  };
}

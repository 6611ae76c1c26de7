import { useStore } from 'zustand';

import { useRuntime } from '../RuntimeContext';

import type { PermissionName, PermissionStatus } from './PermissionService';

export function usePermissionStatus(name: PermissionName): PermissionStatus {
  return useStore(useRuntime().permissions.store, (statuses) => statuses[name]);
}

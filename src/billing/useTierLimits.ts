import { useStore } from 'zustand';

import { useRuntime } from '../RuntimeContext';

import { getTierLimits, type TierLimits } from './getTierLimits';

export function useTierLimits(): TierLimits {
  return useStore(useRuntime().entitlement.store, getTierLimits);
}

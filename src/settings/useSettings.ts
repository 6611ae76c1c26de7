import { useStore } from 'zustand';

import { useRuntime } from '../RuntimeContext';

import type { Settings } from './Settings';

export function useSettings(): Settings {
  return useStore(useRuntime().settings.store);
}

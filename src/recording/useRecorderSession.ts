import { useStore } from 'zustand';

import { useRuntime } from '../RuntimeContext';

import type { RecorderSession } from './RecorderSession';

/** Does not re-render as samples arrive. */
export function useRecorderSession(): RecorderSession {
  return useStore(useRuntime().recording.sessionStore);
}

import type { RecorderSession } from './RecorderSession';

export type DisplayState =
  'ready' | 'starting' | 'recording' | 'saving' | 'interrupted' | 'stopped';

/** The session's state as the screens name it. */
export function getDisplayState({ state, isStarting, hasBuffer }: RecorderSession): DisplayState {
  if (isStarting) return 'starting';
  if (state !== 'idle') return state;
  return hasBuffer ? 'stopped' : 'ready';
}

export function isCaptureActive(displayState: DisplayState): boolean {
  return displayState === 'starting' || displayState === 'recording' || displayState === 'saving';
}

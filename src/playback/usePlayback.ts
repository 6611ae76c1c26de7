import { useStore } from 'zustand';

import { useRuntime } from '../RuntimeContext';

import { selectSourceState, type PlaybackStatus, type SourceState } from './PlaybackState';

/**
 * Re-renders only when the selected value changes. `selectValue` receives the initial state while
 * `sourceId` is not loaded.
 */
export function useSourceState<Value>(
  sourceId: string,
  selectValue: (state: SourceState) => Value,
): Value {
  return useStore(useRuntime().playback.store, (state) =>
    selectValue(selectSourceState(state, sourceId)),
  );
}

export function usePlaybackStatus(sourceId: string): PlaybackStatus {
  return useSourceState(sourceId, (state) => state.status);
}

/** Rounded down to a multiple of `resolutionMs`, which limits how often the caller renders. */
export function usePlaybackPositionMs(sourceId: string, resolutionMs = 1): number {
  return useSourceState(
    sourceId,
    (state) => Math.floor(state.positionMs / resolutionMs) * resolutionMs,
  );
}

export function useIsCapturedThroughSpeaker(): boolean {
  return useStore(useRuntime().playback.store, (state) => state.isCapturedThroughSpeaker);
}

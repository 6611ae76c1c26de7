import { useStore } from 'zustand';

import { useRuntime } from '../RuntimeContext';

import type { BufferWaveform } from './LiveBuffer';

// Call these hooks in leaf components, so that a timer or a waveform re-renders only itself.

/** The saveable duration in whole seconds, at most 900. Re-renders once per second. */
export function useBufferedSec(): number {
  return useStore(useRuntime().recording.liveStore, (live) => Math.floor(live.bufferedMs / 1000));
}

/** The last 30 seconds. Re-renders ten times per second. */
export function useRecentWaveform(): BufferWaveform {
  return useStore(useRuntime().recording.liveStore, (live) => live.recent);
}

/** The whole buffer. Re-renders once per second. */
export function useOverviewWaveform(): BufferWaveform {
  return useStore(useRuntime().recording.liveStore, (live) => live.overview);
}

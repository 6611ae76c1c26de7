import { convertFramesToMs } from '../media/frameConversion';

import { getDurationMs, listOffsetMarkers, type OffsetMarker } from './buffer/BufferSnapshot';
import type { RollingBuffer } from './buffer/RollingBuffer';

const RECENT_MS = 30_000;
const OVERVIEW_INTERVAL_MS = 1000;

/** A range that ends at the newest sample. Marker offsets count from its first peak. */
export type BufferWaveform = {
  /** In the format of `media/peaks.ts`. */
  peaks: Uint8Array;
  /** The index of `peaks[0]` from the start of the buffer: a stable key for scrolling bars. */
  firstPeakIndex: number;
  durationMs: number;
  markers: readonly OffsetMarker[];
};

/** The state that changes with each microphone callback. */
export type LiveBuffer = {
  /** The saveable duration, at most 15 minutes. */
  bufferedMs: number;
  /** The duration recorded since the start of the buffer, without a limit. */
  elapsedMs: number;
  /** The last 30 seconds. */
  recent: BufferWaveform;
  /** The whole buffer. It is replaced once per second, and when the markers change. */
  overview: BufferWaveform;
};

const EMPTY_WAVEFORM: BufferWaveform = {
  peaks: new Uint8Array(),
  firstPeakIndex: 0,
  durationMs: 0,
  markers: [],
};

const EMPTY_LIVE_BUFFER: LiveBuffer = {
  bufferedMs: 0,
  elapsedMs: 0,
  recent: EMPTY_WAVEFORM,
  overview: EMPTY_WAVEFORM,
};

export function readLiveBuffer(buffer: RollingBuffer | null): LiveBuffer {
  if (!buffer) return EMPTY_LIVE_BUFFER;
  return {
    ...readDurations(buffer),
    recent: readWaveform(buffer, RECENT_MS),
    overview: readWaveform(buffer),
  };
}

/** Reads only what new samples change. Waveforms keep their identity while nothing shows them. */
export function advanceLiveBuffer(
  previous: LiveBuffer,
  buffer: RollingBuffer,
  isVisible: boolean,
): LiveBuffer {
  const durations = readDurations(buffer);
  if (!isVisible) return { ...previous, ...durations };
  const isOverviewCurrent =
    Math.floor(previous.elapsedMs / OVERVIEW_INTERVAL_MS) ===
    Math.floor(durations.elapsedMs / OVERVIEW_INTERVAL_MS);
  return {
    ...durations,
    recent: readWaveform(buffer, RECENT_MS),
    overview: isOverviewCurrent ? previous.overview : readWaveform(buffer),
  };
}

function readDurations(buffer: RollingBuffer): Pick<LiveBuffer, 'bufferedMs' | 'elapsedMs'> {
  return {
    bufferedMs: getDurationMs(buffer.takeSnapshot()),
    elapsedMs: convertFramesToMs(buffer.endFrame, buffer.metadata.sampleRate),
  };
}

function readWaveform(buffer: RollingBuffer, lengthMs?: number): BufferWaveform {
  const snapshot = buffer.takeSnapshot(lengthMs);
  return {
    peaks: buffer.peakHistory.readPeaks(snapshot),
    firstPeakIndex: buffer.peakHistory.getPeakIndex(snapshot.startFrame),
    durationMs: getDurationMs(snapshot),
    markers: listOffsetMarkers(snapshot),
  };
}

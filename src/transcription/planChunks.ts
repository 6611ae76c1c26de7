import { encodePeak, PEAK_INTERVAL_MS } from '../media/peaks';
import type { TimeRange } from '../media/RenderPlan';

const MINIMUM_CHUNK_MS = 30_000;
const MAXIMUM_CHUNK_MS = 50_000;
/** Keeps a split from leaving a last chunk too short to recognize. */
const MINIMUM_LAST_CHUNK_MS = 2_000;
/** Longer than the gaps inside a word. */
const PAUSE_MS = 400;
/** About -66 dBFS. */
const SILENCE_PEAK = encodePeak(16);

function slicePeaks(peaks: Uint8Array, startMs: number, endMs: number): Uint8Array {
  return peaks.subarray(startMs / PEAK_INTERVAL_MS, Math.ceil(endMs / PEAK_INTERVAL_MS));
}

/** Returns the center of the quietest `PAUSE_MS` in the range, and the last one of equals. */
function findQuietestMs(peaks: Uint8Array, startMs: number, endMs: number): number {
  let quietest = { centerMs: endMs, peakSum: Infinity };
  for (let timeMs = startMs; timeMs + PAUSE_MS <= endMs; timeMs += PEAK_INTERVAL_MS) {
    const peakSum = slicePeaks(peaks, timeMs, timeMs + PAUSE_MS).reduce((a, b) => a + b, 0);
    if (peakSum <= quietest.peakSum) quietest = { centerMs: timeMs + PAUSE_MS / 2, peakSum };
  }
  return quietest.centerMs;
}

/**
 * Splits a recording at pauses into ranges of at most 50 s, and omits those without any sound.
 * It is lazy, so that a recording of hours does not block the JavaScript thread.
 */
export function* planChunks(peaks: Uint8Array, durationMs: number): Generator<TimeRange> {
  let startMs = 0;
  while (startMs < durationMs) {
    const latestSplitMs = Math.min(startMs + MAXIMUM_CHUNK_MS, durationMs - MINIMUM_LAST_CHUNK_MS);
    const endMs =
      durationMs - startMs <= MAXIMUM_CHUNK_MS
        ? durationMs
        : findQuietestMs(peaks, startMs + MINIMUM_CHUNK_MS, latestSplitMs);
    if (slicePeaks(peaks, startMs, endMs).some((peak) => peak > SILENCE_PEAK)) {
      yield { startMs, endMs };
    }
    startMs = endMs;
  }
}

import { assertTemporarySpace } from '../storage/freeSpace';

import { estimatePcmBytes } from './estimateOutputBytes';
import { type Operation } from './Operation';
import { PEAK_INTERVAL_MS } from './peaks';
import { DURATION_TOLERANCE_MS, probeFile } from './probeSources';
import type { TimeRange } from './RenderPlan';

/** Bounds the temporary file at any duration. A multiple of `PEAK_INTERVAL_MS`. */
const WINDOW_MS = 120_000;

/**
 * A container can understate its duration, as an MP3 file without a seek table does. The margin
 * keeps the decoded duration, rounded up to a whole interval, a valid end for a range.
 */
const DECODE_MARGIN_MS = DURATION_TOLERANCE_MS - 2 * PEAK_INTERVAL_MS;

function listWindows(durationMs: number): TimeRange[] {
  return Array.from({ length: Math.ceil(durationMs / WINDOW_MS) }, (_, index) => ({
    startMs: index * WINDOW_MS,
    endMs: Math.min((index + 1) * WINDOW_MS, durationMs),
  }));
}

export async function readPeaks(operation: Operation, path: string): Promise<Uint8Array> {
  const info = await probeFile(operation, path);
  const { type, audio } = info;
  const durationMs = info.durationMs + (type === 'audio' ? DECODE_MARGIN_MS : 0);
  const peaks = new Uint8Array(Math.ceil(durationMs / PEAK_INTERVAL_MS));
  if (!audio) return peaks;
  const windowBytes = estimatePcmBytes(Math.min(durationMs, WINDOW_MS), audio);
  assertTemporarySpace(operation.fileStore, windowBytes);

  const windows = listWindows(durationMs);
  const windowParts = operation.splitProgress(windows.map((range) => range.endMs - range.startMs));
  let decodedPeakCount = 0;
  for (const [index, range] of windows.entries()) {
    const [decodePart, peaksPart] = windowParts[index].splitProgress([1, 0]);
    const outputPath = operation.createTemporaryPath('pcm');
    const request = { ...range, path, outputPath };
    const { frameCount, ...format } = await decodePart.runStage('decodeAudio', request);
    if (frameCount > 0) {
      const ranges = [{ path: outputPath, startFrame: 0, frameCount }];
      const windowPeaks = await peaksPart.runStage('computePeaks', { ...format, ranges });
      const startIndex = range.startMs / PEAK_INTERVAL_MS;
      peaks.set(windowPeaks.subarray(0, peaks.length - startIndex), startIndex);
      decodedPeakCount = startIndex + windowPeaks.length;
    }
    operation.fileStore.deletePath(outputPath);
  }
  return type === 'audio' ? peaks.slice(0, decodedPeakCount) : peaks;
}

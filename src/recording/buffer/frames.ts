import { convertMsToFrames } from '../../media/frameConversion';
import { PEAK_INTERVAL_MS } from '../../media/peaks';

export const BUFFER_CAPACITY_MS = 900_000;
export const SEGMENT_MS = 10_000;
export const PEAKS_PER_SEGMENT = SEGMENT_MS / PEAK_INTERVAL_MS;
/** The buffer is 16-bit mono. */
export const BYTES_PER_FRAME = 2;

/** Frames count from the start of a buffer. `endFrame` is exclusive. */
export type FrameRange = { startFrame: number; endFrame: number };

export type BufferRange = FrameRange & { bufferId: string };

export function getFramesPerPeak(sampleRate: number): number {
  return convertMsToFrames(PEAK_INTERVAL_MS, sampleRate);
}

/** A segment holds a whole number of peaks at every `sampleRate`. */
export function getFramesPerSegment(sampleRate: number): number {
  return getFramesPerPeak(sampleRate) * PEAKS_PER_SEGMENT;
}

export function hasOverlap(left: FrameRange, right: FrameRange): boolean {
  return left.startFrame < right.endFrame && right.startFrame < left.endFrame;
}

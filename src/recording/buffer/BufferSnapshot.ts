import { convertFramesToMs } from '../../media/frameConversion';

import type { BufferMetadata } from './bufferRepository';
import { type FrameRange } from './frames';

/** A fixed range of a buffer, with the metadata as it was at that moment. */
export type BufferSnapshot = BufferMetadata & FrameRange;

export type OffsetMarker = { offsetMs: number; label: string };

export function getDurationMs(range: FrameRange & { sampleRate: number }): number {
  return convertFramesToMs(range.endFrame - range.startFrame, range.sampleRate);
}

/** Includes a marker at `endFrame`, which was added just before the snapshot. */
export function listOffsetMarkers(snapshot: BufferSnapshot): OffsetMarker[] {
  return snapshot.markers
    .filter(({ frame }) => frame >= snapshot.startFrame && frame <= snapshot.endFrame)
    .map(({ frame, label }) => ({
      offsetMs: convertFramesToMs(frame - snapshot.startFrame, snapshot.sampleRate),
      label,
    }));
}

export function getWallClockTime(metadata: BufferMetadata, frame: number): Date {
  const { captureStarts, sampleRate } = metadata;
  const start = captureStarts.findLast((entry) => entry.frame <= frame) ?? captureStarts[0];
  return new Date(start.epochMs + convertFramesToMs(frame - start.frame, sampleRate));
}

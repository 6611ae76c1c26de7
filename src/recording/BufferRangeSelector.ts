import { convertFramesToMs, convertMsToFrames } from '../media/frameConversion';
import { PEAK_INTERVAL_MS } from '../media/peaks';
import type { AudioPlan, TimeRange } from '../media/RenderPlan';
import { MINIMUM_CLIP_SEC } from '../settings/clipLength';
import { clampNumber } from '../utils/clampNumber';

import {
  getDurationMs,
  getWallClockTime,
  listOffsetMarkers,
  type BufferSnapshot,
  type OffsetMarker,
} from './buffer/BufferSnapshot';
import type { RollingBuffer } from './buffer/RollingBuffer';
import type { SegmentStore } from './buffer/SegmentStore';
import type { RecordingMode } from './RecorderSession';
import { createAudioPlan } from './saving/ClipRenderer';

/**
 * The buffer as it was when Rewind opened. Its files stay on disk until `closeSelector`, also past
 * the 15-minute limit and after a discard. Positions count from the start of this range.
 */
export class BufferRangeSelector {
  readonly mode: RecordingMode;
  readonly durationMs: number;
  /** 15 seconds, or `durationMs` when that is shorter. */
  readonly minimumLengthMs: number;
  /** In the format of `media/peaks.ts`. */
  readonly peaks: Uint8Array;
  readonly markers: readonly OffsetMarker[];
  private readonly snapshot: BufferSnapshot;
  private readonly releaseRange: () => void;
  private isReleased = false;

  constructor(
    private readonly segments: SegmentStore,
    buffer: RollingBuffer,
  ) {
    this.snapshot = buffer.takeSnapshot();
    this.releaseRange = segments.retainRange(this.snapshot);
    this.mode = this.snapshot.mode;
    this.durationMs = getDurationMs(this.snapshot);
    this.minimumLengthMs = Math.min(MINIMUM_CLIP_SEC * 1000, this.durationMs);
    this.peaks = buffer.peakHistory.readPeaks(this.snapshot);
    this.markers = listOffsetMarkers(this.snapshot);
  }

  isClosed(): boolean {
    return this.isReleased;
  }

  getWallClockTime(positionMs: number): Date {
    return getWallClockTime(this.snapshot, this.getFrame(positionMs));
  }

  /** Returns the frames and peaks of `range`, clamped to the selector's duration. */
  selectRange({ startMs, endMs }: TimeRange): { snapshot: BufferSnapshot; peaks: Uint8Array } {
    const startFrame = this.getFrame(startMs);
    const endFrame = Math.max(startFrame, this.getFrame(endMs));
    const [startIndex, endIndex] = [startMs, endMs].map((positionMs) =>
      Math.max(0, Math.floor(positionMs / PEAK_INTERVAL_MS)),
    );
    return {
      snapshot: { ...this.snapshot, startFrame, endFrame },
      peaks: this.peaks.slice(startIndex, endIndex),
    };
  }

  /** The plan for `MediaEngine.exportPcm` that makes `range` playable. */
  createPreviewPlan(range: TimeRange): AudioPlan {
    return createAudioPlan(this.segments, this.selectRange(range).snapshot);
  }

  /** Returns the finished camera segments. The first one can start before position zero. */
  listVideoSpans(): (TimeRange & { path: string })[] {
    const { startFrame, sampleRate } = this.snapshot;
    return this.segments.listFiles(this.snapshot, 'video').map((file) => ({
      path: file.path,
      startMs: convertFramesToMs(file.startFrame - startFrame, sampleRate),
      endMs: convertFramesToMs(file.endFrame - startFrame, sampleRate),
    }));
  }

  /** Releases the range. A save that has been requested continues. */
  closeSelector(): void {
    this.isReleased = true;
    this.releaseRange();
  }

  private getFrame(positionMs: number): number {
    const { startFrame, endFrame, sampleRate } = this.snapshot;
    // `durationMs` is rounded, and a selection that reaches it includes the last frame.
    if (positionMs >= this.durationMs) return endFrame;
    return clampNumber(
      startFrame + convertMsToFrames(positionMs, sampleRate),
      startFrame,
      endFrame,
    );
  }
}

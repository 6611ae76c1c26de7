import type { MediaEngine } from '../media/MediaEngine';
import { PEAK_INTERVAL_MS } from '../media/peaks';
import type { TimeRange } from '../media/RenderPlan';
import { MINIMUM_CLIP_SEC } from '../settings/clipLength';
import { getTemporaryPath } from '../storage/paths';
import { clampNumber } from '../utils/clampNumber';
import {
  getDurationMs,
  getWallClockTime,
  listOffsetMarkers,
  type BufferSnapshot,
  type OffsetMarker,
} from './buffer/BufferSnapshot';
import { convertMsToFrames } from './buffer/frames';
import type { BufferStorage, RollingBuffer } from './buffer/RollingBuffer';
import type { RecordingMode } from './RecorderSession';
import { createAudioPlan } from './saving/ClipRenderer';

type Dependencies = { storage: BufferStorage; mediaEngine: MediaEngine; createId: () => string };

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
  private readonly abortController = new AbortController();
  private readonly previewPaths = new Set<string>();

  constructor(
    private readonly dependencies: Dependencies,
    buffer: RollingBuffer,
  ) {
    this.snapshot = buffer.takeSnapshot();
    this.releaseRange = dependencies.storage.segments.retainRange(this.snapshot);
    this.mode = this.snapshot.mode;
    this.durationMs = getDurationMs(this.snapshot);
    this.minimumLengthMs = Math.min(MINIMUM_CLIP_SEC * 1000, this.durationMs);
    this.peaks = buffer.peakHistory.readPeaks(this.snapshot);
    this.markers = listOffsetMarkers(this.snapshot);
  }

  isClosed(): boolean {
    return this.abortController.signal.aborted;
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

  /**
   * Writes the audio of `range` to a temporary WAV file, and resolves with its path. The time taken
   * grows with the range, so a short one starts playback sooner. Rejects with `MediaError`.
   */
  async exportPreview(range: TimeRange = { startMs: 0, endMs: this.durationMs }): Promise<string> {
    const { storage, mediaEngine, createId } = this.dependencies;
    const path = getTemporaryPath(`${createId()}.wav`);
    const plan = createAudioPlan(storage.segments, this.selectRange(range).snapshot);
    await mediaEngine.exportPcm(plan, path, {
      sampleRate: this.snapshot.sampleRate,
      signal: this.abortController.signal,
    });
    this.previewPaths.add(path);
    if (this.isClosed()) this.deletePreview(path);
    return path;
  }

  deletePreview(path: string): void {
    if (this.previewPaths.delete(path)) this.dependencies.storage.fileStore.deletePath(path);
  }

  /** Releases the range and deletes the previews. A save that has been requested continues. */
  closeSelector(): void {
    this.abortController.abort();
    this.releaseRange();
    for (const path of this.previewPaths) this.deletePreview(path);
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

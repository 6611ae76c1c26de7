import { convertMsToFrames } from '../../media/frameConversion';
import type { Database } from '../../storage/Database';
import type { AppendHandle, FileStore } from '../../storage/FileStore';

import { deleteBufferMetadata, writeBufferMetadata, type BufferMetadata } from './bufferRepository';
import type { BufferSnapshot } from './BufferSnapshot';
import { BUFFER_CAPACITY_MS, BYTES_PER_FRAME, getFramesPerSegment } from './frames';
import { PeakHistory } from './PeakHistory';
import { getPcmPath, getPeaksPath, type SegmentStore } from './SegmentStore';

export type BufferStorage = { database: Database; fileStore: FileStore; segments: SegmentStore };

/** Appends one continuous signal to segment files, and retains the last 15 minutes of it. */
export class RollingBuffer {
  readonly peakHistory: PeakHistory;
  private readonly framesPerSegment: number;
  private appendHandle: AppendHandle | null = null;
  private releaseWindow: () => void;
  private hasUnwrittenMetadata = false;

  constructor(
    private readonly storage: BufferStorage,
    public metadata: BufferMetadata,
    /** The number of frames appended since the start of the buffer: the clock of the recording. */
    public endFrame = 0,
  ) {
    this.peakHistory = new PeakHistory(metadata.sampleRate);
    this.framesPerSegment = getFramesPerSegment(metadata.sampleRate);
    this.releaseWindow = this.retainWindow();
  }

  /** Returns the last `lengthMs`, or everything when the buffer is shorter. */
  takeSnapshot(lengthMs = BUFFER_CAPACITY_MS): BufferSnapshot {
    const { metadata, endFrame } = this;
    const startFrame = Math.max(0, endFrame - convertMsToFrames(lengthMs, metadata.sampleRate));
    return { ...metadata, startFrame, endFrame };
  }

  /** Throws when a write fails. The frames before the failure stay in the buffer. */
  appendSamples(samples: Int16Array): void {
    let offset = 0;
    while (offset < samples.length) {
      if (!this.appendHandle) {
        this.openSegment();
        continue;
      }
      const freeFrameCount = this.framesPerSegment - (this.endFrame % this.framesPerSegment);
      const part = samples.subarray(offset, offset + freeFrameCount);
      this.appendHandle.appendBytes(new Uint8Array(part.buffer, part.byteOffset, part.byteLength));
      this.peakHistory.addSamples(this.endFrame, part);
      this.advanceEndFrame(part.length);
      offset += part.length;
    }
  }

  /** The next `appendSamples` reopens the segment. */
  closeSegment(): void {
    const handle = this.appendHandle;
    this.appendHandle = null;
    handle?.closeFile();
  }

  /** Applies `changes` at once. A failed database write is repeated after the next segment. */
  async updateMetadata(changes: Partial<BufferMetadata> = {}): Promise<void> {
    const { startFrame } = this.takeSnapshot();
    const { markers, captureStarts } = { ...this.metadata, ...changes };
    this.metadata = {
      ...this.metadata,
      ...changes,
      markers: markers.filter((marker) => marker.frame >= startFrame),
      captureStarts: captureStarts.filter(
        (_, index) => (captureStarts.at(index + 1)?.frame ?? Infinity) > startFrame,
      ),
    };
    try {
      await writeBufferMetadata(this.storage.database, this.metadata);
      this.hasUnwrittenMetadata = false;
    } catch {
      this.hasUnwrittenMetadata = true;
    }
  }

  addMarker(label: string): Promise<void> {
    const marker = { frame: this.endFrame, label };
    return this.updateMetadata({ markers: [...this.metadata.markers, marker] });
  }

  /** Deletes the buffer, except the files that a save job or a range selection retains. */
  async deleteBuffer(): Promise<void> {
    const deleteRow = () =>
      deleteBufferMetadata(this.storage.database, this.metadata.bufferId).then(
        () => true,
        () => false,
      );
    this.closeSegment();
    // The row goes first, so that a kill cannot leave a buffer with only some of its files.
    const isRowDeleted = await deleteRow();
    this.releaseWindow();
    // On a full disk, the database needs the space of the files.
    if (!isRowDeleted) await deleteRow();
  }

  private openSegment(): void {
    const { fileStore } = this.storage;
    const frameCount = this.endFrame % this.framesPerSegment;
    const path = getPcmPath(this.metadata.bufferId, this.endFrame - frameCount);
    this.appendHandle = fileStore.openForAppend(path);

    // A failed write can leave part of its samples, and a file cannot be truncated. Count them, and
    // complete a partial one, so that file offsets keep matching frames.
    const sizeBytes = fileStore.getFileSize(path) ?? 0;
    const storedFrameCount = Math.max(frameCount, Math.ceil(sizeBytes / BYTES_PER_FRAME));
    const paddingBytes = storedFrameCount * BYTES_PER_FRAME - sizeBytes;
    if (paddingBytes > 0) this.appendHandle.appendBytes(new Uint8Array(paddingBytes));
    if (storedFrameCount > frameCount) this.advanceEndFrame(storedFrameCount - frameCount);
  }

  /** `frameCount` frames have been written to the open segment. */
  private advanceEndFrame(frameCount: number): void {
    const { bufferId } = this.metadata;
    const startFrame = this.endFrame - (this.endFrame % this.framesPerSegment);
    const endFrame = this.endFrame + frameCount;
    const path = getPcmPath(bufferId, startFrame);
    this.endFrame = endFrame;
    this.storage.segments.setFile({ kind: 'pcm', bufferId, path, startFrame, endFrame });
    if (endFrame - startFrame === this.framesPerSegment) this.completeSegment(startFrame);
  }

  private completeSegment(startFrame: number): void {
    this.closeSegment();
    const releasePreviousWindow = this.releaseWindow;
    this.releaseWindow = this.retainWindow();
    releasePreviousWindow();
    this.peakHistory.deleteSegmentsBefore(this.takeSnapshot().startFrame);
    if (this.hasUnwrittenMetadata) void this.updateMetadata();
    this.storage.fileStore.writeBytes(
      getPeaksPath(this.metadata.bufferId, startFrame),
      this.peakHistory.getSegmentPeaks(startFrame),
    );
  }

  private retainWindow(): () => void {
    return this.storage.segments.retainRange({ ...this.takeSnapshot(), endFrame: Infinity });
  }
}

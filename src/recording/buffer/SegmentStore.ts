import type { PcmRange } from '../../media/RenderPlan';
import type { FileStore } from '../../storage/FileStore';
import { BUFFER_DIRECTORY } from '../../storage/paths';
import { tryDeletePath } from '../../storage/tryDeletePath';

import { BYTES_PER_FRAME, hasOverlap, type BufferRange } from './frames';

export type SegmentFile = BufferRange & { kind: 'pcm' | 'video'; path: string };

const PCM_NAME_PATTERN = /^(\d+)\.pcm$/;
const VIDEO_NAME_PATTERN = /^(\d+)-(\d+)\.\w+$/;

export function getPcmPath(bufferId: string, startFrame: number): string {
  return `${BUFFER_DIRECTORY}/${bufferId}/${startFrame}.pcm`;
}

export function getPeaksPath(bufferId: string, startFrame: number): string {
  return `${BUFFER_DIRECTORY}/${bufferId}/${startFrame}.peaks`;
}

export function getVideoPath(range: BufferRange, extension: string): string {
  return `${BUFFER_DIRECTORY}/${range.bufferId}/${range.startFrame}-${range.endFrame}.${extension}`;
}

/** An index of the segment files of all buffers, and the only code that deletes them. */
export class SegmentStore {
  private readonly filesByBufferId = new Map<string, Map<string, SegmentFile>>();
  private readonly retainedRanges = new Set<BufferRange>();

  constructor(private readonly fileStore: FileStore) {
    for (const bufferId of fileStore.listDirectory(BUFFER_DIRECTORY)) {
      this.indexDirectory(bufferId);
    }
  }

  /** Adds `file`, or replaces the entry with the same path. */
  setFile(file: SegmentFile): void {
    this.indexBuffer(file.bufferId).set(file.path, file);
  }

  /** Returns the files that overlap `range`, in order. */
  listFiles(range: BufferRange, kind: SegmentFile['kind']): SegmentFile[] {
    return [...(this.filesByBufferId.get(range.bufferId)?.values() ?? [])]
      .filter((file) => file.kind === kind && hasOverlap(file, range))
      .sort((left, right) => left.startFrame - right.startFrame);
  }

  listPcmRanges(range: BufferRange): PcmRange[] {
    const files = this.listFiles(range, 'pcm').filter((file) => file.endFrame > file.startFrame);
    return files.map((file) => {
      const startFrame = Math.max(file.startFrame, range.startFrame);
      return {
        path: file.path,
        startFrame: startFrame - file.startFrame,
        frameCount: Math.min(file.endFrame, range.endFrame) - startFrame,
      };
    });
  }

  /** Protects the files that overlap `range` until the returned function is called. */
  retainRange({ bufferId, startFrame, endFrame }: BufferRange): () => void {
    const retainedRange = { bufferId, startFrame, endFrame };
    this.retainedRanges.add(retainedRange);
    // A failed first write leaves a directory without a segment, which the release must also delete.
    this.indexBuffer(bufferId);
    return () => {
      this.retainedRanges.delete(retainedRange);
      this.deleteUnretainedFiles();
    };
  }

  /** Never throws. The next call repeats a deletion that failed. */
  deleteUnretainedFiles(): void {
    for (const [bufferId, files] of this.filesByBufferId) {
      const ranges = [...this.retainedRanges].filter((range) => range.bufferId === bufferId);
      if (ranges.length === 0) {
        if (tryDeletePath(this.fileStore, `${BUFFER_DIRECTORY}/${bufferId}`)) {
          this.filesByBufferId.delete(bufferId);
        }
        continue;
      }
      for (const file of files.values()) {
        if (ranges.some((range) => hasOverlap(range, file))) continue;
        const paths =
          file.kind === 'pcm' ? [getPeaksPath(bufferId, file.startFrame), file.path] : [file.path];
        if (paths.every((path) => tryDeletePath(this.fileStore, path))) files.delete(file.path);
      }
    }
  }

  private indexBuffer(bufferId: string): Map<string, SegmentFile> {
    const files = this.filesByBufferId.get(bufferId) ?? new Map<string, SegmentFile>();
    this.filesByBufferId.set(bufferId, files);
    return files;
  }

  private indexDirectory(bufferId: string): void {
    this.indexBuffer(bufferId);
    const directory = `${BUFFER_DIRECTORY}/${bufferId}`;
    for (const name of this.fileStore.listDirectory(directory)) {
      const path = `${directory}/${name}`;
      const pcmMatch = PCM_NAME_PATTERN.exec(name);
      const videoMatch = VIDEO_NAME_PATTERN.exec(name);
      if (pcmMatch) {
        const startFrame = Number(pcmMatch[1]);
        const sizeBytes = this.fileStore.getFileSize(path) ?? 0;
        const endFrame = startFrame + Math.floor(sizeBytes / BYTES_PER_FRAME);
        this.setFile({ kind: 'pcm', bufferId, path, startFrame, endFrame });
      } else if (videoMatch) {
        const [startFrame, endFrame] = videoMatch.slice(1).map(Number);
        this.setFile({ kind: 'video', bufferId, path, startFrame, endFrame });
      }
    }
  }
}

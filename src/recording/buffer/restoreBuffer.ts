import type { FileStore } from '../../storage/FileStore';

import { readBufferMetadata } from './bufferRepository';
import type { BufferSnapshot } from './BufferSnapshot';
import { BYTES_PER_FRAME, getFramesPerSegment, PEAKS_PER_SEGMENT } from './frames';
import type { PeakHistory } from './PeakHistory';
import { RollingBuffer, type BufferStorage } from './RollingBuffer';
import { getPeaksPath, type SegmentFile } from './SegmentStore';

/** Returns the buffer of the previous launch, or null when it left no samples. */
export async function restoreBuffer(storage: BufferStorage): Promise<RollingBuffer | null> {
  const metadata = await readBufferMetadata(storage.database);
  if (!metadata) return null;
  const files = storage.segments.listFiles(
    { ...metadata, startFrame: 0, endFrame: Infinity },
    'pcm',
  );
  const lastFile = files.findLast((file) => file.endFrame > file.startFrame);
  if (!lastFile) return null;

  const buffer = new RollingBuffer(storage, metadata, lastFile.endFrame);
  fillMissingFrames(storage, buffer.takeSnapshot());
  // An unreadable file costs only its part of the waveform.
  await Promise.allSettled(
    storage.segments
      .listFiles(buffer.takeSnapshot(), 'pcm')
      .map((file) => restorePeaks(storage.fileStore, file, buffer.peakHistory)),
  );
  return buffer;
}

/**
 * Writes are not synced, so a power loss can shorten a segment that has a successor. Silence in its
 * place keeps later markers and video in position.
 */
function fillMissingFrames({ fileStore, segments }: BufferStorage, snapshot: BufferSnapshot): void {
  const framesPerSegment = getFramesPerSegment(snapshot.sampleRate);
  const files = segments.listFiles(snapshot, 'pcm');
  for (const file of files.slice(0, -1)) {
    const endFrame = file.startFrame + framesPerSegment;
    if (file.endFrame === endFrame) continue;
    try {
      const handle = fileStore.openForAppend(file.path);
      handle.appendBytes(new Uint8Array((endFrame - file.endFrame) * BYTES_PER_FRAME));
      handle.closeFile();
      segments.setFile({ ...file, endFrame });
    } catch {
      // Without the silence, a clip is shorter but complete.
    }
  }
}

async function restorePeaks(
  fileStore: FileStore,
  file: SegmentFile,
  peakHistory: PeakHistory,
): Promise<void> {
  const peaksPath = getPeaksPath(file.bufferId, file.startFrame);
  if (fileStore.getFileSize(peaksPath) === PEAKS_PER_SEGMENT) {
    peakHistory.getSegmentPeaks(file.startFrame).set(await fileStore.readBytes(peaksPath));
  } else {
    const { buffer, byteOffset } = await fileStore.readBytes(file.path);
    const frameCount = file.endFrame - file.startFrame;
    peakHistory.addSamples(file.startFrame, new Int16Array(buffer, byteOffset, frameCount));
  }
}

import { i18next } from '../../i18n/i18n';
import {
  isStorageError,
  MediaError,
  type MediaInfo,
  type OperationOptions,
} from '../../media/MediaEngine';
import { PEAK_INTERVAL_MS } from '../../media/peaks';
import type { FileStore } from '../../storage/FileStore';
import { assertFreeSpace } from '../../storage/freeSpace';
import { getTemporaryPath } from '../../storage/paths';
import { tryDeletePath } from '../../storage/tryDeletePath';
import { rejectOnAbort } from '../../utils/abortSignal';
import type { Clip } from '../Clip';
import type { ClipDependencies } from '../ClipDependencies';
import type { PickedFile } from '../ClipServices';
import type { ClipFileAdder } from '../createClipFileAdder';
import { removeExtension } from '../fileNames';

import { detectExtension, FILE_HEADER_BYTE_COUNT } from './detectExtension';

export const MAXIMUM_IMPORT_HOURS = 6;

export type ImportFailure =
  'unsupported' | 'empty' | 'tooLong' | 'insufficientStorage' | 'unreadable' | 'failed';

class ImportError extends Error {
  constructor(
    readonly failure: ImportFailure,
    fileName: string,
    options?: ErrorOptions,
  ) {
    super(`Import failed: failure=${failure}, fileName=${JSON.stringify(fileName)}`, options);
  }
}

export function getImportFailure(error: unknown): ImportFailure {
  if (error instanceof ImportError) return error.failure;
  if (isStorageError(error)) return 'insufficientStorage';
  if (error instanceof MediaError && error.code === 'unsupportedFile') return 'unsupported';
  return 'failed';
}

/** Copies `file` into the library. A failure or cancellation leaves nothing behind. */
export async function importFile(
  { services }: ClipDependencies,
  { addClipFromFile }: ClipFileAdder,
  file: PickedFile,
  { signal, onProgress }: Required<OperationOptions>,
): Promise<Clip> {
  const { fileStore, mediaEngine } = services;
  const id = services.createId();
  const workDirectory = getTemporaryPath(`import-${id}`);
  let path = `${workDirectory}/source`;

  async function setExtension(extension: string): Promise<void> {
    const renamedPath = `${workDirectory}/source.${extension}`;
    await fileStore.moveFile(path, renamedPath);
    path = renamedPath;
  }

  const deleteWorkDirectory = () => tryDeletePath(fileStore, workDirectory);
  const copying = copyPickedFile(fileStore, file, path);
  try {
    await rejectOnAbort(copying, signal);
    const extension = detectExtension(
      fileStore.readFirstBytes(path, FILE_HEADER_BYTE_COUNT),
      file.name,
    );
    await setExtension(extension);

    const info = await mediaEngine.probeFile(path);
    if (info.durationMs > MAXIMUM_IMPORT_HOURS * 3_600_000)
      throw new ImportError('tooLong', file.name);
    if (info.type === 'audio' && extension === 'mp4') await setExtension('m4a');

    const peaks = await mediaEngine.readPeaks(path, { signal, onProgress });
    const durationMs = getDecodedDurationMs(info, peaks);
    if (durationMs <= 0) throw new ImportError('empty', file.name);

    const title =
      removeExtension(file.name).normalize('NFC').trim() || i18next.t('library:untitledClip');
    return await addClipFromFile(
      path,
      { id, title, type: info.type, durationMs, origin: 'imported', peaks },
      { signal },
    );
  } finally {
    deleteWorkDirectory();
    // A copy cannot be stopped, so after a cancellation it can write its file later.
    if (signal.aborted) void copying.then(deleteWorkDirectory, deleteWorkDirectory);
  }
}

async function copyPickedFile(fileStore: FileStore, file: PickedFile, path: string): Promise<void> {
  const reportedBytes = file.sizeBytes ?? 0;
  assertFreeSpace(fileStore, reportedBytes);
  try {
    await fileStore.copyExternalFile(file.uri, path);
  } catch (cause) {
    // A file without a reported size can fill the disk.
    assertFreeSpace(fileStore, 0);
    throw new ImportError('unreadable', file.name, { cause });
  }
  // A provider that streams from the network can end the copy early without an error.
  const copiedBytes = fileStore.getFileSize(path) ?? 0;
  if (copiedBytes < reportedBytes) throw new ImportError('unreadable', file.name);
  if (copiedBytes === 0) throw new ImportError('empty', file.name);
}

/**
 * An audio header's duration can be an estimate, as for an MP3 without a seek table, or can include
 * the encoder's padding. It is kept only when it agrees with the decoded length, which is coarser.
 */
function getDecodedDurationMs({ type, durationMs }: MediaInfo, peaks: Uint8Array): number {
  if (type === 'video') return durationMs;
  return Math.ceil(durationMs / PEAK_INTERVAL_MS) === peaks.length
    ? durationMs
    : peaks.length * PEAK_INTERVAL_MS;
}

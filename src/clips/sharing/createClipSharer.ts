import { MediaError } from '../../media/MediaEngine';
import { assertTemporarySpace } from '../../storage/freeSpace';
import { getTemporaryPath } from '../../storage/paths';
import { tryDeletePath } from '../../storage/tryDeletePath';
import type { Clip } from '../Clip';
import type { ClipDependencies } from '../ClipDependencies';
import type { FileType } from '../ClipServices';
import { getExtension } from '../fileNames';

import { createSafeFileName } from './createSafeFileName';
import { getFileType, getMediaFileType } from './getFileType';

const SHARE_DIRECTORY = getTemporaryPath('share');
/** The receiving app can read a shared copy after the sheet has closed. */
const COPY_LIFETIME_MS = 10 * 60_000;

type TextFile = { title: string; extension: 'txt' | 'srt'; text: string };

export function createClipSharer({ services }: ClipDependencies) {
  const { fileStore, shareSheet } = services;
  const expiryMsByPath = new Map<string, number>();

  function deleteExpiredCopies(): void {
    for (const [path, expiryMs] of expiryMsByPath) {
      if (Date.now() >= expiryMs && tryDeletePath(fileStore, path)) expiryMsByPath.delete(path);
    }
  }

  async function shareCopy(path: string, fileType: FileType, writeCopy: () => unknown) {
    expiryMsByPath.delete(path);
    try {
      await writeCopy();
      await shareSheet.shareFile(fileStore.getUri(path), fileType);
    } finally {
      expiryMsByPath.set(path, Date.now() + COPY_LIFETIME_MS);
    }
  }

  /** Rejects with `InsufficientStorageError`, or `MediaError` with the code `missingFile`. */
  async function shareClip({ id, title, type, filePath }: Clip): Promise<void> {
    const sizeBytes = fileStore.getFileSize(filePath);
    if (sizeBytes === null) {
      throw new MediaError('missingFile', `No file to share: filePath=${filePath}`);
    }
    deleteExpiredCopies();
    // The 50 MB minimum does not apply: sharing is how a user empties a full phone.
    assertTemporarySpace(fileStore, sizeBytes);

    const extension = getExtension(filePath);
    const path = `${SHARE_DIRECTORY}/${id}/${createSafeFileName(title, extension)}`;
    await shareCopy(path, getMediaFileType(extension, type), () =>
      fileStore.copyFile(filePath, path),
    );
  }

  function shareTextFile({ title, extension, text }: TextFile): Promise<void> {
    const path = `${SHARE_DIRECTORY}/${createSafeFileName(title, extension)}`;
    return shareCopy(path, getFileType(extension), () =>
      fileStore.writeBytes(path, new TextEncoder().encode(text)),
    );
  }

  return { shareClip, shareTextFile, deleteExpiredCopies };
}

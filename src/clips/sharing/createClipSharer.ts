import { MediaError } from '../../media/MediaEngine';
import { InsufficientStorageError } from '../../storage/freeSpace';
import { getTemporaryPath } from '../../storage/paths';
import type { Clip } from '../Clip';
import type { ClipDependencies } from '../ClipDependencies';
import { getExtension } from '../fileNames';
import { createSafeFileName } from './createSafeFileName';
import { getFileType, getMediaFileType } from './getFileType';

const SHARE_DIRECTORY = getTemporaryPath('share');

type TextFile = { title: string; extension: 'txt' | 'srt'; text: string };

export function createClipSharer({ services }: ClipDependencies) {
  const { fileStore, shareSheet } = services;

  /**
   * The receiving app can read the file after the sheet has closed, so the file remains until the
   * next launch empties the temporary directory.
   */
  function createSharePath(title: string, extension: string): string {
    return `${SHARE_DIRECTORY}/${createSafeFileName(title, extension)}`;
  }

  /** Rejects with `InsufficientStorageError`, or `MediaError` with the code `missingFile`. */
  async function shareClip(clip: Pick<Clip, 'title' | 'type' | 'filePath'>): Promise<void> {
    const sizeBytes = fileStore.getFileSize(clip.filePath);
    if (sizeBytes === null)
      throw new MediaError('missingFile', `No file to share: filePath=${clip.filePath}`);
    // The 50 MB minimum of `assertFreeSpace` does not apply: sharing is how a user empties a full phone.
    const freeBytes = fileStore.getFreeBytes();
    if (sizeBytes > freeBytes) throw new InsufficientStorageError(sizeBytes, freeBytes);

    const extension = getExtension(clip.filePath);
    const sharePath = createSharePath(clip.title, extension);
    await fileStore.copyFile(clip.filePath, sharePath);
    await shareSheet.shareFile(fileStore.getUri(sharePath), getMediaFileType(extension, clip.type));
  }

  async function shareTextFile({ title, extension, text }: TextFile): Promise<void> {
    const sharePath = createSharePath(title, extension);
    fileStore.writeBytes(sharePath, new TextEncoder().encode(text));
    await shareSheet.shareFile(fileStore.getUri(sharePath), getFileType(extension));
  }

  return { shareClip, shareTextFile };
}

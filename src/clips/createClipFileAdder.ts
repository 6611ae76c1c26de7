import { MediaError, type MediaEngine, type OperationOptions } from '../media/MediaEngine';
import { getClipPath } from '../storage/paths';
import { tryDeletePath } from '../storage/tryDeletePath';

import type { Clip, NewClip } from './Clip';
import type { ClipDependencies } from './ClipDependencies';
import type { ClipRepository, RelatedWrite } from './ClipRepository';
import { getExtension, getThumbnailPath } from './fileNames';

/** A clip without the fields that come from its file. Known `peaks` skip the decoding. */
export type ClipDraft = Omit<NewClip, 'filePath' | 'sizeBytes' | 'thumbnailPath' | 'peaks'> & {
  peaks?: Uint8Array;
};

export type AddClipOptions = OperationOptions & { relatedWrite?: RelatedWrite };

export type ClipFileAdder = ReturnType<typeof createClipFileAdder>;

export function createClipFileAdder(
  { services }: ClipDependencies,
  { insertClip }: ClipRepository,
) {
  const { fileStore, mediaEngine } = services;

  /**
   * Turns the complete media file at `sourcePath` into a clip: reads its peaks, moves it to the
   * clips directory with the same extension, extracts its thumbnail, and inserts the rows.
   * After a failure or cancellation, the file and the thumbnail are deleted.
   */
  async function addClipFromFile(
    sourcePath: string,
    draft: ClipDraft,
    { signal, onProgress, relatedWrite }: AddClipOptions = {},
  ): Promise<Clip> {
    const filePath = getClipPath(draft.id, getExtension(sourcePath));
    try {
      const sizeBytes = fileStore.getFileSize(sourcePath);
      if (sizeBytes === null)
        throw new MediaError('missingFile', `No file at sourcePath=${sourcePath}`);
      const peaks =
        draft.peaks ?? (await mediaEngine.readPeaks(sourcePath, { signal, onProgress }));
      await fileStore.moveFile(sourcePath, filePath);
      // After the move, so that a kill cannot leave a thumbnail without its video.
      const thumbnailPath =
        draft.type === 'video' ? await tryExtractThumbnail(mediaEngine, filePath, draft.id) : null;
      if (signal?.aborted) throw new MediaError('cancelled', `Cancelled: clipId=${draft.id}`);
      return await insertClip(
        { ...draft, filePath, sizeBytes, thumbnailPath, peaks },
        relatedWrite,
      );
    } catch (error) {
      for (const path of [sourcePath, filePath, getThumbnailPath(draft.id)]) {
        tryDeletePath(fileStore, path);
      }
      throw error;
    }
  }

  return { addClipFromFile };
}

/** Returns the thumbnail's path, or null after a failure, which does not justify losing the video. */
export function tryExtractThumbnail(
  mediaEngine: MediaEngine,
  videoPath: string,
  clipId: string,
): Promise<string | null> {
  const thumbnailPath = getThumbnailPath(clipId);
  return mediaEngine.extractThumbnail(videoPath, thumbnailPath).then(
    () => thumbnailPath,
    () => null,
  );
}

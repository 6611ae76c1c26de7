import { i18next } from '../i18n/i18n';
import { MediaError } from '../media/MediaEngine';
import { assertFreeSpace } from '../storage/freeSpace';
import { getTemporaryPath } from '../storage/paths';
import { tryDeletePath } from '../storage/tryDeletePath';

import type { ActionItemRepository } from './ActionItemRepository';
import type { Clip } from './Clip';
import type { ClipDependencies } from './ClipDependencies';
import type { ClipRepository } from './ClipRepository';
import type { ClipFileAdder } from './createClipFileAdder';
import { getExtension } from './fileNames';
import type { MarkerRepository } from './MarkerRepository';
import type { TranscriptRepository } from './TranscriptRepository';

type Repositories = ClipRepository &
  ClipFileAdder &
  MarkerRepository &
  TranscriptRepository &
  ActionItemRepository;

/** Rejects with `InsufficientStorageError`, or `MediaError` with the code `missingFile`. */
export async function duplicateClip(
  { services: { fileStore, createId } }: ClipDependencies,
  clips: Repositories,
  clipId: string,
): Promise<Clip> {
  const original = await clips.getClip(clipId);
  if (!original || clips.isFileMissing(original)) {
    throw new MediaError('missingFile', `No file to duplicate: clipId=${clipId}`);
  }
  assertFreeSpace(fileStore, original.sizeBytes);

  const draft = {
    ...original,
    id: createId(),
    title: i18next.t('library:duplicateTitle', { title: original.title }),
    createdAt: new Date().toISOString(),
    // No transcription runs for the copy, so `pending` yields to the default for its segments.
    transcriptStatus:
      original.transcriptStatus === 'pending' ? undefined : original.transcriptStatus,
    peaks: await clips.getPeaks(clipId),
    markers: await clips.listMarkers(clipId),
    transcriptSegments: await clips.listTranscriptSegments(clipId),
    actionItems: await clips.listActionItems(clipId),
  };
  const copyPath = getTemporaryPath(`${draft.id}.${getExtension(original.filePath)}`);
  try {
    await fileStore.copyFile(original.filePath, copyPath);
    return await clips.addClipFromFile(copyPath, draft);
  } finally {
    tryDeletePath(fileStore, copyPath);
  }
}

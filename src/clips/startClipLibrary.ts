import { createActionItemRepository } from './ActionItemRepository';
import type { ClipDependencies } from './ClipDependencies';
import { createClipRepository } from './ClipRepository';
import { createClipDeleter } from './createClipDeleter';
import { createClipFileAdder } from './createClipFileAdder';
import { duplicateClip } from './duplicateClip';
import { createClipImporter } from './importing/createClipImporter';
import { createMarkerRepository } from './MarkerRepository';
import { readStorageUsage } from './readStorageUsage';
import { restoreOrphanedFiles } from './restoreOrphanedFiles';
import { readClipPage, type ClipCursor, type ClipFilter } from './search/readClipPage';
import { createClipSharer } from './sharing/createClipSharer';
import { createTagRepository } from './TagRepository';
import { createTranscriptRepository } from './TranscriptRepository';

export type ClipLibrary = Awaited<ReturnType<typeof startClipLibrary>>;

export async function startClipLibrary(dependencies: ClipDependencies) {
  const { finishPendingDeletions, ...deleter } = createClipDeleter(dependencies);
  await finishPendingDeletions();

  const clipRepository = createClipRepository(dependencies);
  const repositories = {
    ...clipRepository,
    ...createClipFileAdder(dependencies, clipRepository),
    ...createTagRepository(dependencies),
    ...createMarkerRepository(dependencies),
    ...createTranscriptRepository(dependencies),
    ...createActionItemRepository(dependencies),
  };

  return {
    ...repositories,
    ...deleter,
    ...createClipSharer(dependencies),
    importer: createClipImporter(dependencies, repositories),
    readClipPage: (filter: ClipFilter, cursor: ClipCursor | null = null) =>
      readClipPage(dependencies.database, filter, cursor),
    restoreOrphanedFiles: (reservedClipIds: readonly string[]) =>
      restoreOrphanedFiles(dependencies, repositories, reservedClipIds),
    duplicateClip: (clipId: string) => duplicateClip(dependencies, repositories, clipId),
    readStorageUsage: () => readStorageUsage(dependencies),
  };
}

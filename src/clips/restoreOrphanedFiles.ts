import { i18next } from '../i18n/i18n';
import { CLIPS_DIRECTORY } from '../storage/paths';

import type { ClipDependencies } from './ClipDependencies';
import type { ClipRepository } from './ClipRepository';
import { tryExtractThumbnail } from './createClipFileAdder';
import { removeExtension } from './fileNames';

/**
 * Lists as clips the finished files that have no row, as after a crash between a file's move and
 * its insertion. `reservedClipIds` belong to pending saves. Deletes nothing and never rejects.
 * Call it before a save, import or export can start; they can then run beside it.
 */
export async function restoreOrphanedFiles(
  dependencies: ClipDependencies,
  repository: ClipRepository,
  reservedClipIds: readonly string[],
): Promise<void> {
  // After either failure the file stays, and the next launch retries it.
  const names = await listOrphanedFiles(dependencies).catch(() => []);
  for (const name of names) {
    if (reservedClipIds.includes(removeExtension(name))) continue;
    await restoreFile(dependencies, repository, name).catch(() => undefined);
  }
}

async function listOrphanedFiles({ database, services }: ClipDependencies): Promise<string[]> {
  // Listed before the first await, so that a file that this launch adds is never included.
  const names = services.fileStore.listDirectory(CLIPS_DIRECTORY);
  const rows = await database.readRows<{ path: string }>(
    'SELECT file_path AS path FROM clips UNION ALL SELECT path FROM pending_file_deletions',
  );
  const knownPaths = new Set(rows.map(({ path }) => path));
  return names.filter((name) => !knownPaths.has(`${CLIPS_DIRECTORY}/${name}`));
}

async function restoreFile(
  { services: { fileStore, mediaEngine } }: ClipDependencies,
  { insertClip }: ClipRepository,
  name: string,
): Promise<void> {
  const id = removeExtension(name);
  const filePath = `${CLIPS_DIRECTORY}/${name}`;
  const { type, durationMs } = await mediaEngine.probeFile(filePath);
  await insertClip({
    id,
    title: i18next.t('library:recoveredClip'),
    type,
    filePath,
    durationMs,
    sizeBytes: fileStore.getFileSize(filePath) ?? 0,
    origin: 'imported',
    peaks: await mediaEngine.readPeaks(filePath),
    thumbnailPath: type === 'video' ? await tryExtractThumbnail(mediaEngine, filePath, id) : null,
  });
}

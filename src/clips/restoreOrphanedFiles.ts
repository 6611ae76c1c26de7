import type { ClipDependencies } from './ClipDependencies';
import type { ClipRepository } from './ClipRepository';
import { tryExtractThumbnail } from './createClipFileAdder';
import { removeExtension } from './fileNames';
import { i18next } from '../i18n/i18n';
import { CLIPS_DIRECTORY } from '../storage/paths';

/** Returns the IDs of the clips that pending save jobs will insert. */
export type ReservedClipIdReader = () => Promise<readonly string[]> | readonly string[];

/**
 * Lists as clips the finished files that have no row, as after a crash between a file's move and
 * its insertion. Deletes nothing. Call it at launch, before any import or export can start.
 */
export async function restoreOrphanedFiles(
  { database, services: { fileStore, mediaEngine } }: ClipDependencies,
  { insertClip }: ClipRepository,
  readReservedClipIds: ReservedClipIdReader,
): Promise<void> {
  // A save replaces its job with a row atomically. Reading files, then jobs, then rows therefore
  // finds an owner for the file of a save that runs concurrently.
  const files = fileStore.listDirectory(CLIPS_DIRECTORY);
  const reservedClipIds = await readReservedClipIds();
  const rows = await database.readRows<{ path: string }>(
    'SELECT file_path AS path FROM clips UNION ALL SELECT path FROM pending_file_deletions',
  );
  const knownPaths = new Set(rows.map(({ path }) => path));

  for (const { name, sizeBytes } of files) {
    const id = removeExtension(name);
    const filePath = `${CLIPS_DIRECTORY}/${name}`;
    if (knownPaths.has(filePath) || reservedClipIds.includes(id)) continue;
    try {
      const { type, durationMs } = await mediaEngine.probeFile(filePath);
      await insertClip({
        id,
        title: i18next.t('library:recoveredClip'),
        type,
        filePath,
        durationMs,
        sizeBytes,
        origin: 'imported',
        peaks: await mediaEngine.readPeaks(filePath),
        thumbnailPath:
          type === 'video' ? await tryExtractThumbnail(mediaEngine, filePath, id) : null,
      });
    } catch {
      // The file stays, and the next launch retries it.
    }
  }
}

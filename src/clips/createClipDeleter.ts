import { runRowDeletion } from '../storage/freeSpace';
import { getTombstonePath, TOMBSTONE_DIRECTORY } from '../storage/paths';
import { tryDeletePath } from '../storage/tryDeletePath';
import { createEmitter } from '../utils/createEmitter';

import type { ClipDependencies } from './ClipDependencies';
import { CLIP_TABLES, JSON_LIST_SQL } from './clipRows';

/** Both parameters are the JSON list of clip IDs. */
const CLIP_PATHS_SQL = `
  SELECT file_path AS path FROM clips WHERE id IN ${JSON_LIST_SQL}
  UNION ALL
  SELECT thumbnail_path FROM clips WHERE id IN ${JSON_LIST_SQL} AND thumbnail_path IS NOT NULL`;

export function createClipDeleter({ database, services }: ClipDependencies) {
  const { fileStore } = services;
  const deletedEmitter = createEmitter<string>();

  async function finishPendingDeletions(): Promise<void> {
    await deleteTombstonedClips().catch(() => undefined);
    const rows = await database.readRows<{ path: string }>(
      'SELECT path FROM pending_file_deletions',
    );
    // A path that cannot be deleted stays recorded, and the next deletion or launch retries it.
    const deletedPaths = rows
      .map(({ path }) => path)
      .filter((path) => tryDeletePath(fileStore, path));
    if (deletedPaths.length === 0) return;
    // A full disk must not fail a launch or a finished deletion. The next call removes the rows.
    await database
      .runTransaction(['pending_file_deletions'], (transaction) =>
        transaction.runStatement(
          `DELETE FROM pending_file_deletions WHERE path IN ${JSON_LIST_SQL}`,
          [JSON.stringify(deletedPaths)],
        ),
      )
      .catch(() => undefined);
  }

  function deleteRows(clipIdsJson: string): Promise<void> {
    return database.runTransaction(CLIP_TABLES, async (transaction) => {
      await transaction.runStatement(
        `INSERT OR IGNORE INTO pending_file_deletions (path) ${CLIP_PATHS_SQL}`,
        [clipIdsJson, clipIdsJson],
      );
      await transaction.runStatement(`DELETE FROM clips WHERE id IN ${JSON_LIST_SQL}`, [
        clipIdsJson,
      ]);
    });
  }

  /**
   * Records the deletion without needing space: each media file is renamed to a tombstone, from which
   * `finishPendingDeletions` continues after a kill or a second failure.
   */
  async function deleteThroughTombstones(clipIdsJson: string): Promise<void> {
    const rows = await database.readRows<{ id: string; path: string }>(
      `SELECT id, file_path AS path FROM clips WHERE id IN ${JSON_LIST_SQL}`,
      [clipIdsJson],
    );
    for (const { id, path } of rows) {
      if (fileStore.getFileSize(path) !== null)
        await fileStore.moveFile(path, getTombstonePath(id));
    }
    await deleteTombstonedClips();
  }

  async function deleteTombstonedClips(): Promise<void> {
    const clipIds = fileStore.listDirectory(TOMBSTONE_DIRECTORY);
    if (clipIds.length === 0) return;
    // Emptying the tombstones frees the space that the transaction needs.
    for (const clipId of clipIds) fileStore.writeBytes(getTombstonePath(clipId), new Uint8Array());
    await deleteRows(JSON.stringify(clipIds));
    for (const clipId of clipIds) tryDeletePath(fileStore, getTombstonePath(clipId));
  }

  /** Deletes the rows and records the files in one transaction, then deletes the files. */
  async function deleteClips(clipIds: readonly string[]): Promise<void> {
    const clipIdsJson = JSON.stringify(clipIds);
    try {
      await runRowDeletion(
        fileStore,
        () => deleteRows(clipIdsJson),
        () => deleteThroughTombstones(clipIdsJson),
      );
      clipIds.forEach(deletedEmitter.emitEvent);
    } finally {
      await finishPendingDeletions();
    }
  }

  return {
    deleteClips,
    finishPendingDeletions,
    /** Calls `listener` with the clip's ID after its rows are deleted. */
    addClipDeletedListener: deletedEmitter.addListener,
  };
}

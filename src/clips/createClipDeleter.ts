import type { ClipDependencies } from './ClipDependencies';
import { CLIP_TABLES, JSON_LIST_SQL } from './clipRows';
import { createEmitter } from '../utils/createEmitter';
import { runRowDeletion } from '../storage/freeSpace';
import { tryDeletePath } from '../storage/tryDeletePath';

/** Both parameters are the JSON list of clip IDs. */
const CLIP_PATHS_SQL = `
  SELECT file_path AS path FROM clips WHERE id IN ${JSON_LIST_SQL}
  UNION ALL
  SELECT thumbnail_path FROM clips WHERE id IN ${JSON_LIST_SQL} AND thumbnail_path IS NOT NULL`;

export function createClipDeleter({ database, services }: ClipDependencies) {
  const { fileStore } = services;
  const deletedEmitter = createEmitter<string>();

  async function finishPendingDeletions(): Promise<void> {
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

  async function deleteFiles(clipIdsJson: string): Promise<void> {
    const rows = await database.readRows<{ path: string }>(CLIP_PATHS_SQL, [
      clipIdsJson,
      clipIdsJson,
    ]);
    for (const { path } of rows) tryDeletePath(fileStore, path);
  }

  /** Deletes the rows and records the files in one transaction, then deletes the files. */
  async function deleteClips(clipIds: readonly string[]): Promise<void> {
    const clipIdsJson = JSON.stringify(clipIds);
    await runRowDeletion(
      fileStore,
      () => deleteRows(clipIdsJson),
      () => deleteFiles(clipIdsJson),
    );
    clipIds.forEach(deletedEmitter.emitEvent);
    await finishPendingDeletions();
  }

  return {
    deleteClips,
    finishPendingDeletions,
    /** Calls `listener` with the clip's ID after its rows are deleted. */
    addClipDeletedListener: deletedEmitter.addListener,
  };
}

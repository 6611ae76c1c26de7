import type { ClipDependencies } from './ClipDependencies';
import { CLIP_TABLES, JSON_LIST_SQL } from './clipRows';
import { createEmitter } from '../utils/createEmitter';

export function createClipDeleter({ database, services }: ClipDependencies) {
  const deletedEmitter = createEmitter<string>();

  function tryDeleteFile(path: string): boolean {
    try {
      services.fileStore.deletePath(path);
      return true;
    } catch {
      // The path stays recorded, and the next deletion or launch retries it.
      return false;
    }
  }

  async function finishPendingDeletions(): Promise<void> {
    const rows = await database.readRows<{ path: string }>(
      'SELECT path FROM pending_file_deletions',
    );
    const deletedPaths = rows.map(({ path }) => path).filter(tryDeleteFile);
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

  /** Deletes the rows and records the files in one transaction, then deletes the files. */
  async function deleteClips(clipIds: readonly string[]): Promise<void> {
    const clipIdsJson = JSON.stringify(clipIds);
    await database.runTransaction(CLIP_TABLES, async (transaction) => {
      await transaction.runStatement(
        `INSERT OR IGNORE INTO pending_file_deletions (path)
         SELECT file_path FROM clips WHERE id IN ${JSON_LIST_SQL}
         UNION ALL
         SELECT thumbnail_path FROM clips WHERE id IN ${JSON_LIST_SQL} AND thumbnail_path IS NOT NULL`,
        [clipIdsJson, clipIdsJson],
      );
      await transaction.runStatement(`DELETE FROM clips WHERE id IN ${JSON_LIST_SQL}`, [
        clipIdsJson,
      ]);
    });
    clipIds.forEach(deletedEmitter.emitEvent);
    await finishPendingDeletions();
  }

  return {
    deleteClips,
    finishPendingDeletions,
    /** Calls `listener` with the clip's ID after its rows are deleted and before its file is. */
    addClipDeletedListener: deletedEmitter.addListener,
  };
}

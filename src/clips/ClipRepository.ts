import type { Transaction } from '../storage/Database';
import { createEmitter } from '../utils/createEmitter';

import type { Clip, ClipChanges, NewClip, TranscriptStatus } from './Clip';
import type { ClipDependencies } from './ClipDependencies';
import {
  CLIP_COLUMNS_SQL,
  CLIP_TABLES,
  JSON_LIST_SQL,
  parseClipRow,
  readClip,
  type ClipRow,
} from './clipRows';
import { insertClipRows } from './insertClipRows';
import { normalizeSearchText } from './search/normalizeSearchText';

/** A write of the caller's that commits or rolls back together with a clip's insertion. */
export type RelatedWrite = {
  changedTables: readonly string[];
  writeRows: (transaction: Transaction) => Promise<unknown>;
};

export type ClipRepository = ReturnType<typeof createClipRepository>;

export function createClipRepository({ database, services }: ClipDependencies) {
  const addedEmitter = createEmitter<Clip>();

  /** Inserts the rows of a clip whose file is complete. Touches no file; see `addClipFromFile`. */
  async function insertClip(newClip: NewClip, relatedWrite?: RelatedWrite): Promise<Clip> {
    const changedTables = [...CLIP_TABLES, ...(relatedWrite?.changedTables ?? [])];
    const clip = await database.runTransaction(changedTables, async (transaction) => {
      const insertedClip = await insertClipRows(transaction, newClip, services.createId);
      await relatedWrite?.writeRows(transaction);
      return insertedClip;
    });
    addedEmitter.emitEvent(clip);
    return clip;
  }

  /** Does nothing for a deleted clip. */
  async function updateClip(clipId: string, changes: ClipChanges): Promise<void> {
    await database.runTransaction(['clips', 'clip_search_entries'], async (transaction) => {
      const storedClip = await readClip(transaction, clipId);
      if (!storedClip) return;
      const clip = { ...storedClip, ...changes };
      await transaction.runStatement(
        `UPDATE clips
         SET title = ?, notes = ?, favorite = ?, transcript_status = ?, summary = ?, summary_source = ?
         WHERE id = ?`,
        [
          clip.title,
          clip.notes,
          Number(clip.favorite),
          clip.transcriptStatus,
          clip.summary,
          clip.summarySource,
          clipId,
        ],
      );
      await transaction.runStatement(
        'UPDATE clip_search_entries SET title = ?, notes = ? WHERE clip_id = ?',
        [normalizeSearchText(clip.title), normalizeSearchText(clip.notes), clipId],
      );
    });
  }

  async function setFavorite(clipIds: readonly string[], favorite: boolean): Promise<void> {
    await database.runTransaction(['clips'], (transaction) =>
      transaction.runStatement(`UPDATE clips SET favorite = ? WHERE id IN ${JSON_LIST_SQL}`, [
        Number(favorite),
        JSON.stringify(clipIds),
      ]),
    );
  }

  /** Returns every clip, or those with `transcriptStatus`, newest first. Screens use `readClipPage`. */
  async function listClips(filter: { transcriptStatus?: TranscriptStatus } = {}): Promise<Clip[]> {
    const rows = await database.readRows<ClipRow>(
      `SELECT ${CLIP_COLUMNS_SQL} FROM clips
       WHERE transcript_status = coalesce(?, transcript_status)
       ORDER BY created_at DESC, id DESC`,
      [filter.transcriptStatus ?? null],
    );
    return rows.map(parseClipRow);
  }

  async function countClips(): Promise<number> {
    const [{ clipCount }] = await database.readRows<{ clipCount: number }>(
      'SELECT count(*) AS clipCount FROM clips',
    );
    return clipCount;
  }

  /** Returns the peaks that were stored with the clip, or none for a deleted clip. */
  async function getPeaks(clipId: string): Promise<Uint8Array> {
    const rows = await database.readRows<{ peaks: Uint8Array | null }>(
      'SELECT peaks FROM clip_waveforms WHERE clip_id = ?',
      [clipId],
    );
    return rows.at(0)?.peaks ?? new Uint8Array();
  }

  return {
    insertClip,
    updateClip,
    setFavorite,
    listClips,
    countClips,
    getPeaks,
    /** Resolves with null for a deleted clip. */
    getClip: (clipId: string) => readClip(database, clipId),
    isFileMissing: (clip: Pick<Clip, 'filePath'>) =>
      services.fileStore.getFileSize(clip.filePath) === null,
    /** Calls `listener` after the insertion has committed. */
    addClipAddedListener: addedEmitter.addListener,
  };
}

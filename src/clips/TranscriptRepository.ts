import type { SqlReader, Transaction } from '../storage/Database';
import type { NewTranscriptSegment, TranscriptSegment } from './Clip';
import type { ClipDependencies } from './ClipDependencies';
import { hasClip } from './clipRows';
import { normalizeSearchText } from './search/normalizeSearchText';

export type TranscriptRepository = ReturnType<typeof createTranscriptRepository>;

export function createTranscriptRepository({ database, services }: ClipDependencies) {
  /** Also sets the clip's `transcriptStatus` to `done`. Does nothing for a deleted clip. */
  async function replaceTranscript(
    clipId: string,
    segments: readonly NewTranscriptSegment[],
  ): Promise<void> {
    const changedTables = ['clips', 'transcript_segments', 'clip_search_texts'];
    await database.runTransaction(changedTables, async (transaction) => {
      if (!(await hasClip(transaction, clipId))) return;
      await transaction.runStatement('DELETE FROM transcript_segments WHERE clip_id = ?', [clipId]);
      await insertTranscriptSegments(transaction, clipId, segments, services.createId);
      await transaction.runStatement("UPDATE clips SET transcript_status = 'done' WHERE id = ?", [
        clipId,
      ]);
    });
  }

  return {
    replaceTranscript,
    listTranscriptSegments: (clipId: string) => readTranscriptSegments(database, clipId),
  };
}

export function readTranscriptSegments(
  reader: SqlReader,
  clipId: string,
): Promise<TranscriptSegment[]> {
  return reader.readRows<TranscriptSegment>(
    `SELECT id, clip_id AS clipId, start_ms AS startMs, end_ms AS endMs, text, language
     FROM transcript_segments WHERE clip_id = ? ORDER BY start_ms, rowid`,
    [clipId],
  );
}

/** Inserts the segments of a clip that has none, and updates its search text. */
export async function insertTranscriptSegments(
  transaction: Transaction,
  clipId: string,
  segments: readonly NewTranscriptSegment[],
  createId: () => string,
): Promise<void> {
  const rows = segments
    .map(({ startMs, endMs, text, language }) => ({
      id: createId(),
      startMs: Math.round(startMs),
      endMs: Math.round(endMs),
      text,
      language,
    }))
    .sort((left, right) => left.startMs - right.startMs);
  // One statement for all rows: a long transcript has thousands, and each call crosses to native code.
  await transaction.runStatement(
    `INSERT INTO transcript_segments (id, clip_id, start_ms, end_ms, text, language)
     SELECT value ->> 'id', ?, value ->> 'startMs', value ->> 'endMs', value ->> 'text', value ->> 'language'
     FROM json_each(?)`,
    [clipId, JSON.stringify(rows)],
  );
  await transaction.runStatement('UPDATE clip_search_texts SET transcript = ? WHERE clip_id = ?', [
    rows.map(({ text }) => normalizeSearchText(text)).join('\n'),
    clipId,
  ]);
}

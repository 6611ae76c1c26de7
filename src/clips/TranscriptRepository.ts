import type { SqlReader, Transaction } from '../storage/Database';

import type { NewTranscriptSegment, TranscriptSegment } from './Clip';
import type { ClipDependencies } from './ClipDependencies';
import { hasClip } from './clipRows';
import { normalizeSearchText } from './search/normalizeSearchText';
import { createTextSignature } from './search/textSignature';

export type TranscriptRepository = ReturnType<typeof createTranscriptRepository>;

export function createTranscriptRepository({ database, services }: ClipDependencies) {
  /** Also sets the clip's `transcriptStatus` to `done`. Does nothing for a deleted clip. */
  async function replaceTranscript(
    clipId: string,
    segments: readonly NewTranscriptSegment[],
  ): Promise<void> {
    const changedTables = [
      'clips',
      'transcript_segments',
      'clip_search_entries',
      'transcript_search_texts',
    ];
    await database.runTransaction(changedTables, async (transaction) => {
      if (!(await hasClip(transaction, clipId))) return;
      await writeTranscript(transaction, clipId, segments, services.createId);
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

function readTranscriptSegments(reader: SqlReader, clipId: string): Promise<TranscriptSegment[]> {
  return reader.readRows<TranscriptSegment>(
    `SELECT id, clip_id AS clipId, start_ms AS startMs, end_ms AS endMs, text, language
     FROM transcript_segments WHERE clip_id = ? ORDER BY start_ms, rowid`,
    [clipId],
  );
}

/** Replaces the clip's segments, and the search data that is derived from them. */
export async function writeTranscript(
  transaction: Transaction,
  clipId: string,
  segments: readonly NewTranscriptSegment[],
  createId: () => string,
): Promise<void> {
  const { rows, searchText } = indexSegments(segments, createId);
  await transaction.runStatement('DELETE FROM transcript_segments WHERE clip_id = ?', [clipId]);
  // One statement for all rows: a long transcript has thousands, and each call crosses to native code.
  await transaction.runStatement(
    `INSERT INTO transcript_segments (id, clip_id, start_ms, end_ms, text, language, search_start, search_end)
     SELECT value ->> 'id', ?, round(value ->> 'startMs'), round(value ->> 'endMs'), value ->> 'text',
       value ->> 'language', value ->> 'searchStart', value ->> 'searchEnd'
     FROM json_each(?)`,
    [clipId, JSON.stringify(rows)],
  );
  await transaction.runStatement(
    'INSERT OR REPLACE INTO transcript_search_texts (clip_id, text) VALUES (?, ?)',
    [clipId, searchText],
  );
  await transaction.runStatement(
    'UPDATE clip_search_entries SET transcript_signature = ? WHERE clip_id = ?',
    [createTextSignature(searchText), clipId],
  );
}

/** Concatenates the normalized segments, so that a phrase is found across a segment boundary. */
function indexSegments(segments: readonly NewTranscriptSegment[], createId: () => string) {
  const rows = [];
  const searchTexts = [];
  let searchStart = 0;
  for (const segment of [...segments].sort((left, right) => left.startMs - right.startMs)) {
    const searchText = normalizeSearchText(segment.text.trim());
    const searchEnd = searchStart + [...searchText].length;
    rows.push({ ...segment, id: createId(), searchStart, searchEnd });
    searchTexts.push(searchText);
    searchStart = searchEnd + 1;
  }
  return { rows, searchText: searchTexts.join(' ') };
}

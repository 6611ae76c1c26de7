import type { SqlReader } from '../storage/Database';

import type { Clip } from './Clip';

/** The tables that inserting or deleting a clip changes. */
export const CLIP_TABLES = [
  'clips',
  'clip_waveforms',
  'clip_search_entries',
  'transcript_search_texts',
  'clip_tags',
  'markers',
  'transcript_segments',
  'action_items',
] as const;

export const CLIP_COLUMNS_SQL = `
  clips.id, clips.title, type, file_path AS filePath, duration_ms AS durationMs,
  clips.created_at AS createdAt, origin, source_clip_id AS sourceClipId, favorite, clips.notes,
  transcript_status AS transcriptStatus, summary, summary_source AS summarySource,
  size_bytes AS sizeBytes, thumbnail_path AS thumbnailPath,
  (SELECT json_group_array(tag_id) FROM clip_tags WHERE clip_id = clips.id) AS tagIdsJson`;

/** A row of `CLIP_COLUMNS_SQL`. */
export type ClipRow = Omit<Clip, 'favorite' | 'tagIds'> & { favorite: number; tagIdsJson: string };

export function parseClipRow({ favorite, tagIdsJson, ...columns }: ClipRow): Clip {
  return { ...columns, favorite: favorite === 1, tagIds: JSON.parse(tagIdsJson) };
}

export async function readClip(reader: SqlReader, clipId: string): Promise<Clip | null> {
  const rows = await reader.readRows<ClipRow>(
    `SELECT ${CLIP_COLUMNS_SQL} FROM clips WHERE id = ?`,
    [clipId],
  );
  return rows.length > 0 ? parseClipRow(rows[0]) : null;
}

export async function hasClip(reader: SqlReader, clipId: string): Promise<boolean> {
  return (await reader.readRows('SELECT 1 FROM clips WHERE id = ?', [clipId])).length > 0;
}

/** Expands one parameter, a JSON array, to the operand of `IN`. */
export const JSON_LIST_SQL = '(SELECT value FROM json_each(?))';

import type { SqlReader } from '../../storage/Database';
import { JSON_LIST_SQL } from '../clipRows';

/** The transcript segments that contain a match, usually one. */
export type SpokenMatch = { startMs: number; text: string };

/** Maps the ID of each clip whose transcript contains `normalizedQuery` to its first match. */
export async function readSpokenMatches(
  reader: SqlReader,
  clipIds: readonly string[],
  normalizedQuery: string,
): Promise<Map<string, SpokenMatch>> {
  const segments = await reader.readRows<SpokenMatch & { clipId: string }>(
    `WITH matches AS MATERIALIZED (
       SELECT clip_id, instr(text, ?) - 1 AS match_start FROM transcript_search_texts
       WHERE clip_id IN ${JSON_LIST_SQL}
     )
     SELECT clip_id AS clipId, start_ms AS startMs, text
     FROM matches JOIN transcript_segments USING (clip_id)
     WHERE match_start >= 0 AND search_end > match_start AND search_start < match_start + length(?)
     ORDER BY search_start`,
    [normalizedQuery, JSON.stringify(clipIds), normalizedQuery],
  );

  const matches = new Map<string, SpokenMatch>();
  for (const { clipId, startMs, text } of segments) {
    const match = matches.get(clipId);
    if (match) match.text += ` ${text.trim()}`;
    else matches.set(clipId, { startMs, text: text.trim() });
  }
  return matches;
}

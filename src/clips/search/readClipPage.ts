import type { SqlReader, SqlValue } from '../../storage/Database';
import type { Clip, ClipType } from '../Clip';
import { CLIP_COLUMNS_SQL, JSON_LIST_SQL, parseClipRow, type ClipRow } from '../clipRows';
import { readTags } from '../TagRepository';

import { normalizeQuery, normalizeSearchText } from './normalizeSearchText';
import { readSpokenMatches, type SpokenMatch } from './readSpokenMatches';
import { joinConditions, type SqlFragment } from './SqlFragment';
import { createSignatureConditions } from './textSignature';

export const CLIP_PAGE_SIZE = 50;

/** A clip must satisfy every field that is set. `query` is the text as the user typed it. */
export type ClipFilter = { query?: string; isFavorite?: boolean; type?: ClipType; tagId?: string };

/** The last clip of the previous page. Unlike an offset, it survives insertions and deletions. */
export type ClipCursor = Pick<Clip, 'createdAt' | 'id'>;

export type ClipListItem = {
  clip: Clip;
  overviewPeaks: number[];
  /** The normalized query that this item matched, or an empty string. */
  matchedQuery: string;
  spokenMatch: SpokenMatch | null;
};

export type ClipPage = { items: ClipListItem[]; nextCursor: ClipCursor | null };

/** Returns the clips that match `filter` and follow `cursor`, newest first. */
export async function readClipPage(
  reader: SqlReader,
  filter: ClipFilter,
  cursor: ClipCursor | null,
): Promise<ClipPage> {
  const query = normalizeQuery(filter.query ?? '');
  const conditions = createFilterConditions(filter, cursor);
  if (query) conditions.push(await createQueryCondition(reader, query));
  const { sql, parameters } = joinConditions(conditions, 'AND');

  // CROSS JOIN fixes the join order: the scan runs in result order and stops when the page is full.
  const rows = await reader.readRows<ClipRow & { overviewPeaksJson: string }>(
    `SELECT ${CLIP_COLUMNS_SQL}, overview_peaks_json AS overviewPeaksJson
     FROM clip_search_entries AS entries CROSS JOIN clips ON clips.id = entries.clip_id
     WHERE ${sql}
     ORDER BY entries.created_at DESC, entries.clip_id DESC
     LIMIT ?`,
    [...parameters, CLIP_PAGE_SIZE + 1],
  );
  const pageRows = rows.slice(0, CLIP_PAGE_SIZE);
  const clipIds = pageRows.map(({ id }) => id);
  const spokenMatches = query ? await readSpokenMatches(reader, clipIds, query) : null;

  const lastRow = rows.length > CLIP_PAGE_SIZE ? pageRows.at(-1) : undefined;
  return {
    items: pageRows.map(({ overviewPeaksJson, ...row }) => ({
      clip: parseClipRow(row),
      overviewPeaks: JSON.parse(overviewPeaksJson),
      matchedQuery: query,
      spokenMatch: spokenMatches?.get(row.id) ?? null,
    })),
    nextCursor: lastRow ? { createdAt: lastRow.createdAt, id: lastRow.id } : null,
  };
}

function createFilterConditions(
  { isFavorite, type, tagId }: ClipFilter,
  cursor: ClipCursor | null,
): SqlFragment[] {
  const conditions: SqlFragment[] = [];
  if (cursor) {
    conditions.push({
      sql: '(entries.created_at, entries.clip_id) < (?, ?)',
      parameters: [cursor.createdAt, cursor.id],
    });
  }
  if (isFavorite)
    conditions.push(createMembershipCondition('SELECT id FROM clips WHERE favorite = ?', 1));
  if (type) conditions.push(createMembershipCondition('SELECT id FROM clips WHERE type = ?', type));
  if (tagId) conditions.push(createTagCondition([tagId]));
  return conditions;
}

/** The unary plus keeps SQLite from using the index on `clip_id`, which would need a sort. */
function createMembershipCondition(clipIdsSql: string, parameter: SqlValue): SqlFragment {
  return { sql: `+entries.clip_id IN (${clipIdsSql})`, parameters: [parameter] };
}

function createTagCondition(tagIds: readonly string[]): SqlFragment {
  return createMembershipCondition(
    `SELECT clip_id FROM clip_tags WHERE tag_id IN ${JSON_LIST_SQL}`,
    JSON.stringify(tagIds),
  );
}

/** `instr` has no wildcards, so `%` and `_` in `query` are plain text. */
async function createQueryCondition(reader: SqlReader, query: string): Promise<SqlFragment> {
  const tagIds = (await readTags(reader))
    .filter((tag) => normalizeSearchText(tag.name).includes(query))
    .map((tag) => tag.id);
  const transcriptCondition = joinConditions(
    [
      { sql: 'transcript_signature IS NOT NULL', parameters: [] },
      ...createSignatureConditions('transcript_signature', query),
      {
        sql: '(SELECT instr(text, ?) FROM transcript_search_texts WHERE clip_id = entries.clip_id)',
        parameters: [query],
      },
    ],
    'AND',
  );
  return joinConditions(
    [
      { sql: 'instr(entries.title, ?)', parameters: [query] },
      { sql: 'instr(entries.notes, ?)', parameters: [query] },
      createTagCondition(tagIds),
      transcriptCondition,
    ],
    'OR',
  );
}

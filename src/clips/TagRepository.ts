import type { SqlReader } from '../storage/Database';

import { TAG_COLORS, type Tag, type TagColor } from './Clip';
import type { ClipDependencies } from './ClipDependencies';
import { JSON_LIST_SQL } from './clipRows';
import { foldCase } from './search/normalizeSearchText';
import { findTagNameProblem, normalizeTagName, TagNameError } from './tagName';

export function createTagRepository({ database, services }: ClipDependencies) {
  /** Rejects with `TagNameError`. `color` defaults to the least used one. */
  function createTag(name: string, color?: TagColor): Promise<Tag> {
    return database.runTransaction(['tags'], async (transaction) => {
      const tags = await readTags(transaction);
      const tag = {
        id: services.createId(),
        name: parseTagName(name, tags),
        color: color ?? findLeastUsedColor(tags),
      };
      await transaction.runStatement(
        'INSERT INTO tags (id, name, folded_name, color) VALUES (?, ?, ?, ?)',
        [tag.id, tag.name, foldCase(tag.name), tag.color],
      );
      return tag;
    });
  }

  /** Renames and recolors the tag. Rejects with `TagNameError`. */
  async function updateTag({ id, name, color }: Tag): Promise<void> {
    await database.runTransaction(['tags'], async (transaction) => {
      const otherTags = (await readTags(transaction)).filter((tag) => tag.id !== id);
      const validName = parseTagName(name, otherTags);
      await transaction.runStatement(
        'UPDATE tags SET name = ?, folded_name = ?, color = ? WHERE id = ?',
        [validName, foldCase(validName), color, id],
      );
    });
  }

  async function deleteTag(tagId: string): Promise<void> {
    await database.runTransaction(['tags', 'clip_tags'], (transaction) =>
      transaction.runStatement('DELETE FROM tags WHERE id = ?', [tagId]),
    );
  }

  async function assignTag(clipIds: readonly string[], tagId: string): Promise<void> {
    await database.runTransaction(['clip_tags'], (transaction) =>
      transaction.runStatement(
        `INSERT OR IGNORE INTO clip_tags (clip_id, tag_id) SELECT id, ? FROM clips WHERE id IN ${JSON_LIST_SQL}`,
        [tagId, JSON.stringify(clipIds)],
      ),
    );
  }

  async function unassignTag(clipIds: readonly string[], tagId: string): Promise<void> {
    await database.runTransaction(['clip_tags'], (transaction) =>
      transaction.runStatement(
        `DELETE FROM clip_tags WHERE tag_id = ? AND clip_id IN ${JSON_LIST_SQL}`,
        [tagId, JSON.stringify(clipIds)],
      ),
    );
  }

  /** Maps each tag's ID to the number of `clipIds` that have the tag. Omits counts of zero. */
  async function countTagAssignments(clipIds: readonly string[]): Promise<Record<string, number>> {
    const rows = await database.readRows<{ tagId: string; clipCount: number }>(
      `SELECT tag_id AS tagId, count(*) AS clipCount FROM clip_tags
       WHERE clip_id IN ${JSON_LIST_SQL} GROUP BY tag_id`,
      [JSON.stringify(clipIds)],
    );
    return Object.fromEntries(rows.map(({ tagId, clipCount }) => [tagId, clipCount]));
  }

  return {
    listTags: () => readTags(database),
    createTag,
    updateTag,
    deleteTag,
    assignTag,
    unassignTag,
    countTagAssignments,
  };
}

/** Returns all tags in order of creation, so that a rename does not reorder them. */
export function readTags(reader: SqlReader): Promise<Tag[]> {
  return reader.readRows<Tag>('SELECT id, name, color FROM tags ORDER BY rowid');
}

function parseTagName(name: string, otherTags: readonly Tag[]): string {
  const problem = findTagNameProblem(name, otherTags);
  if (problem) throw new TagNameError(problem, name);
  return normalizeTagName(name);
}

export function findLeastUsedColor(tags: readonly Tag[]): TagColor {
  const useCounts = TAG_COLORS.map((color) => tags.filter((tag) => tag.color === color).length);
  return TAG_COLORS[useCounts.indexOf(Math.min(...useCounts))];
}

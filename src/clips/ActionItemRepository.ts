import type { Transaction } from '../storage/Database';

import type { ActionItem, NewActionItem } from './Clip';
import type { ClipDependencies } from './ClipDependencies';
import { hasClip } from './clipRows';

export type ActionItemRepository = ReturnType<typeof createActionItemRepository>;

export function createActionItemRepository({ database, services }: ClipDependencies) {
  async function listActionItems(clipId: string): Promise<ActionItem[]> {
    const rows = await database.readRows<Omit<ActionItem, 'done'> & { done: number }>(
      'SELECT id, clip_id AS clipId, text, done, source FROM action_items WHERE clip_id = ? ORDER BY sort_index',
      [clipId],
    );
    return rows.map((row) => ({ ...row, done: row.done === 1 }));
  }

  /** Does nothing for a deleted clip. */
  async function replaceActionItems(
    clipId: string,
    items: readonly NewActionItem[],
  ): Promise<void> {
    await database.runTransaction(['action_items'], async (transaction) => {
      if (!(await hasClip(transaction, clipId))) return;
      await transaction.runStatement('DELETE FROM action_items WHERE clip_id = ?', [clipId]);
      await insertActionItems(transaction, clipId, items, services.createId);
    });
  }

  async function setActionItemDone(actionItemId: string, done: boolean): Promise<void> {
    await database.runTransaction(['action_items'], (transaction) =>
      transaction.runStatement('UPDATE action_items SET done = ? WHERE id = ?', [
        Number(done),
        actionItemId,
      ]),
    );
  }

  return { listActionItems, replaceActionItems, setActionItemDone };
}

export async function insertActionItems(
  transaction: Transaction,
  clipId: string,
  items: readonly NewActionItem[],
  createId: () => string,
): Promise<void> {
  for (const [sortIndex, { text, done, source = 'device' }] of items.entries()) {
    await transaction.runStatement(
      'INSERT INTO action_items (id, clip_id, sort_index, text, done, source) VALUES (?, ?, ?, ?, ?, ?)',
      [createId(), clipId, sortIndex, text, Number(done), source],
    );
  }
}

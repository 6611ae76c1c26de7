import type { Clip } from '../Clip';

import type { ImportFailure } from './importFile';

export type ImportState =
  | { status: 'waiting' }
  | { status: 'importing'; fraction: number }
  | { status: 'imported'; clip: Clip }
  | { status: 'failed'; failure: ImportFailure }
  | { status: 'cancelled' };

export type ImportItem = { id: string; fileName: string; state: ImportState };

export type ImportCounts = ReturnType<typeof countImportItems>;

export function isImportPending({ state }: ImportItem): boolean {
  return state.status === 'waiting' || state.status === 'importing';
}

export function countImportItems(items: readonly ImportItem[]) {
  return {
    totalCount: items.length,
    pendingCount: items.filter(isImportPending).length,
    importedCount: items.filter(({ state }) => state.status === 'imported').length,
    failedCount: items.filter(({ state }) => state.status === 'failed').length,
  };
}

import type { ImportCounts } from '../../clips/importing/ImportItem';
import { i18next } from '../../i18n/i18n';

/** `Importing 2 of 5`. */
export function formatImportProgress({ totalCount, pendingCount }: ImportCounts): string {
  return i18next.t('library:import.progressTitle', {
    position: totalCount - pendingCount + 1,
    total: totalCount,
  });
}

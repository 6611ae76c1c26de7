import type { ClipListItem } from '../../clips/search/readClipPage';
import { formatDay } from '../../i18n/formatDate';
import { i18next } from '../../i18n/i18n';

export type ListEntry =
  | { kind: 'header'; key: string; title: string }
  | { kind: 'clip'; key: string; item: ClipListItem };

/** Heads search results with their count, and other clips with their local day. */
export function createListEntries(
  items: readonly ClipListItem[],
  hasMoreItems: boolean,
  now: Date,
): ListEntry[] {
  const entries: ListEntry[] = [];
  let sectionKey = '';
  for (const item of items) {
    const date = new Date(item.clip.createdAt);
    const key = item.matchedQuery ? 'results' : date.toDateString();
    if (key !== sectionKey) {
      sectionKey = key;
      const title = item.matchedQuery
        ? formatResultCount(items.length, hasMoreItems)
        : formatDay(date, now);
      entries.push({ kind: 'header', key, title });
    }
    entries.push({ kind: 'clip', key: item.clip.id, item });
  }
  return entries;
}

function formatResultCount(clipCount: number, hasMoreItems: boolean): string {
  return hasMoreItems
    ? i18next.t('library:search.partialResultCount', { clipCount })
    : i18next.t('library:search.resultCount', { count: clipCount });
}

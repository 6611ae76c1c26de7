import type { Tag } from '../../clips/Clip';
import {
  createExcerpt,
  highlightMatches,
  type HighlightedText,
} from '../../clips/search/highlightMatches';
import type { ClipListItem } from '../../clips/search/readClipPage';
import { formatDay, formatTimeOfDay } from '../../i18n/formatDate';
import { formatDuration, formatPosition, formatSpokenDuration } from '../../i18n/formatDuration';
import { i18next } from '../../i18n/i18n';

/** The words around a match in the transcript or the notes. */
export type MatchExcerpt = { caption: string; text: HighlightedText; accessibleLabel: string };

export type ClipDescription = {
  title: HighlightedText;
  details: string;
  /** Those that match the search come first, since a row shows only a few. */
  tags: (Omit<Tag, 'name'> & { name: HighlightedText })[];
  excerpt: MatchExcerpt | null;
  isFileMissing: boolean;
  accessibleLabel: string;
};

/** Returns the text of a clip's row. */
export function describeClipItem(
  item: ClipListItem,
  allTags: readonly Tag[],
  isFileMissing: boolean,
): ClipDescription {
  const { clip, matchedQuery } = item;
  const date = new Date(clip.createdAt);
  // Search results have no day headers.
  const dateText = matchedQuery ? formatDay(date) : formatTimeOfDay(date);
  const tags = allTags
    .filter(({ id }) => clip.tagIds.includes(id))
    .map((tag) => ({ ...tag, name: highlightMatches(tag.name, matchedQuery) }))
    .sort((left, right) => right.name.ranges.length - left.name.ranges.length);
  const excerpt = createMatchExcerpt(item);
  const labelParts = [
    clip.title,
    i18next.t(`modes.${clip.type}`),
    clip.favorite && i18next.t('library:row.favorite'),
    dateText,
    formatSpokenDuration(clip.durationMs),
    ...tags.map(({ name }) => name.text),
    isFileMissing && i18next.t('library:row.missingFile'),
    excerpt?.accessibleLabel,
  ];

  return {
    title: highlightMatches(clip.title, matchedQuery),
    details: `${dateText} · ${formatDuration(clip.durationMs)}`,
    tags,
    excerpt,
    isFileMissing,
    accessibleLabel: labelParts.filter(Boolean).join(', '),
  };
}

function createMatchExcerpt({
  clip,
  matchedQuery,
  spokenMatch,
}: ClipListItem): MatchExcerpt | null {
  const text = createExcerpt(spokenMatch?.text ?? clip.notes, matchedQuery);
  if (!text) return null;
  if (!spokenMatch) {
    const accessibleLabel = i18next.t('library:row.notesMatch', { text: text.text });
    return { caption: i18next.t('library:row.notes'), text, accessibleLabel };
  }
  const position = formatPosition(spokenMatch.startMs);
  const accessibleLabel = i18next.t('library:row.spokenMatch', { position, text: text.text });
  return { caption: position, text, accessibleLabel };
}

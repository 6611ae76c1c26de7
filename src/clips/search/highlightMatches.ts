import { normalizeSearchText } from './normalizeSearchText';

/** Indexes in UTF-16 code units. `endIndex` is exclusive. */
export type TextRange = { startIndex: number; endIndex: number };

export type HighlightedText = { text: string; ranges: TextRange[] };

/** A character with all that normalization can compose into it: marks, Hangul jamo, voicing marks. */
const CLUSTER_PATTERN = /.[\p{M}\u1160-\u11ff\uff9e\uff9f]*/gsu;

const EXCERPT_LEAD_LENGTH = 20;
const EXCERPT_TRAIL_LENGTH = 160;

/** On Android, Hermes calls Java for each normalization and case conversion. */
const normalizedClusters = new Map<string, string>();

function normalizeCluster(cluster: string): string {
  const normalizedCluster = normalizedClusters.get(cluster) ?? normalizeSearchText(cluster);
  normalizedClusters.set(cluster, normalizedCluster);
  return normalizedCluster;
}

/** Returns the ranges of the original `text` that match `normalizedQuery`, without overlaps. */
function findMatchRanges(text: string, normalizedQuery: string): TextRange[] {
  if (normalizedQuery === '') return [];

  let normalizedText = '';
  /** The range of `text` that each code unit of `normalizedText` comes from. */
  const sourceRanges: TextRange[] = [];
  for (const { 0: cluster, index: startIndex } of text.matchAll(CLUSTER_PATTERN)) {
    normalizedText += normalizeCluster(cluster);
    const sourceRange = { startIndex, endIndex: startIndex + cluster.length };
    while (sourceRanges.length < normalizedText.length) sourceRanges.push(sourceRange);
  }

  const ranges: TextRange[] = [];
  let matchIndex = normalizedText.indexOf(normalizedQuery);
  while (matchIndex >= 0) {
    const nextIndex = matchIndex + normalizedQuery.length;
    const { startIndex } = sourceRanges[matchIndex];
    const { endIndex } = sourceRanges[nextIndex - 1];
    const previousRange = ranges.at(-1);
    if (previousRange && startIndex <= previousRange.endIndex) previousRange.endIndex = endIndex;
    else ranges.push({ startIndex, endIndex });
    matchIndex = normalizedText.indexOf(normalizedQuery, nextIndex);
  }
  return ranges;
}

export function highlightMatches(text: string, normalizedQuery: string): HighlightedText {
  return { text, ranges: findMatchRanges(text, normalizedQuery) };
}

/** Returns the part of `text` around its first match as one line, or null without a match. */
export function createExcerpt(text: string, normalizedQuery: string): HighlightedText | null {
  const firstRange = findMatchRanges(text, normalizedQuery).at(0);
  if (!firstRange) return null;

  const excerpt =
    truncateStart(text.slice(0, firstRange.startIndex)) +
    text.slice(firstRange.startIndex, firstRange.endIndex) +
    truncateEnd(text.slice(firstRange.endIndex));
  return highlightMatches(excerpt.replace(/\s/g, ' ').trim(), normalizedQuery);
}

function truncateStart(text: string): string {
  const codePoints = [...text];
  if (codePoints.length <= EXCERPT_LEAD_LENGTH) return text;
  // Drops the partial word, in scripts that separate words with spaces.
  return `…${codePoints
    .slice(-EXCERPT_LEAD_LENGTH)
    .join('')
    .replace(/^\S*\s+/, '')}`;
}

function truncateEnd(text: string): string {
  const codePoints = [...text];
  if (codePoints.length <= EXCERPT_TRAIL_LENGTH) return text;
  return `${codePoints.slice(0, EXCERPT_TRAIL_LENGTH).join('')}…`;
}

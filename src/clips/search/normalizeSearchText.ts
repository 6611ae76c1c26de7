/**
 * Accents of Latin, Greek and Cyrillic, Hebrew and Arabic vowel points, and variation selectors.
 * Other combining marks, such as Devanagari vowels and Japanese voicing marks, spell the word.
 */
const IGNORED_MARK_PATTERN =
  /[\u0300-\u036f\u0483-\u0489\u1ab0-\u1aff\u1dc0-\u1dff\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0640\u064b-\u065f\u0670\ufe00-\ufe0f]/g;

/** Letters without a Unicode decomposition, and the quotes that a phone's keyboard substitutes. */
const REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ħ: 'h',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Folds case in every script. The round trip maps `ß` to `ss`; the final sigma is positional. */
export function foldCase(text: string): string {
  return text.toLowerCase().toUpperCase().toLowerCase().replaceAll('ς', 'σ');
}

/**
 * Removes the differences that search ignores: case, accents, compatibility forms and the kind of
 * whitespace. The result is stored, so a change here needs a migration that recomputes it.
 */
export function normalizeSearchText(text: string): string {
  return foldCase(text.normalize('NFKD').replace(IGNORED_MARK_PATTERN, ''))
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character])
    .replace(/[\s\0]/g, ' ')
    .normalize('NFC');
}

/** Returns the normalized text to find, which is empty when `query` selects every clip. */
export function normalizeQuery(query: string): string {
  return normalizeSearchText(query).trim();
}

/** Folds case in every script. The round trip maps `ß` to `ss`; the final sigma is positional. */
export function foldCase(text: string): string {
  return text.toLowerCase().toUpperCase().toLowerCase().replaceAll('ς', 'σ');
}

/** Removes the differences that search ignores: case, accents and compatibility forms. */
export function normalizeSearchText(text: string): string {
  return foldCase(text.normalize('NFKD')).replace(/[\u0300-\u036f]/g, '');
}

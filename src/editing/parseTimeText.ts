/** Parses `65.5`, `1:05.5` or `1:02:03` to milliseconds. Returns null for any other text. */
export function parseTimeText(text: string): number | null {
  // NFKC converts the full-width digits and colon of East Asian keyboards.
  const match = /^(\d+(?::[0-5]\d){0,2})(?:[.,](\d{1,3}))?$/.exec(text.normalize('NFKC').trim());
  if (!match) return null;
  const [, wholeText, fractionText = ''] = match;
  const seconds = wholeText.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  return seconds * 1000 + Number(fractionText.padEnd(3, '0'));
}

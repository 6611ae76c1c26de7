export const MINIMUM_CLIP_SEC = 15;
export const MAXIMUM_CLIP_SEC = 900;
export const CLIP_LENGTH_PRESETS_SEC = [15, 30, 60, 120, 300, 600, 900];

export type ClipLengthResult =
  { isValid: true; lengthSec: number } | { isValid: false; reason: 'format' | 'range' };

/** Parses whole seconds (`90`) or minutes and seconds (`1:30`). */
export function parseClipLength(text: string): ClipLengthResult {
  // NFKC converts the full-width digits and colon of East Asian keyboards.
  const match = /^(\d+)(?::([0-5]\d))?$/.exec(text.normalize('NFKC').trim());
  if (!match) return { isValid: false, reason: 'format' };
  const [, first, second] = match;
  const lengthSec = second === undefined ? Number(first) : Number(first) * 60 + Number(second);
  return lengthSec >= MINIMUM_CLIP_SEC && lengthSec <= MAXIMUM_CLIP_SEC
    ? { isValid: true, lengthSec }
    : { isValid: false, reason: 'range' };
}

import type { TimedText } from './Transcriber';

/** Android reports no duration for the last word of an utterance. */
const MINIMUM_CUE_MS = 1_000;

export function formatPlainText(segments: readonly TimedText[]): string {
  return segments.map((segment) => segment.text).join('\n');
}

/** `01:02:03,004` */
function formatSrtTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(11, 23).replace('.', ',');
}

/** SubRip subtitles. A short cue is extended for reading, but never into the next cue. */
export function formatSrt(segments: readonly TimedText[]): string {
  return segments
    .map(({ startMs, endMs, text }, index) => {
      const nextStartMs = segments.at(index + 1)?.startMs ?? Infinity;
      const cueEndMs = Math.min(Math.max(endMs, startMs + MINIMUM_CUE_MS), nextStartMs);
      return `${index + 1}\n${formatSrtTime(startMs)} --> ${formatSrtTime(cueEndMs)}\n${text}\n`;
    })
    .join('\n');
}

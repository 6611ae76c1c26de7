import type { NewTranscriptSegment } from '../../src/clips/Clip';

const SEGMENT_MS = 5000;

/** Returns consecutive five-second transcript segments, from 0. */
export function createSegments(...texts: string[]): NewTranscriptSegment[] {
  return texts.map((text, index) => ({
    startMs: index * SEGMENT_MS,
    endMs: (index + 1) * SEGMENT_MS,
    text,
    language: 'en-US',
  }));
}

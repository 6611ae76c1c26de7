import type { NewTranscriptSegment } from '../../src/clips/Clip';

import transcripts from './speech/transcripts.json';

export const SAMPLE_CLIP_IDS = {
  /** Music, 1:00, a favorite with markers. */
  bridge: 'sample-bridge',
  /** Speech with a transcript that contains "budget", notes, markers, a summary and action items. */
  tourPlanning: 'sample-tour-planning',
  /** Video, 0:30. */
  backhandDrill: 'sample-backhand-drill',
  /** Speech with a transcript. */
  podcastOpening: 'sample-podcast-opening',
  /** Music, 0:24. */
  chorusHarmony: 'sample-chorus-harmony',
  /** Speech without a transcript. */
  studioIdea: 'sample-studio-idea',
} as const;

/** What is said in the `studioIdea` clip. */
export const UNTRANSCRIBED_SAMPLE_SEGMENTS: NewTranscriptSegment[] = transcripts.studioIdea;

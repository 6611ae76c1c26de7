import type { Clip, ClipType } from '../clips/Clip';
import type { TimeRange } from '../media/RenderPlan';

import type { MediaPlayer } from './PlaybackServices';

export const MINIMUM_PLAYBACK_RATE = 0.5;
export const MAXIMUM_PLAYBACK_RATE = 2;

export type PlaybackSource = {
  /** A clip's ID, or any other key for a temporary preview. */
  id: string;
  /** Relative to the document directory. */
  path: string;
  type: ClipType;
  durationMs: number;
  /** Only a clip has a title and lock-screen controls. */
  clipTitle?: string;
};

export type PlaybackOptions = {
  rate: number;
  /** From 0 (muted) to 1. */
  volume: number;
  /** Repeats `range`, or the whole source when `range` is null. */
  isLooping: boolean;
  /** Playback starts inside the range, and ends or repeats at its end. */
  range: TimeRange | null;
};

export type PlaybackStatus = 'paused' | 'playing' | 'ended' | 'failed';

export type SourceState = PlaybackOptions & { status: PlaybackStatus; positionMs: number };

export type PlaybackState = SourceState & {
  source: PlaybackSource | null;
  player: MediaPlayer | null;
  /** True while playback comes out of the speaker during a capture. */
  isCapturedThroughSpeaker: boolean;
};

/** The state of a source that is not loaded, or was just loaded. */
export const INITIAL_SOURCE_STATE: SourceState = {
  status: 'paused',
  positionMs: 0,
  rate: 1,
  volume: 1,
  isLooping: false,
  range: null,
};

export function getClipSource(
  clip: Pick<Clip, 'id' | 'filePath' | 'type' | 'durationMs' | 'title'>,
): PlaybackSource {
  const { id, filePath, type, durationMs, title } = clip;
  return { id, path: filePath, type, durationMs, clipTitle: title };
}

export function selectSourceState(state: PlaybackState, sourceId: string): SourceState {
  return state.source?.id === sourceId ? state : INITIAL_SOURCE_STATE;
}

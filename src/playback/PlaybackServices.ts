import type { ComponentType } from 'react';

import type { ClipType } from '../clips/Clip';

export type PlayerEvent =
  /** Emitted once. The player accepts commands from then on. */
  | { type: 'ready' }
  | { type: 'position'; positionMs: number }
  /** Also reports changes from the lock screen, a headset or a call. */
  | { type: 'playingChanged'; isPlaying: boolean }
  | { type: 'ended' }
  | { type: 'failed' };

export type PlayerListener = (event: PlayerEvent) => void;

/** Plays one file. It starts paused at position 0, and emits no event after `releasePlayer`. */
export type MediaPlayer = {
  resumePlayback: () => void;
  pausePlayback: () => void;
  /** Position events can report the previous position until the promise resolves. */
  seekToPosition: (positionMs: number) => Promise<void>;
  /** Keeps the pitch. */
  setRate: (rate: number) => void;
  /** `volume` is from 0 to 1. */
  setVolume: (volume: number) => void;
  /** A looping player emits no `ended` event. */
  setLooping: (isLooping: boolean) => void;
  /** A null `title` removes the lock-screen controls. */
  setLockScreenTitle: (title: string | null) => void;
  releasePlayer: () => void;
};

export type VideoViewProps = {
  /** A player created for the type `video`. */
  player: MediaPlayer;
  isFullScreen: boolean;
  onFullScreenExit: () => void;
};

export type PlaybackServices = {
  createPlayer: (path: string, type: ClipType, listener: PlayerListener) => MediaPlayer;
  /** Selects the playback audio session. On iOS this would end a capture. */
  configurePlaybackSession: () => Promise<void>;
  /** Fills its parent with the picture of `player`. */
  VideoView: ComponentType<VideoViewProps>;
};

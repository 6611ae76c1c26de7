import { createStore } from 'zustand';

import { clampNumber } from '../utils/clampNumber';

import type { PlaybackServices, PlayerEvent } from './PlaybackServices';
import {
  INITIAL_SOURCE_STATE,
  MAXIMUM_PLAYBACK_RATE,
  MINIMUM_PLAYBACK_RATE,
  type PlaybackOptions,
  type PlaybackSource,
  type PlaybackState,
} from './PlaybackState';

/**
 * Owns the app's only player. A method that takes a `source` loads it first, which stops any other.
 * The store holds the requested state at once; the player follows when it is ready.
 */
export class PlaybackController {
  readonly store = createStore<PlaybackState>(() => ({
    ...INITIAL_SOURCE_STATE,
    source: null,
    player: null,
    isCapturedThroughSpeaker: false,
  }));

  private isPlayerReady = false;
  private pendingSeek: Promise<void> | null = null;
  /** A player can report a pause just before its end, so `status` cannot tell why it ended. */
  private wasPlayingSinceLastPause = false;

  constructor(private readonly createPlayer: PlaybackServices['createPlayer']) {}

  /** Loads `source` paused. A new `path` under the loaded `id` keeps the position and options. */
  loadSource = (source: PlaybackSource): void => {
    const state = this.store.getState();
    const hasSameId = state.source?.id === source.id;
    if (hasSameId && state.source?.path === source.path && state.status !== 'failed') return;

    this.releasePlayer();
    const retainedState = hasSameId ? state : INITIAL_SOURCE_STATE;
    this.store.setState({
      ...retainedState,
      source,
      status: 'paused',
      positionMs: Math.min(retainedState.positionMs, source.durationMs),
      player: this.createPlayer(source.path, source.type, this.handlePlayerEvent),
    });
  };

  /** Does nothing unless `sourceId` is loaded. */
  unloadSource = (sourceId: string): void => {
    if (this.store.getState().source?.id !== sourceId) return;
    this.releasePlayer();
    this.store.setState({ ...INITIAL_SOURCE_STATE, source: null, player: null });
  };

  /** Without `startMs` it resumes, or restarts when the position is at the end or out of range. */
  playSource = (source: PlaybackSource, startMs?: number): void => {
    this.loadSource(source);
    if (startMs !== undefined) this.seekSource(source, startMs);
    const { positionMs, range } = this.store.getState();
    const bounds = range ?? { startMs: 0, endMs: source.durationMs };
    if (positionMs < bounds.startMs || positionMs >= bounds.endMs) this.moveTo(bounds.startMs);
    this.resumePlayer();
  };

  pausePlayback = (): void => {
    this.wasPlayingSinceLastPause = false;
    if (this.store.getState().status !== 'playing') return;
    this.store.setState({ status: 'paused' });
    this.getReadyPlayer()?.pausePlayback();
  };

  togglePlayback = (source: PlaybackSource): void => {
    const state = this.store.getState();
    if (state.source?.id === source.id && state.status === 'playing') this.pausePlayback();
    else this.playSource(source);
  };

  /** Keeps playing or stays paused. */
  seekSource = (source: PlaybackSource, positionMs: number): void => {
    this.loadSource(source);
    if (this.store.getState().status === 'ended') this.store.setState({ status: 'paused' });
    this.moveTo(clampNumber(positionMs, 0, source.durationMs));
  };

  /** Seeks relative to the position. A negative `offsetMs` goes back. */
  skipSource = (source: PlaybackSource, offsetMs: number): void => {
    this.loadSource(source);
    this.seekSource(source, this.store.getState().positionMs + offsetMs);
  };

  /** The options last until another source is loaded. */
  setOptions = (source: PlaybackSource, options: Partial<PlaybackOptions>): void => {
    this.loadSource(source);
    const { rate, volume, isLooping, range } = { ...this.store.getState(), ...options };
    if (range && range.startMs >= range.endMs) {
      throw new RangeError(`Empty range: startMs=${range.startMs}, endMs=${range.endMs}`);
    }
    this.store.setState({
      rate: clampNumber(rate, MINIMUM_PLAYBACK_RATE, MAXIMUM_PLAYBACK_RATE),
      volume: clampNumber(volume, 0, 1),
      isLooping,
      range,
    });
    this.applyOptions();
  };

  private getReadyPlayer() {
    return this.isPlayerReady ? this.store.getState().player : null;
  }

  private releasePlayer(): void {
    this.isPlayerReady = false;
    this.pendingSeek = null;
    this.wasPlayingSinceLastPause = false;
    this.store.getState().player?.releasePlayer();
  }

  private resumePlayer(): void {
    this.wasPlayingSinceLastPause = true;
    this.store.setState({ status: 'playing' });
    this.getReadyPlayer()?.resumePlayback();
  }

  private applyOptions(): void {
    const { rate, volume, isLooping, range } = this.store.getState();
    const player = this.getReadyPlayer();
    player?.setRate(rate);
    player?.setVolume(volume);
    player?.setLooping(isLooping && range === null);
  }

  private moveTo(positionMs: number): void {
    this.store.setState({ positionMs });
    const seek = this.getReadyPlayer()?.seekToPosition(positionMs);
    if (!seek) return;
    this.pendingSeek = seek;
    const finishSeek = () => {
      if (this.pendingSeek === seek) this.pendingSeek = null;
    };
    seek.then(finishSeek, finishSeek);
  }

  private handlePlayerEvent = (event: PlayerEvent): void => {
    switch (event.type) {
      case 'ready':
        return this.handleReady();
      case 'position':
        return this.handlePosition(event.positionMs);
      case 'playingChanged':
        return this.handlePlayingChange(event.isPlaying);
      case 'ended':
        return this.handleEnd();
      case 'failed':
        this.releasePlayer();
        return this.store.setState({ status: 'failed', player: null });
    }
  };

  private handleReady(): void {
    this.isPlayerReady = true;
    const { positionMs, status } = this.store.getState();
    this.applyOptions();
    if (positionMs > 0) this.moveTo(positionMs);
    if (status === 'playing') this.resumePlayer();
  }

  private handlePosition(positionMs: number): void {
    const { source, status, range } = this.store.getState();
    if (!source || !this.isPlayerReady || this.pendingSeek || status === 'ended') return;
    if (status === 'playing' && range && positionMs >= range.endMs) this.handleEnd();
    else this.store.setState({ positionMs: Math.min(positionMs, source.durationMs) });
  }

  private handlePlayingChange(isPlaying: boolean): void {
    if (isPlaying) {
      this.wasPlayingSinceLastPause = true;
      this.store.setState({ status: 'playing' });
    } else if (this.store.getState().status === 'playing') {
      this.store.setState({ status: 'paused' });
    }
  }

  private handleEnd(): void {
    const { source, isLooping, range } = this.store.getState();
    if (!source) return;
    if (isLooping && this.wasPlayingSinceLastPause) {
      this.moveTo(range?.startMs ?? 0);
      this.resumePlayer();
      return;
    }
    this.wasPlayingSinceLastPause = false;
    this.store.setState({ status: 'ended', positionMs: range?.endMs ?? source.durationMs });
    // ExoPlayer would otherwise resume by itself after the next seek.
    this.getReadyPlayer()?.pausePlayback();
  }
}

import type { ClipType } from '../../../src/clips/Clip';
import type {
  MediaPlayer,
  PlayerEvent,
  PlayerListener,
} from '../../../src/playback/PlaybackServices';

/** A player whose clock the test moves. It becomes ready, or fails, in a microtask. */
export class FakePlayer implements MediaPlayer {
  isPlaying = false;
  isLooping = false;
  isReleased = false;
  positionMs = 0;
  rate = 1;
  volume = 1;
  lockScreenTitle: string | null = null;

  constructor(
    readonly path: string,
    readonly type: ClipType,
    private readonly listener: PlayerListener,
    isPlayable: boolean,
  ) {
    void Promise.resolve().then(() => this.emitEvent({ type: isPlayable ? 'ready' : 'failed' }));
  }

  resumePlayback() {
    this.isPlaying = true;
  }

  pausePlayback() {
    this.isPlaying = false;
  }

  async seekToPosition(positionMs: number) {
    this.positionMs = positionMs;
  }

  setRate(rate: number) {
    this.rate = rate;
  }

  setVolume(volume: number) {
    this.volume = volume;
  }

  setLooping(isLooping: boolean) {
    this.isLooping = isLooping;
  }

  setLockScreenTitle(title: string | null) {
    this.lockScreenTitle = title;
  }

  releasePlayer() {
    this.isReleased = true;
    this.isPlaying = false;
    this.lockScreenTitle = null;
  }

  emitEvent(event: PlayerEvent) {
    if (!this.isReleased) this.listener(event);
  }

  /** Simulates playback that has reached `positionMs`. */
  reportPosition(positionMs: number) {
    this.positionMs = positionMs;
    this.emitEvent({ type: 'position', positionMs });
  }

  /** Simulates playback that has reached the end of the file. */
  reportEnd() {
    this.isPlaying = false;
    this.emitEvent({ type: 'playingChanged', isPlaying: false });
    this.emitEvent({ type: 'ended' });
  }
}

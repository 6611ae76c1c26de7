import { createVideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { EventEmitter } from 'node:events';

import type { PlayerEvent } from '../../playback/PlaybackServices';

import { createExpoVideoPlayer } from './createExpoVideoPlayer';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

/** Behaves as expo-video's iOS player. */
class VideoPlayerDouble {
  readonly emitter = new EventEmitter();
  status: VideoPlayerStatus = 'loading';
  playing = false;
  loop = false;
  private rate = 1;

  get playbackRate() {
    return this.rate;
  }

  set playbackRate(rate: number) {
    this.rate = rate;
    this.playing = true;
  }

  addListener(name: string, listener: () => void) {
    this.emitter.on(name, listener);
    return { remove: () => this.emitter.off(name, listener) };
  }

  changeStatus(status: VideoPlayerStatus) {
    this.status = status;
    this.emitter.emit('statusChange', { status });
  }

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  release() {}
}

function createAdapter() {
  const nativePlayer = new VideoPlayerDouble();
  (createVideoPlayer as jest.Mock).mockReturnValue(nativePlayer);
  const events: PlayerEvent[] = [];
  const player = createExpoVideoPlayer('file:///clip.mp4', (event) => events.push(event));
  return { player, nativePlayer, events };
}

it('reports readiness once, although each seek loads again', () => {
  const { nativePlayer, events } = createAdapter();

  nativePlayer.changeStatus('readyToPlay');
  nativePlayer.changeStatus('loading');
  nativePlayer.changeStatus('readyToPlay');

  expect(events).toEqual([{ type: 'ready' }]);
});

it('reports a file that fails to load', () => {
  const { nativePlayer, events } = createAdapter();

  nativePlayer.changeStatus('error');

  expect(events).toEqual([{ type: 'failed' }]);
});

it('stays paused when the rate changes', () => {
  const { player, nativePlayer } = createAdapter();

  player.setRate(1.5);

  expect(nativePlayer).toMatchObject({ playbackRate: 1.5, playing: false });
});

it('keeps playing when the rate changes', () => {
  const { player, nativePlayer } = createAdapter();
  player.resumePlayback();

  player.setRate(1.5);

  expect(nativePlayer.playing).toBe(true);
});

it('does not report buffering as a pause', () => {
  const { nativePlayer, events } = createAdapter();

  nativePlayer.emitter.emit('playingChange', { isPlaying: false });

  expect(events).toEqual([]);
});

it('does not report the end of a loop iteration', () => {
  const { player, nativePlayer, events } = createAdapter();
  player.setLooping(true);

  nativePlayer.emitter.emit('playToEnd');

  expect(events).toEqual([]);
});

it('emits nothing after its release', () => {
  const { player, nativePlayer, events } = createAdapter();

  player.releasePlayer();
  nativePlayer.emitter.emit('timeUpdate', { currentTime: 1 });

  expect(events).toEqual([]);
});

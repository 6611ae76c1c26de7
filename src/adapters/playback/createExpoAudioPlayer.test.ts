import { createAudioPlayer, type AudioStatus } from 'expo-audio';

import type { PlayerEvent } from '../../playback/PlaybackServices';
import { createEmitter } from '../../utils/createEmitter';

import { createExpoAudioPlayer } from './createExpoAudioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));

const LOADED_STATUS = { isLoaded: true, playing: false, didJustFinish: false, currentTime: 0 };

/** The double reports every change as one complete status, as expo-audio does. */
function createAdapter({ isLoaded = false } = {}) {
  const statusEmitter = createEmitter<Partial<AudioStatus>>();
  const nativePlayer = {
    isLoaded,
    paused: true,
    currentStatus: LOADED_STATUS,
    addListener: (_name: string, listener: (status: Partial<AudioStatus>) => void) => ({
      remove: statusEmitter.addListener(listener),
    }),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  (createAudioPlayer as jest.Mock).mockReturnValue(nativePlayer);
  const events: PlayerEvent[] = [];
  const player = createExpoAudioPlayer('file:///clip.m4a', (event) => events.push(event));
  const emitStatus = (changes: Partial<AudioStatus> = {}) =>
    statusEmitter.emitEvent({ ...LOADED_STATUS, ...changes });
  const getEvents = (type: PlayerEvent['type']) => events.filter((event) => event.type === type);
  return { player, nativePlayer, emitStatus, getEvents };
}

it('keeps the audio session active, so that a pause does not end a capture', () => {
  createAdapter();

  expect(createAudioPlayer).toHaveBeenLastCalledWith(
    { uri: 'file:///clip.m4a' },
    expect.objectContaining({ keepAudioSessionActive: true }),
  );
});

it('reports readiness once, although Android is not loaded during each seek', () => {
  const { emitStatus, getEvents } = createAdapter();

  for (const isLoaded of [false, true, false, true]) emitStatus({ isLoaded });

  expect(getEvents('ready')).toHaveLength(1);
});

it('reports readiness for a file that loaded before the listener was attached', async () => {
  const { getEvents } = createAdapter({ isLoaded: true });

  await Promise.resolve();

  expect(getEvents('ready')).toHaveLength(1);
});

it('reports the position in milliseconds', () => {
  const { emitStatus, getEvents } = createAdapter();
  emitStatus();

  emitStatus({ currentTime: 1.5 });

  expect(getEvents('position')).toEqual([{ type: 'position', positionMs: 1500 }]);
});

it('does not report buffering as a pause', () => {
  const { nativePlayer, emitStatus, getEvents } = createAdapter();
  emitStatus();
  nativePlayer.paused = false;
  emitStatus({ playing: true });

  emitStatus({ playing: false });

  expect(getEvents('playingChanged')).toEqual([{ type: 'playingChanged', isPlaying: true }]);
});

it('reports the end once when consecutive statuses carry it', () => {
  const { emitStatus, getEvents } = createAdapter();
  emitStatus();

  emitStatus({ didJustFinish: true });
  emitStatus({ didJustFinish: true });

  expect(getEvents('ended')).toHaveLength(1);
});

it('reports a file that fails to load', () => {
  const { emitStatus, getEvents } = createAdapter();

  emitStatus({ isLoaded: false, error: 'Source error' });

  expect(getEvents('failed')).toHaveLength(1);
});

it('reports a failure when the audio session cannot be activated', () => {
  const { player, nativePlayer, getEvents } = createAdapter();
  nativePlayer.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  player.resumePlayback();

  expect(getEvents('failed')).toHaveLength(1);
});

it('seeks in seconds without tolerance', async () => {
  const { player, nativePlayer } = createAdapter();

  await player.seekToPosition(2500);

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(2.5, 0, 0);
});

it('emits nothing after its release', async () => {
  const { player, emitStatus, getEvents } = createAdapter({ isLoaded: true });

  player.releasePlayer();
  emitStatus();
  await Promise.resolve();

  expect(getEvents('ready')).toEqual([]);
});

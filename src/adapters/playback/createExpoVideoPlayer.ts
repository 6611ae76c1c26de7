import { createVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';

import type { MediaPlayer, PlayerListener } from '../../playback/PlaybackServices';

const UPDATE_INTERVAL_SEC = 0.05;

export type ExpoVideoPlayer = MediaPlayer & { nativePlayer: VideoPlayer };

export function createExpoVideoPlayer(uri: string, listener: PlayerListener): ExpoVideoPlayer {
  const player = createVideoPlayer({ uri });
  player.preservesPitch = true;
  player.timeUpdateEventInterval = UPDATE_INTERVAL_SEC;
  // Interrupts other apps only while audible. The patch of expo-video protects a capture's session.
  player.audioMixingMode = 'auto';
  let isReleased = false;
  let isReady = false;

  function handleStatus(status: VideoPlayerStatus): void {
    if (status === 'error') return listener({ type: 'failed' });
    if (status !== 'readyToPlay' || isReady) return;
    isReady = true;
    listener({ type: 'ready' });
  }

  const subscriptions = [
    player.addListener('statusChange', ({ status }) => handleStatus(status)),
    player.addListener('playingChange', ({ isPlaying }) => {
      // Refilling the buffer after a seek is not a pause.
      if (isPlaying || player.status !== 'loading') listener({ type: 'playingChanged', isPlaying });
    }),
    player.addListener('timeUpdate', ({ currentTime }) =>
      listener({ type: 'position', positionMs: currentTime * 1000 }),
    ),
    player.addListener('playToEnd', () => {
      if (!player.loop) listener({ type: 'ended' });
    }),
  ];
  // The file can finish loading before the listeners are attached.
  queueMicrotask(() => {
    if (!isReleased) handleStatus(player.status);
  });

  return {
    nativePlayer: player,
    resumePlayback: () => player.play(),
    pausePlayback: () => player.pause(),
    seekToPosition: async (positionMs) => {
      player.currentTime = positionMs / 1000;
    },
    setRate: (rate) => {
      if (rate === player.playbackRate) return;
      const wasPlaying = player.playing;
      player.playbackRate = rate;
      // Setting the rate starts a paused AVPlayer.
      if (!wasPlaying) player.pause();
    },
    setVolume: (volume) => {
      player.volume = volume;
    },
    setLooping: (isLooping) => {
      player.loop = isLooping;
    },
    // Video pauses in the background, so it has no lock-screen controls.
    setLockScreenTitle: () => undefined,
    releasePlayer: () => {
      isReleased = true;
      subscriptions.forEach((subscription) => subscription.remove());
      player.pause();
      player.release();
    },
  };
}

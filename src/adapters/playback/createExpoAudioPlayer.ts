import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

import { i18next } from '../../i18n/i18n';
import type { MediaPlayer, PlayerListener } from '../../playback/PlaybackServices';

/** Also the longest time that playback runs past the end of an A-B range. */
const UPDATE_INTERVAL_MS = 50;

export function configurePlaybackSession(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // Lock-screen controls require this mode.
    interruptionMode: 'doNotMix',
  });
}

export function createExpoAudioPlayer(uri: string, listener: PlayerListener): MediaPlayer {
  const player = createAudioPlayer(
    { uri },
    // By default a pause deactivates the iOS audio session, which ends a capture.
    { updateInterval: UPDATE_INTERVAL_MS, keepAudioSessionActive: true },
  );
  let isReleased = false;
  let isReady = false;
  let wasPlaying = false;
  let hadFinished = false;

  function handleStatus(status: AudioStatus): void {
    if (isReleased) return;
    if (status.error) return listener({ type: 'failed' });
    if (!isReady) {
      isReady = status.isLoaded;
      if (isReady) listener({ type: 'ready' });
      return;
    }

    // `playing` is false while iOS refills its buffer after a seek.
    const isPlaying = status.playing || !player.paused;
    if (isPlaying !== wasPlaying) listener({ type: 'playingChanged', isPlaying });
    if (!status.didJustFinish)
      listener({ type: 'position', positionMs: status.currentTime * 1000 });
    else if (!hadFinished) listener({ type: 'ended' });
    wasPlaying = isPlaying;
    hadFinished = status.didJustFinish;
  }

  const subscription = player.addListener('playbackStatusUpdate', handleStatus);
  // The file can finish loading before the listener is attached.
  queueMicrotask(() => {
    if (!isReleased && !isReady && player.isLoaded) handleStatus(player.currentStatus);
  });

  return {
    resumePlayback: () => {
      try {
        player.play();
      } catch {
        // iOS refuses to activate the audio session during a call.
        listener({ type: 'failed' });
      }
    },
    pausePlayback: () => player.pause(),
    // The default tolerance on iOS is unlimited.
    seekToPosition: (positionMs) => player.seekTo(positionMs / 1000, 0, 0),
    setRate: (rate) => player.setPlaybackRate(rate, 'high'),
    setVolume: (volume) => {
      player.volume = volume;
    },
    setLooping: (isLooping) => {
      player.loop = isLooping;
    },
    setLockScreenTitle: (title) => {
      if (title === null) return player.setActiveForLockScreen(false);
      player.setActiveForLockScreen(
        true,
        { title, artist: i18next.t('appName') },
        { showSeekBackward: true, showSeekForward: true },
      );
    },
    releasePlayer: () => {
      isReleased = true;
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}

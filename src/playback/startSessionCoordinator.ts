import type { StoreApi } from 'zustand';

import type { MediaPlayer, PlaybackServices } from './PlaybackServices';
import type { PlaybackState } from './PlaybackState';

type Dependencies = Pick<PlaybackServices, 'configurePlaybackSession'> & {
  audioSession: { isSpeakerOutput: () => boolean };
};

/** Gives playback the audio session and the lock screen only while no capture is active. */
export async function startSessionCoordinator(
  store: StoreApi<PlaybackState>,
  { configurePlaybackSession, audioSession }: Dependencies,
) {
  let isCaptureActive = false;
  let wasPlayingWhileIdle = false;
  let lockScreen: { player: MediaPlayer | null; title: string | null } = {
    player: null,
    title: null,
  };

  async function configureSession(): Promise<void> {
    // The system refuses this during a call. The next playback configures the session again.
    await configurePlaybackSession().catch(() => undefined);
  }

  function updateSession({ status }: PlaybackState): void {
    const isPlayingWhileIdle = status === 'playing' && !isCaptureActive;
    if (isPlayingWhileIdle && !wasPlayingWhileIdle) void configureSession();
    wasPlayingWhileIdle = isPlayingWhileIdle;
  }

  /** The controls appear with playback and remain through a pause, so that it can be resumed. */
  function updateLockScreen({ player, source, status }: PlaybackState): void {
    const currentTitle = lockScreen.player === player ? lockScreen.title : null;
    const isVisible =
      !isCaptureActive && (status === 'playing' || (status === 'paused' && currentTitle !== null));
    const title = isVisible ? (source?.clipTitle ?? null) : null;
    lockScreen = { player, title };
    if (title !== currentTitle) player?.setLockScreenTitle(title);
  }

  /** Runs on every position update, which also detects a change of the output route. */
  function updateSpeakerState(state: PlaybackState): void {
    const isAudible = state.status === 'playing' && state.volume > 0;
    const isCapturedThroughSpeaker = isCaptureActive && isAudible && audioSession.isSpeakerOutput();
    if (isCapturedThroughSpeaker !== state.isCapturedThroughSpeaker) {
      store.setState({ isCapturedThroughSpeaker });
    }
  }

  function applyState(): void {
    const state = store.getState();
    updateSession(state);
    updateLockScreen(state);
    updateSpeakerState(state);
  }

  // Enables background playback for the case that the first playback starts during a capture.
  await configureSession();
  store.subscribe(applyState);

  return {
    /** Call with true before the microphone starts, and with false once the recorder is idle. */
    setCaptureActive: (isActive: boolean): void => {
      isCaptureActive = isActive;
      applyState();
    },
  };
}

import { waitFor } from '@testing-library/react-native';

import { addTestClip } from '../../test/helpers/addTestClip';
import { startTestRuntime } from '../../test/helpers/startTestRuntime';

import { getClipSource } from './PlaybackState';

async function startWithClip() {
  const runtime = await startTestRuntime();
  const clip = await addTestClip(runtime, { title: 'Bridge idea' });
  runtime.services.configurePlaybackSession.mockClear();

  async function playSource(source = getClipSource(clip)) {
    runtime.playback.playSource(source);
    await Promise.resolve();
    return runtime.services.getLatestPlayer();
  }
  return { ...runtime, clip, playSource };
}

it('stops when the clip is deleted', async () => {
  const { clips, clip, playSource } = await startWithClip();
  const player = await playSource();

  await clips.deleteClips([clip.id]);

  expect(player.isReleased).toBe(true);
});

describe('audio session', () => {
  it('is configured when playback starts while idle', async () => {
    const { services, playSource } = await startWithClip();

    await playSource();

    expect(services.configurePlaybackSession).toHaveBeenCalledTimes(1);
  });

  it('is left alone when playback starts during a capture', async () => {
    const { services, playback, playSource } = await startWithClip();
    playback.setCaptureActive(true);

    const player = await playSource();

    expect(player.isPlaying).toBe(true);
    expect(services.configurePlaybackSession).not.toHaveBeenCalled();
  });

  it('is configured when a capture ends during playback', async () => {
    const { services, playback, playSource } = await startWithClip();
    playback.setCaptureActive(true);
    await playSource();

    playback.setCaptureActive(false);

    expect(services.configurePlaybackSession).toHaveBeenCalledTimes(1);
  });
});

describe('lock-screen controls', () => {
  it('remain while the clip is paused', async () => {
    const { playback, playSource } = await startWithClip();
    const player = await playSource();

    playback.pausePlayback();

    expect(player.lockScreenTitle).toBe('Bridge idea');
  });

  it('do not appear for a clip that was only opened', async () => {
    const { playback, services, clip } = await startWithClip();

    playback.seekSource(getClipSource(clip), 5000);

    expect(services.getLatestPlayer().lockScreenTitle).toBeNull();
  });

  it('do not appear for a preview', async () => {
    const { clip, playSource } = await startWithClip();

    const player = await playSource({
      id: 'preview',
      path: clip.filePath,
      type: 'audio',
      durationMs: 1000,
    });

    expect(player.lockScreenTitle).toBeNull();
  });

  it('disappear as soon as a capture starts', async () => {
    const { playback, playSource } = await startWithClip();
    const player = await playSource();

    playback.setCaptureActive(true);

    expect(player.lockScreenTitle).toBeNull();
  });

  it('follow a change of the title', async () => {
    const { clips, clip, playSource } = await startWithClip();
    const player = await playSource();

    await clips.updateClip(clip.id, { title: 'Chorus idea' });

    await waitFor(() => expect(player.lockScreenTitle).toBe('Chorus idea'));
  });
});

describe('speaker hint', () => {
  it('applies to playback through the speaker during a capture', async () => {
    const { playback, playSource } = await startWithClip();
    playback.setCaptureActive(true);

    await playSource();

    expect(playback.store.getState().isCapturedThroughSpeaker).toBe(true);
  });

  it('ends when headphones are connected', async () => {
    const { playback, services, playSource } = await startWithClip();
    playback.setCaptureActive(true);
    const player = await playSource();

    services.audioSession.usesSpeaker = false;
    player.reportPosition(50);

    expect(playback.store.getState().isCapturedThroughSpeaker).toBe(false);
  });

  it('does not apply while idle', async () => {
    const { playback, playSource } = await startWithClip();

    await playSource();

    expect(playback.store.getState().isCapturedThroughSpeaker).toBe(false);
  });
});

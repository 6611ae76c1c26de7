import {
  expectCountingSignal,
  flushPromises,
  getSavedClip,
  getSession,
  relaunchRuntime,
} from '../../../test/helpers/recordingHelpers';
import {
  getRemuxedSegments,
  recordVideoSeconds,
  startVideoRuntime,
} from '../../../test/helpers/videoHelpers';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

describe('lost video', () => {
  it.each(['lostFile', 'corruptFile'] as const)(
    'keeps the audio of a %s segment',
    async (fault) => {
      const runtime = await startVideoRuntime();
      await recordVideoSeconds(runtime, 5);
      runtime.services.camera.nextFault = fault;
      await recordVideoSeconds(runtime, 20);

      const clip = getSavedClip(await runtime.commands.saveClip('screen'));

      expect(getRemuxedSegments(runtime)).toHaveLength(2);
      expectCountingSignal(runtime, clip.filePath, { startFrame: 0, endFrame: 2500 });
    },
  );

  it('saves an audio clip when the only segment was open at a kill', async () => {
    const killed = await startVideoRuntime();
    await recordVideoSeconds(killed, 8);
    const { commands } = await relaunchRuntime(killed);

    expect(getSavedClip(await commands.saveClip('screen'))).toMatchObject({
      type: 'audio',
      durationMs: 8000,
    });
  });
});

describe('video that cannot be copied', () => {
  async function failVideoSave() {
    const runtime = await startVideoRuntime();
    const remuxVideo = jest.spyOn(runtime.services.mediaEngine.stages, 'remuxVideo');
    remuxVideo.mockRejectedValue(new Error('Injected muxer failure'));
    await recordVideoSeconds(runtime, 14);
    await runtime.commands.saveClip('screen');
    return { runtime, remuxVideo, clipId: getSession(runtime).failedSaves[0].clipId };
  }

  it('is kept for a retry', async () => {
    const { runtime, remuxVideo, clipId } = await failVideoSave();
    await runtime.commands.retrySave(clipId);
    remuxVideo.mockRestore();

    expect(getSavedClip(await runtime.commands.retrySave(clipId)).type).toBe('video');
  });

  it('is not retried by a return to the app when it failed in the foreground', async () => {
    const { runtime, remuxVideo } = await failVideoSave();
    remuxVideo.mockRestore();

    runtime.services.appLifecycle.setState('background');
    runtime.services.appLifecycle.setState('active');
    await flushPromises();

    expect(getSession(runtime).failedSaves).toHaveLength(1);
  });

  it('is saved as an audio clip when the user allows the loss', async () => {
    const { runtime, clipId } = await failVideoSave();

    const clip = getSavedClip(await runtime.commands.retrySave(clipId, { allowsVideoLoss: true }));

    expect(clip.type).toBe('audio');
    expectCountingSignal(runtime, clip.filePath, { startFrame: 0, endFrame: 1400 });
  });
});

it('repeats in the foreground a video save that failed in the background', async () => {
  const runtime = await startVideoRuntime();
  const { appLifecycle, mediaEngine } = runtime.services;
  await recordVideoSeconds(runtime, 14);
  const remuxVideo = jest.spyOn(mediaEngine.stages, 'remuxVideo');
  remuxVideo.mockRejectedValue(new Error('Operation interrupted'));
  const saving = runtime.commands.saveClip('screen');
  appLifecycle.setState('background');
  await saving;

  remuxVideo.mockRestore();
  appLifecycle.setState('active');
  await flushPromises();

  expect(await runtime.clips.listClips()).toMatchObject([{ type: 'video', durationMs: 14_000 }]);
});

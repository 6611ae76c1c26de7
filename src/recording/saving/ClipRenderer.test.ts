import {
  expectCountingSignal,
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

  it('is saved as an audio clip when the user allows the loss', async () => {
    const { runtime, clipId } = await failVideoSave();

    const clip = getSavedClip(await runtime.commands.retrySave(clipId, { allowsVideoLoss: true }));

    expect(clip.type).toBe('audio');
    expectCountingSignal(runtime, clip.filePath, { startFrame: 0, endFrame: 1400 });
  });
});

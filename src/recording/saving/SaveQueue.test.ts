import {
  expectCountingSignal,
  flushPromises,
  getOutcome,
  getSavedClip,
  getSession,
  listBufferPaths,
  relaunchRuntime,
  startRecordingRuntime,
} from '../../../test/helpers/recordingHelpers';
import type { TestRuntime } from '../../../test/helpers/startTestRuntime';

async function failSave({ services, commands }: TestRuntime): Promise<string> {
  services.mediaEngine.failNextCall('encodeAudio');
  services.mediaEngine.failNextCall('encodeAudio');
  const result = await commands.saveClip('screen');
  if (result.status !== 'failed') throw new Error(`Expected a failure: status=${result.status}`);
  return result.failedSave.clipId;
}

afterEach(() => jest.useRealTimers());

describe('the queue', () => {
  it('is in the saving state, with background time, until it is empty', async () => {
    const runtime = await startRecordingRuntime(60);
    const { audioSession, mediaEngine } = runtime.services;
    const pause = mediaEngine.pauseStage('encodeAudio');

    const request = await runtime.commands.requestSave('screen');
    expect([getSession(runtime).state, audioSession.isBackgroundWorkActive]).toEqual([
      'saving',
      true,
    ]);

    pause.releaseStage();
    await getOutcome(request);
    expect([getSession(runtime).state, audioSession.isBackgroundWorkActive]).toEqual([
      'recording',
      false,
    ]);
  });

  it('makes one clip per request, in order', async () => {
    const { commands, clips } = await startRecordingRuntime(60);
    const durationsMs: number[] = [];
    clips.addClipAddedListener((clip) => durationsMs.push(clip.durationMs));

    await Promise.all([40, 15, 40].map((lengthSec) => commands.saveClip('screen', { lengthSec })));

    expect(durationsMs).toEqual([40_000, 15_000, 40_000]);
  });

  it('needs no timer', async () => {
    const { commands, services } = await startRecordingRuntime(1);
    jest.useFakeTimers();

    services.microphone.emitSeconds(60);

    expect((await commands.saveClip('lockScreen')).status).toBe('saved');
  });
});

describe('a failure', () => {
  it('is retried once by itself', async () => {
    const { commands, services } = await startRecordingRuntime(60);
    services.mediaEngine.failNextCall('encodeAudio');

    expect((await commands.saveClip('screen')).status).toBe('saved');
  });

  it('does not block later saves', async () => {
    const runtime = await startRecordingRuntime(60);
    const clipId = await failSave(runtime);

    expect((await runtime.commands.saveClip('screen')).status).toBe('saved');
    expect(getSession(runtime).failedSaves).toMatchObject([{ clipId, durationMs: 30_000 }]);
  });

  it('can be retried after its range has left the buffer', async () => {
    const runtime = await startRecordingRuntime(60);
    const clipId = await failSave(runtime);
    runtime.services.microphone.emitSeconds(1200);

    const clip = getSavedClip(await runtime.commands.retrySave(clipId));

    expectCountingSignal(runtime, clip.filePath, { startFrame: 3000, endFrame: 6000 });
    expect(getSession(runtime).failedSaves).toEqual([]);
  });

  it('still waits for Retry after a relaunch', async () => {
    const runtime = await startRecordingRuntime(60);
    const clipId = await failSave(runtime);

    const relaunched = await relaunchRuntime(runtime);
    await flushPromises();

    expect(getSession(relaunched).failedSaves).toMatchObject([{ clipId }]);
  });

  it('releases its segments when it is discarded', async () => {
    const runtime = await startRecordingRuntime(60);
    const clipId = await failSave(runtime);
    await runtime.commands.discardBuffer();

    await runtime.commands.discardFailedSave(clipId);

    expect(listBufferPaths(runtime)).toEqual([]);
    expect(getSession(await relaunchRuntime(runtime)).failedSaves).toEqual([]);
  });
});

it('keeps a committed clip when a change listener throws', async () => {
  const { commands, database, clips } = await startRecordingRuntime(15);
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  database.addChangeListener((changedTables) => {
    if (changedTables.includes('clips')) throw new Error('Injected listener failure');
  });

  const clip = getSavedClip(await commands.saveClip('screen'));

  expect(clips.isFileMissing(clip)).toBe(false);
  logError.mockRestore();
});

it('saves although its temporary directory cannot be deleted', async () => {
  const { commands, services } = await startRecordingRuntime(15);
  const { deletePath } = services.fileStore;
  jest.spyOn(services.fileStore, 'deletePath').mockImplementation((path) => {
    if (path.startsWith('temporary/media-')) throw new Error('Injected deletion failure');
    deletePath(path);
  });

  expect(await commands.saveClip('screen')).toMatchObject({ status: 'saved' });
});

describe('the output of an attempt that was killed before its commit', () => {
  async function failSaveWithLeftover() {
    const runtime = await startRecordingRuntime(15);
    const clipId = await failSave(runtime);
    const { fileStore } = runtime.services;
    fileStore.writeBytes(`clips/${clipId}.mp4`, Uint8Array.of(1));
    return { commands: runtime.commands, fileStore, clipId };
  }

  it('is deleted by the next attempt', async () => {
    const { commands, fileStore, clipId } = await failSaveWithLeftover();

    await commands.retrySave(clipId);

    expect(fileStore.listDirectory('clips')).toEqual([`${clipId}.m4a`]);
  });

  it('is deleted by a discard', async () => {
    const { commands, fileStore, clipId } = await failSaveWithLeftover();

    await commands.discardFailedSave(clipId);

    expect(fileStore.listDirectory('clips')).toEqual([]);
  });
});

it('releases the range of a request that cannot be stored', async () => {
  const runtime = await startRecordingRuntime(15);
  jest.spyOn(runtime.database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await runtime.commands.requestSave('screen');

  await runtime.commands.discardBuffer();

  expect(listBufferPaths(runtime)).toEqual([]);
});

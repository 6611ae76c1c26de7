import { createFakeAudio, createFakeVideo } from '../../../dev/fakes/media/fakeMediaFiles';
import { flushPromises } from '../../../test/helpers/recordingHelpers';
import { startTestRuntime, type TestRuntime } from '../../../test/helpers/startTestRuntime';
import type { PickedFile } from '../ClipServices';

const AUDIO = createFakeAudio({ durationMs: 2020 });

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await startTestRuntime();
});

function listStates() {
  return runtime.clips.importer.store.getState().items.map(({ state }) => state);
}

/** `overrides` changes what the picker reports for each file. */
async function importFiles(files: Record<string, Uint8Array>, overrides: Partial<PickedFile> = {}) {
  runtime.services.filePicker.selectFiles(files);
  const pickedFiles = await runtime.services.filePicker.pickMediaFiles();
  await runtime.clips.importer.importFiles(pickedFiles.map((file) => ({ ...file, ...overrides })));
  return listStates();
}

async function expectNothingLeftBehind(): Promise<void> {
  expect(runtime.services.fileStore.listAllPaths()).toEqual([]);
  expect(await runtime.clips.listClips()).toEqual([]);
}

it('copies a file into the library with its duration and size', async () => {
  await importFiles({ 'Take.wav': AUDIO });

  const [clip] = await runtime.clips.listClips();
  expect(clip).toMatchObject({
    type: 'audio',
    origin: 'imported',
    durationMs: 2020,
    sizeBytes: AUDIO.length,
  });
  expect(runtime.services.fileStore.listAllPaths()).toEqual([clip.filePath]);
});

it.each([
  ['LOUD NAME.WAV', 'LOUD NAME'],
  ['Take #2 at 100%.wav', 'Take #2 at 100%'],
  ['Москва 音乐.wav', 'Москва 音乐'],
  ['wrong extension.mp3', 'wrong extension'],
  ['no extension', 'no extension'],
  ['Take 1.2', 'Take 1.2'],
  ['mix.final.wav', 'mix.final'],
  ['.wav', 'Untitled clip'],
])('titles %j as %j and stores it under the extension of its content', async (name, title) => {
  await importFiles({ [name]: AUDIO });

  const [clip] = await runtime.clips.listClips();
  expect(clip).toMatchObject({ title, filePath: `clips/${clip.id}.wav` });
});

it('imports a video without sound, with a thumbnail', async () => {
  await importFiles({ 'Silent.m4a': createFakeVideo({ durationMs: 1000, hasAudio: false }) });

  const [clip] = await runtime.clips.listClips();
  expect(clip.type).toBe('video');
  expect(runtime.services.fileStore.getFileSize(clip.thumbnailPath!)).toBeGreaterThan(0);
});

it('continues with the next file after a failure', async () => {
  const states = await importFiles({ 'Bad.mp3': new Uint8Array(100), 'Good.wav': AUDIO });

  expect(states.map(({ status }) => status)).toEqual(['failed', 'imported']);
});

it('releases the picked files, imported or not', async () => {
  await importFiles({ 'Bad.mp3': new Uint8Array(100), 'Good.wav': AUDIO });

  expect(runtime.services.fileStore.externalFiles.size).toBe(0);
});

it.each([
  ['an undecodable file', new Uint8Array(100), {}, 'unsupported'],
  ['an empty file', new Uint8Array(), {}, 'empty'],
  [
    'a copy that is shorter than the reported size',
    AUDIO,
    { sizeBytes: AUDIO.length + 1 },
    'unreadable',
  ],
  ['a file that cannot be opened', AUDIO, { uri: 'content://revoked' }, 'unreadable'],
  ['a file larger than the free space', AUDIO, { sizeBytes: 1e12 }, 'insufficientStorage'],
])('refuses %s', async (_, bytes, overrides, failure) => {
  const states = await importFiles({ 'File.wav': bytes }, overrides);

  expect(states).toEqual([{ status: 'failed', failure }]);
  await expectNothingLeftBehind();
});

it('refuses a file over six hours without decoding it', async () => {
  const bytes = createFakeAudio({ durationMs: 6 * 3_600_000 + 1000, sampleRate: 1 });

  const states = await importFiles({ 'Long.wav': bytes });

  expect(states).toEqual([{ status: 'failed', failure: 'tooLong' }]);
  expect(runtime.services.mediaEngine.getStageRequests('decodeAudio')).toEqual([]);
});

it('refuses a file that would leave too little space for a recording to continue', async () => {
  runtime.services.fileStore.setFreeBytes(500e6);

  const states = await importFiles({ 'Large.wav': AUDIO }, { sizeBytes: 490e6 });

  expect(states).toEqual([{ status: 'failed', failure: 'insufficientStorage' }]);
});

describe('after a cancellation during the copy', () => {
  /** Returns a function that lets the copy end. */
  async function cancelDuringCopy(): Promise<() => void> {
    const { fileStore } = runtime.services;
    let finishCopy = () => {};
    jest.spyOn(fileStore, 'copyExternalFile').mockImplementationOnce(async (_, path) => {
      await new Promise<void>((resolve) => (finishCopy = resolve));
      fileStore.writeBytes(path, AUDIO);
    });
    void importFiles({ 'Slow.wav': AUDIO });
    await flushPromises();
    runtime.clips.importer.cancelImport();
    await flushPromises();
    return finishCopy;
  }

  it('imports the next file without waiting for that copy', async () => {
    await cancelDuringCopy();

    void importFiles({ 'Next.wav': AUDIO });
    await flushPromises();

    expect(listStates()).toMatchObject([{ status: 'imported' }]);
  });

  it('deletes the copy when it ends', async () => {
    const finishCopy = await cancelDuringCopy();

    finishCopy();
    await flushPromises();

    await expectNothingLeftBehind();
  });
});

describe('while a file is decoding', () => {
  async function startPausedImport() {
    const pause = runtime.services.mediaEngine.pauseStage('decodeAudio');
    const completion = importFiles({ 'First.wav': AUDIO, 'Second.wav': AUDIO });
    await pause.waitUntilCalled();
    return { completion, releaseStage: pause.releaseStage };
  }

  it('reports its progress, and the next file as waiting', async () => {
    await startPausedImport();

    expect(listStates()).toEqual([{ status: 'importing', fraction: 0.5 }, { status: 'waiting' }]);
  });

  it('cancels every pending file', async () => {
    const { completion } = await startPausedImport();

    runtime.clips.importer.cancelImport();

    expect(await completion).toEqual([{ status: 'cancelled' }, { status: 'cancelled' }]);
    await expectNothingLeftBehind();
  });

  it('imports again after a cancellation', async () => {
    const { releaseStage } = await startPausedImport();
    runtime.clips.importer.cancelImport();
    releaseStage();

    expect(await importFiles({ 'Third.wav': AUDIO })).toMatchObject([{ status: 'imported' }]);
  });

  it('appends a further selection to the batch', async () => {
    const { releaseStage } = await startPausedImport();

    const completion = importFiles({ 'Third.wav': AUDIO });
    releaseStage();

    expect((await completion).map(({ status }) => status)).toEqual([
      'imported',
      'imported',
      'imported',
    ]);
  });
});

it('opens one picker for a double tap', async () => {
  const pickMediaFiles = jest.spyOn(runtime.services.filePicker, 'pickMediaFiles');

  await Promise.all([runtime.clips.importer.pickFiles(), runtime.clips.importer.pickFiles()]);

  expect(pickMediaFiles).toHaveBeenCalledTimes(1);
});

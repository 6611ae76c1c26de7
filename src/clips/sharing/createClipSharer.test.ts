import { addTestClip } from '../../../test/helpers/addTestClip';
import { startTestRuntime, type TestRuntime } from '../../../test/helpers/startTestRuntime';
import { InsufficientStorageError } from '../../storage/freeSpace';

import { getMediaFileType } from './getFileType';

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await startTestRuntime();
});

it.each([
  ['AC/DC \\ live', 'AC DC live.m4a'],
  ['She said "wow": really?', 'She said wow really.m4a'],
  ['🎸 riff #2, 100%', '🎸 riff #2, 100%.m4a'],
  ['../../hidden', 'hidden.m4a'],
  ['///', 'Untitled clip.m4a'],
  ['🎸'.repeat(100), `${'🎸'.repeat(60)}.m4a`],
])('shares the title %j as %j', async (title, name) => {
  await runtime.clips.shareClip(await addTestClip(runtime, { title }));

  expect(runtime.services.shareSheet.sharedFiles).toMatchObject([{ name }]);
});

it.each([
  ['audio', 'audio/mp4'],
  ['video', 'video/mp4'],
] as const)('shares the content of %s as %s', async (type, mimeType) => {
  const bytes = Uint8Array.of(1, 2, 3);

  await runtime.clips.shareClip(await addTestClip(runtime, { type, bytes }));

  expect(runtime.services.shareSheet.sharedFiles).toMatchObject([{ mimeType, bytes }]);
});

it('gives an audio-only file in a video container an audio type', () => {
  expect(getMediaFileType('3gp', 'audio').mimeType).toBe('audio/3gpp');
});

it('rejects a clip whose file is missing', async () => {
  const clip = await addTestClip(runtime);
  runtime.services.fileStore.deletePath(clip.filePath);

  await expect(runtime.clips.shareClip(clip)).rejects.toMatchObject({ code: 'missingFile' });
});

it('rejects a clip whose copy does not fit', async () => {
  const clip = await addTestClip(runtime);
  runtime.services.fileStore.setFreeBytes(clip.sizeBytes - 1);

  await expect(runtime.clips.shareClip(clip)).rejects.toThrow(InsufficientStorageError);
});

it('shares text as UTF-8', async () => {
  await runtime.clips.shareTextFile({ title: 'Talk', extension: 'srt', text: 'é' });

  expect(runtime.services.shareSheet.sharedFiles).toMatchObject([
    { name: 'Talk.srt', mimeType: 'application/x-subrip', bytes: Uint8Array.of(0xc3, 0xa9) },
  ]);
});

describe('the shared copy', () => {
  function listCopyPaths(): string[] {
    return runtime.services.fileStore.listAllPaths().filter((path) => path.startsWith('temporary'));
  }

  function advanceMinutes(minuteCount: number): void {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minuteCount * 60_000);
  }

  afterEach(() => jest.restoreAllMocks());

  it('is not replaced by that of another clip with the same title', async () => {
    await runtime.clips.shareClip(await addTestClip(runtime, { title: 'Take' }));

    await runtime.clips.shareClip(await addTestClip(runtime, { title: 'Take' }));

    expect(listCopyPaths()).toHaveLength(2);
  });

  it('outlasts its clip, since the receiving app can still be reading it', async () => {
    const clip = await addTestClip(runtime);
    await runtime.clips.shareClip(clip);

    await runtime.clips.deleteClips([clip.id]);
    advanceMinutes(9);
    runtime.services.appLifecycle.setState('active');

    expect(listCopyPaths()).toHaveLength(1);
  });

  it('is deleted when the app returns after ten minutes', async () => {
    await runtime.clips.shareClip(await addTestClip(runtime));

    advanceMinutes(11);
    runtime.services.appLifecycle.setState('active');

    expect(listCopyPaths()).toEqual([]);
  });

  it('is deleted by a share after ten minutes', async () => {
    await runtime.clips.shareClip(await addTestClip(runtime, { title: 'First' }));

    advanceMinutes(11);
    await runtime.clips.shareClip(await addTestClip(runtime, { title: 'Second' }));

    expect(listCopyPaths()).toEqual([expect.stringContaining('Second')]);
  });
});

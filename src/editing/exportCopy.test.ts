import { addTestClip, type TestClipOptions } from '../../test/helpers/addTestClip';
import { flushPromises } from '../../test/helpers/recordingHelpers';
import { startTestRuntime, type TestRuntime } from '../../test/helpers/startTestRuntime';
import type { Clip } from '../clips/Clip';
import type { OperationOptions } from '../media/MediaEngine';

import { createDefaultRecipe, type EditRecipe } from './EditRecipe';
import { exportCopy } from './exportCopy';
import { getExportFailure } from './exportErrors';

const DURATION_MS = 4000;

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await startTestRuntime({ isPremium: true });
});

function addClip(options: TestClipOptions = {}): Promise<Clip> {
  return addTestClip(runtime, { durationMs: DURATION_MS, ...options });
}

function exportChanges(clip: Clip, changes: Partial<EditRecipe> = {}, options?: OperationOptions) {
  const recipe = { ...createDefaultRecipe(clip.durationMs), ...changes };
  return exportCopy(runtime, clip.id, recipe, options);
}

async function expectOnlyClip(clip: Clip): Promise<void> {
  expect(await runtime.clips.listClips()).toEqual([clip]);
  expect(runtime.services.fileStore.listAllPaths()).toEqual([clip.filePath]);
}

describe('the copy', () => {
  test('is linked to the original and keeps its tags and notes', async () => {
    const original = await addClip({ title: 'Bridge', notes: 'Capo 2', tagNames: ['Band'] });

    const copy = await exportChanges(original);

    expect(await runtime.clips.getClip(copy.id)).toMatchObject({
      title: 'Bridge (edited)',
      origin: 'edited',
      sourceClipId: original.id,
      notes: 'Capo 2',
      tagIds: original.tagIds,
    });
  });

  test('has no summary and no action items', async () => {
    const original = await addClip({ summary: 'Plan', actionItems: [{ text: 'A', done: false }] });

    const copy = await exportChanges(original);

    expect(copy.summary).toBeNull();
    expect(await runtime.clips.listActionItems(copy.id)).toEqual([]);
  });

  test('has the moved markers of the original and of a joined clip', async () => {
    const original = await addClip({ markers: [{ offsetMs: 3000, label: 'Solo' }] });
    const joined = await addClip({ markers: [{ offsetMs: 500, label: 'Coda' }] });

    const copy = await exportChanges(original, { trimStartMs: 1000, joinClipIds: [joined.id] });

    expect(await runtime.clips.listMarkers(copy.id)).toMatchObject([
      { offsetMs: 2000, label: 'Solo' },
      { offsetMs: 3500, label: 'Coda' },
    ]);
  });

  const transcriptSegments = [{ startMs: 2000, endMs: 3000, text: 'budget', language: 'en-US' }];

  test('has the moved transcript', async () => {
    const copy = await exportChanges(await addClip({ transcriptSegments }), { speed: 2 });

    expect(copy.transcriptStatus).toBe('done');
    expect(await runtime.clips.listTranscriptSegments(copy.id)).toMatchObject([
      { startMs: 1000, endMs: 1500, text: 'budget' },
    ]);
  });

  test('counts as not transcribed when a joined clip has no transcript', async () => {
    const original = await addClip({ transcriptSegments });
    const joined = await addClip();

    const copy = await exportChanges(original, { joinClipIds: [joined.id] });

    expect(copy.transcriptStatus).toBe('none');
  });

  test.each([
    [false, 'video', /\.mp4$/],
    [true, 'audio', /\.m4a$/],
  ])('of a video with extractAudio=%s is %s', async (extractAudio, type, expectedPath) => {
    const copy = await exportChanges(await addClip({ type: 'video' }), { extractAudio });

    expect(copy).toMatchObject({ type, filePath: expect.stringMatching(expectedPath) });
    expect(await runtime.services.mediaEngine.probeFile(copy.filePath)).toMatchObject({ type });
  });
});

test('the original file is never written', async () => {
  const original = await addClip();
  const changedPaths: string[] = [];
  runtime.services.fileStore.addChangeListener((path) => changedPaths.push(path));

  const copy = await exportChanges(original, { volume: 2, cleanup: true });

  expect(changedPaths).toContain(copy.filePath);
  expect(changedPaths).not.toContain(original.filePath);
});

test('the progress rises to 1', async () => {
  const fractions: number[] = [];

  await exportChanges(await addClip(), {}, { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  expect(fractions.at(-1)).toBeCloseTo(1);
});

describe('no file and no row remain', () => {
  const STAGES = ['decodeAudio', 'processAudio', 'encodeAudio', 'computePeaks'] as const;

  test.each(STAGES)('after a cancellation during %s', async (stage) => {
    const original = await addClip();
    const abortController = new AbortController();
    const pause = runtime.services.mediaEngine.pauseStage(stage);
    const result = exportChanges(original, { volume: 2 }, { signal: abortController.signal });
    await pause.waitUntilCalled();

    abortController.abort();

    expect(await result.catch(getExportFailure)).toBe('cancelled');
    await expectOnlyClip(original);
  });

  test.each(STAGES)('after a failure of %s', async (stage) => {
    const original = await addClip();
    runtime.services.mediaEngine.failNextCall(stage);

    expect(await exportChanges(original, { volume: 2 }).catch(getExportFailure)).toBe('failed');
    await expectOnlyClip(original);
  });

  test('when a joined clip was deleted before the export', async () => {
    const [original, joined] = [await addClip(), await addClip()];
    await runtime.clips.deleteClips([joined.id]);

    await expect(exportChanges(original, { joinClipIds: [joined.id] })).rejects.toMatchObject({
      issues: [{ cause: 'joinedClipMissing', index: 0 }],
    });
    await expectOnlyClip(original);
  });

  test('when a joined clip is deleted during the export', async () => {
    const [original, joined] = [await addClip(), await addClip()];
    const pause = runtime.services.mediaEngine.pauseStage('encodeAudio');
    const result = exportChanges(original, { joinClipIds: [joined.id] });
    await pause.waitUntilCalled();

    await runtime.clips.deleteClips([joined.id]);
    pause.releaseStage();

    expect(await result.catch(getExportFailure)).toBe('invalidRecipe');
    await expectOnlyClip(original);
  });

  test('when the storage is almost full', async () => {
    const original = await addClip();
    runtime.services.fileStore.setFreeBytes(40_000_000);

    expect(await exportChanges(original).catch(getExportFailure)).toBe('insufficientStorage');
    await expectOnlyClip(original);
  });

  test('without premium', async () => {
    runtime = await startTestRuntime();
    const original = await addClip();

    expect(await exportChanges(original).catch(getExportFailure)).toBe('locked');
    await expectOnlyClip(original);
  });
});

test('the copy is encoded at the bit rate of the quality setting', async () => {
  await runtime.settings.updateSettings({ quality: 'high' });

  await exportChanges(await addClip());

  const requests = runtime.services.mediaEngine.getStageRequests('encodeAudio');
  expect(requests).toMatchObject([{ bitRate: 192_000 }]);
});

describe('a video export that fails in the background', () => {
  async function failInBackground(options?: OperationOptions) {
    const { appLifecycle, mediaEngine } = runtime.services;
    const pause = mediaEngine.pauseStage('composeVideo');
    const exporting = exportChanges(await addClip({ type: 'video' }), {}, options);
    const outcome = exporting.then(() => 'exported', getExportFailure);
    await pause.waitUntilCalled();
    appLifecycle.setState('background');
    mediaEngine.failNextCall('composeVideo');
    pause.releaseStage();
    await flushPromises();
    return { outcome };
  }

  test('waits for the foreground', async () => {
    await failInBackground();

    expect(runtime.services.mediaEngine.getStageRequests('composeVideo')).toHaveLength(1);
  });

  test('runs again when the app returns', async () => {
    const { outcome } = await failInBackground();

    runtime.services.appLifecycle.setState('active');

    expect(await outcome).toBe('exported');
  });

  test('does not run again after a cancellation', async () => {
    const controller = new AbortController();
    const { outcome } = await failInBackground({ signal: controller.signal });

    controller.abort();
    runtime.services.appLifecycle.setState('active');

    expect(await outcome).toBe('cancelled');
  });
});

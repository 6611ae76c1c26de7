import { FAKE_SEGMENTS } from '../../test/fakes/transcription/FakeTranscriber';
import { addTestClip, type TestClipOptions } from '../../test/helpers/addTestClip';
import { createTestServices } from '../../test/helpers/createTestServices';
import { relaunchRuntime } from '../../test/helpers/recordingHelpers';
import { startTestRuntime, type TestRuntime } from '../../test/helpers/startTestRuntime';

const OLD_SEGMENTS = [{ startMs: 0, endMs: 900, text: 'Old text', language: 'en-US' }];

async function readStatus({ clips }: TestRuntime, clipId: string) {
  return (await clips.getClip(clipId))?.transcriptStatus;
}

async function readTexts({ clips }: TestRuntime, clipId: string) {
  return (await clips.listTranscriptSegments(clipId)).map((segment) => segment.text);
}

/** Resolves when the transcriber has started the clip's job. */
async function startHeldJob({ services, transcription }: TestRuntime, clipId: string) {
  const heldJob = services.transcriber.holdNextJob();
  const status = transcription.transcribeClip(clipId);
  return { ...(await heldJob), status };
}

let runtime: TestRuntime;
beforeEach(async () => {
  runtime = await startTestRuntime();
});

test('a job stores its segments in the selected language', async () => {
  const clip = await addTestClip(runtime);
  await runtime.settings.updateSettings({ language: 'de-DE' });

  await runtime.transcription.transcribeClip(clip.id);

  expect(await readStatus(runtime, clip.id)).toBe('done');
  expect(await runtime.clips.listTranscriptSegments(clip.id)).toMatchObject(
    FAKE_SEGMENTS.map((segment) => ({ ...segment, language: 'de-DE' })),
  );
});

test('a second clip waits until the first job has finished', async () => {
  const [first, second] = [await addTestClip(runtime), await addTestClip(runtime)];
  const firstJob = await startHeldJob(runtime, first.id);

  const secondStatus = runtime.transcription.transcribeClip(second.id);
  await new Promise((resolve) => setTimeout(resolve));

  expect(await readStatus(runtime, second.id)).toBe('pending');
  expect(runtime.services.transcriber.receivedFiles).toHaveLength(1);
  firstJob.finishJob();
  expect(await secondStatus).toBe('done');
});

test('two requests for one clip share a job', async () => {
  const { id } = await addTestClip(runtime);

  await Promise.all([id, id].map(runtime.transcription.transcribeClip));

  expect(runtime.services.transcriber.receivedFiles).toHaveLength(1);
});

test('a queued job is cancelled without waiting for the running one', async () => {
  const [first, second] = [await addTestClip(runtime), await addTestClip(runtime)];
  await startHeldJob(runtime, first.id);
  const secondStatus = runtime.transcription.transcribeClip(second.id);
  await new Promise((resolve) => setTimeout(resolve));

  runtime.transcription.cancelJob(second.id);

  expect(await secondStatus).toBe('cancelled');
  expect(await readStatus(runtime, second.id)).toBe('none');
});

test('a failed second run keeps the transcript', async () => {
  const clip = await addTestClip(runtime, { transcriptSegments: OLD_SEGMENTS });
  runtime.services.transcriber.failureReason = 'recognition';

  await runtime.transcription.transcribeClip(clip.id);

  expect(await readStatus(runtime, clip.id)).toBe('done');
  expect(await readTexts(runtime, clip.id)).toEqual(['Old text']);
});

test('a transcriber that throws fails its job and not the next one', async () => {
  const [first, second] = [await addTestClip(runtime), await addTestClip(runtime)];
  jest.spyOn(runtime.services.transcriber, 'transcribeFile').mockRejectedValueOnce(new Error());

  const statuses = await Promise.all(
    [first.id, second.id].map(runtime.transcription.transcribeClip),
  );

  expect(statuses).toEqual(['failed', 'done']);
});

test('a job that a kill cut off is failed at the next launch', async () => {
  const clip = await addTestClip(runtime);
  await startHeldJob(runtime, clip.id);

  expect(await readStatus(await relaunchRuntime(runtime), clip.id)).toBe('failed');
});

test('a second run that a kill cut off keeps the transcript', async () => {
  const clip = await addTestClip(runtime, { transcriptSegments: OLD_SEGMENTS });
  await startHeldJob(runtime, clip.id);

  expect(await readStatus(await relaunchRuntime(runtime), clip.id)).toBe('done');
});

test('deleting a clip cancels its job', async () => {
  const clip = await addTestClip(runtime);
  const job = await startHeldJob(runtime, clip.id);

  await runtime.clips.deleteClips([clip.id]);

  expect(await job.status).toBe('cancelled');
});

test('a result that arrives with the deletion of its clip leaves no rows', async () => {
  const clip = await addTestClip(runtime);
  const job = await startHeldJob(runtime, clip.id);

  job.finishJob();
  await Promise.all([runtime.clips.deleteClips([clip.id]), job.status]);

  expect(await runtime.database.readRows('SELECT * FROM transcript_segments')).toEqual([]);
});

test('a denied speech permission starts no job', async () => {
  const services = await createTestServices();
  services.permissionService.statuses.speech = 'denied';
  runtime = await startTestRuntime({ services });
  const clip = await addTestClip(runtime);

  expect(await runtime.transcription.transcribeClip(clip.id)).toBe('permissionDenied');
  expect(await readStatus(runtime, clip.id)).toBe('none');
});

describe('a new clip', () => {
  async function hasJobAfterAdding(options?: TestClipOptions) {
    void runtime.services.transcriber.holdNextJob();
    const clip = await addTestClip(runtime, options);
    return runtime.transcription.store.getState().jobs[clip.id] !== undefined;
  }

  test('is not transcribed by default', async () => {
    expect(await hasJobAfterAdding()).toBe(false);
  });

  test('is transcribed when the setting is on', async () => {
    await runtime.settings.updateSettings({ transcribeNewClips: true });

    expect(await hasJobAfterAdding()).toBe(true);
  });

  test('keeps the transcript that it was copied with', async () => {
    await runtime.settings.updateSettings({ transcribeNewClips: true });

    expect(await hasJobAfterAdding({ transcriptSegments: OLD_SEGMENTS })).toBe(false);
  });

  test('is not transcribed before the permission is granted', async () => {
    await runtime.settings.updateSettings({ transcribeNewClips: true });
    runtime.permissions.store.setState({ speech: 'undetermined' });

    expect(await hasJobAfterAdding()).toBe(false);
  });
});

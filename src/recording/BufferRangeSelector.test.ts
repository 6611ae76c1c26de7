import {
  expectCountingSignal,
  getOutcome,
  getSavedClip,
  listBufferPaths,
  LOW_SAMPLE_RATE,
  startIdleRuntime,
  startRecordingRuntime,
} from '../../test/helpers/recordingHelpers';
import type { TestRuntime } from '../../test/helpers/startTestRuntime';

function openSelector(runtime: TestRuntime) {
  const selector = runtime.recording.openRangeSelector();
  if (!selector) throw new Error('Expected a buffer');
  return selector;
}

afterEach(() => jest.useRealTimers());

it('does not open without a buffer', async () => {
  expect((await startIdleRuntime()).recording.openRangeSelector()).toBeNull();
});

it('covers the last 15 minutes, with their peaks and markers', async () => {
  const runtime = await startRecordingRuntime(50);
  await runtime.commands.addMarker();
  runtime.services.microphone.emitSeconds(100);
  await runtime.commands.addMarker();
  runtime.services.microphone.emitSeconds(850);

  const selector = openSelector(runtime);

  expect(selector).toMatchObject({ durationMs: 900_000, markers: [{ offsetMs: 50_000 }] });
  expect(selector.peaks).toHaveLength(18_000);
});

it('gives wall-clock times that skip an interruption', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-04T09:00:01Z') });
  const runtime = await startRecordingRuntime(60);
  jest.setSystemTime(new Date('2027-01-04T09:01:00Z'));
  runtime.services.microphone.emitInterruption('call');
  jest.setSystemTime(new Date('2027-01-04T09:10:01Z'));
  await runtime.commands.startCapture('screen');
  runtime.services.microphone.emitSeconds(60);

  const selector = openSelector(runtime);

  expect(selector.getWallClockTime(30_000)).toEqual(new Date('2027-01-04T09:00:30Z'));
  expect(selector.getWallClockTime(90_000)).toEqual(new Date('2027-01-04T09:10:30Z'));
});

describe('saving', () => {
  it('encodes exactly the selection, also after staying open past the 15-minute limit', async () => {
    const runtime = await startRecordingRuntime(1005);
    const selector = openSelector(runtime);
    runtime.services.microphone.emitSeconds(1000);

    const request = runtime.commands.requestRangeSave(selector, { startMs: 1230, endMs: 45_670 });
    selector.closeSelector();

    const clip = getSavedClip(await getOutcome(await request));
    expectCountingSignal(runtime, clip.filePath, { startFrame: 10_623, endFrame: 15_067 });
  });

  it('accepts the whole of a buffer that is shorter than 15 seconds', async () => {
    const runtime = await startRecordingRuntime(8);

    const request = await runtime.commands.requestRangeSave(openSelector(runtime), {
      startMs: 0,
      endMs: 8000,
    });

    expect(getSavedClip(await getOutcome(request)).durationMs).toBe(8000);
  });

  it.each([
    { startMs: 0, endMs: 14_990 },
    { startMs: 40_000, endMs: 10_000 },
    { startMs: 50_000, endMs: 90_000 },
    { startMs: NaN, endMs: 30_000 },
  ])('refuses $startMs to $endMs ms of a one-minute buffer', async (range) => {
    const runtime = await startRecordingRuntime(60);

    const result = await runtime.commands.requestRangeSave(openSelector(runtime), range);

    expect(result).toEqual({ status: 'invalidLength' });
  });

  it.each([
    { endMs: 300_000, status: 'queued' },
    { endMs: 300_010, status: 'premiumRequired' },
  ])('answers $status to $endMs ms in the free tier', async ({ endMs, status }) => {
    const runtime = await startRecordingRuntime(400, { isPremium: false });

    const result = await runtime.commands.requestRangeSave(openSelector(runtime), {
      startMs: 0,
      endMs,
    });

    expect(result.status).toBe(status);
  });
});

it('plans a preview of exactly the samples of a range', async () => {
  const runtime = await startRecordingRuntime(60);

  const plan = openSelector(runtime).createPreviewPlan({ startMs: 5000, endMs: 25_000 });

  await runtime.services.mediaEngine.exportPcm(plan, 'preview.wav', {
    sampleRate: LOW_SAMPLE_RATE,
  });
  expectCountingSignal(runtime, 'preview.wav', { startFrame: 500, endFrame: 2500 });
});

describe('closing', () => {
  it('ends the ability to save', async () => {
    const runtime = await startRecordingRuntime(60);
    const selector = openSelector(runtime);

    selector.closeSelector();

    const result = await runtime.commands.requestRangeSave(selector, { startMs: 0, endMs: 30_000 });
    expect(result.status).not.toBe('queued');
  });

  it('returns the buffer to its limit', async () => {
    const runtime = await startRecordingRuntime(900);
    const selector = openSelector(runtime);
    runtime.services.microphone.emitSeconds(305);
    expect(listBufferPaths(runtime)).toHaveLength(121);

    selector.closeSelector();

    expect(listBufferPaths(runtime)).toHaveLength(91);
  });
});

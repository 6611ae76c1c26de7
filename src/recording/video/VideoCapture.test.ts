import fc from 'fast-check';

import {
  expectCountingSignal,
  flushPromises,
  getOutcome,
  getSavedClip,
  getSession,
  listBufferPaths,
  startIdleRuntime,
} from '../../../test/helpers/recordingHelpers';
import {
  CALLBACK_MS,
  getRemuxedSegments,
  recordVideoSeconds,
  startVideoRuntime,
} from '../../../test/helpers/videoHelpers';

import { CAMERA_TIMEOUT_MS } from './VideoCapture';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

describe('with restarts of 0 to 500 ms', () => {
  it('saves 15 minutes with unbroken audio and no accumulated timing error', async () => {
    const runtime = await startVideoRuntime();
    const { camera } = runtime.services;
    const delaysMs = fc.sample(fc.noBias(fc.nat(250)), { seed: 7, numRuns: 300 });
    camera.getStartDelayMs = camera.getStopDelayMs = () => delaysMs.pop() ?? 0;
    await recordVideoSeconds(runtime, 965);

    const saving = runtime.commands.saveClip('screen', { lengthSec: 900 });
    await recordVideoSeconds(runtime, 2);

    const clip = getSavedClip(await saving);
    expectCountingSignal(runtime, clip.filePath, { startFrame: 6500, endFrame: 96_500 });
    const segments = getRemuxedSegments(runtime);
    const recordedSegments = camera.segments.filter(({ endedAtMs }) => endedAtMs > 65_000);
    const errorsMs = recordedSegments.map(({ startedAtMs }, index) =>
      Math.abs(segments[index].offsetMs - (startedAtMs - 65_000)),
    );
    expect(segments.length).toBeGreaterThan(85);
    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(CALLBACK_MS);
    expect(listBufferPaths(runtime, '.mp4').length).toBeLessThanOrEqual(92);
  });
});

describe('saving', () => {
  it('includes the open segment, and keeps filming', async () => {
    const runtime = await startVideoRuntime();
    await recordVideoSeconds(runtime, 14);

    const clip = getSavedClip(await runtime.commands.saveClip('screen'));

    expect(clip).toMatchObject({ type: 'video', thumbnailPath: expect.any(String) });
    expect(getRemuxedSegments(runtime).at(-1)?.endMs).toBe(14_000);
    expect(runtime.services.camera.isRecording()).toBe(true);
  });

  it('waits for a segment that is being finished', async () => {
    const runtime = await startVideoRuntime();
    runtime.services.camera.getStopDelayMs = () => 500;
    await recordVideoSeconds(runtime, 10.2);

    const saving = runtime.commands.saveClip('screen');
    await recordVideoSeconds(runtime, 0.5);

    expect(getSavedClip(await saving)).toMatchObject({ type: 'video', durationMs: 10_200 });
  });

  it('lets a segment that has just started run for one second', async () => {
    const runtime = await startVideoRuntime();
    await recordVideoSeconds(runtime, 10.3);

    const saving = runtime.commands.saveClip('screen');
    await recordVideoSeconds(runtime, 1);
    await saving;

    expect(runtime.services.camera.segments[1]).toMatchObject({
      startedAtMs: 10_100,
      endedAtMs: 11_100,
    });
  });

  it('keeps the whole duration when the phone was rotated', async () => {
    const runtime = await startVideoRuntime();
    await recordVideoSeconds(runtime, 12);
    runtime.services.camera.isLandscape = true;
    await recordVideoSeconds(runtime, 12);

    const clip = getSavedClip(await runtime.commands.saveClip('screen'));

    expect(clip).toMatchObject({ type: 'video', durationMs: 24_000 });
  });

  it('saves a Rewind range without ending the open segment', async () => {
    const runtime = await startVideoRuntime();
    await recordVideoSeconds(runtime, 35);
    const selector = runtime.recording.openRangeSelector()!;

    const request = await runtime.commands.requestRangeSave(selector, {
      startMs: 12_000,
      endMs: 28_000,
    });

    expect(getSavedClip(await getOutcome(request)).type).toBe('video');
    expect(getRemuxedSegments(runtime).map(({ offsetMs }) => offsetMs)).toEqual([-1900, 8100]);
    expect(runtime.services.camera.segments).toHaveLength(3);
  });

  it('is refused when the estimated size does not fit', async () => {
    const runtime = await startVideoRuntime();
    runtime.services.microphone.emitSeconds(900);
    runtime.services.fileStore.setFreeBytes(800e6);

    const result = await runtime.commands.saveClip('screen', { lengthSec: 900 });

    expect(result).toEqual({ status: 'insufficientStorage' });
  });
});

it('lists the finished segments for Rewind, on its timeline', async () => {
  const runtime = await startVideoRuntime();
  await recordVideoSeconds(runtime, 25);

  expect(runtime.recording.openRangeSelector()?.listVideoSpans()).toMatchObject([
    { startMs: 100, endMs: 10_100 },
    { startMs: 10_100, endMs: 20_100 },
  ]);
});

describe('a camera failure', () => {
  const CAMERA_ERROR = { state: 'interrupted', interruptionReason: 'cameraError' };

  it.each(['hungStart', 'hungStop'] as const)(
    'interrupts after the timeout of a %s',
    async (fault) => {
      const runtime = await startVideoRuntime();
      runtime.services.camera.nextFault = fault;

      await recordVideoSeconds(runtime, 11 + CAMERA_TIMEOUT_MS / 1000);

      expect(getSession(runtime)).toMatchObject(CAMERA_ERROR);
      expect(runtime.services.microphone.isStreaming).toBe(false);
    },
  );

  it('does not block a save beyond the timeout', async () => {
    const runtime = await startVideoRuntime();
    await recordVideoSeconds(runtime, 5);
    runtime.services.camera.nextFault = 'hungStop';
    await recordVideoSeconds(runtime, 10);

    const saving = runtime.commands.saveClip('screen');
    await recordVideoSeconds(runtime, 1 + CAMERA_TIMEOUT_MS / 1000);

    expect(getSavedClip(await saving)).toMatchObject({ type: 'video', durationMs: 15_000 });
  });

  it('interrupts when the camera never becomes ready', async () => {
    const runtime = await startVideoRuntime();
    runtime.services.camera.isAvailable = false;

    await recordVideoSeconds(runtime, 1 + CAMERA_TIMEOUT_MS / 1000);

    expect(getSession(runtime)).toMatchObject(CAMERA_ERROR);
  });

  it('interrupts when the system ends a segment by itself', async () => {
    const runtime = await startVideoRuntime();
    await recordVideoSeconds(runtime, 2);

    runtime.services.camera.stopSegment();
    await flushPromises();

    expect(getSession(runtime)).toMatchObject(CAMERA_ERROR);
  });

  it('interrupts when a segment cannot be moved into the buffer', async () => {
    const runtime = await startVideoRuntime();
    jest.spyOn(runtime.services.fileStore, 'moveExternalFile').mockRejectedValue(new Error('EIO'));

    await recordVideoSeconds(runtime, 11);

    expect(getSession(runtime)).toMatchObject(CAMERA_ERROR);
  });

  it('resets the camera, so that a resume films again', async () => {
    const runtime = await startVideoRuntime();
    const { camera } = runtime.services;
    await recordVideoSeconds(runtime, 2);
    camera.emitError();
    await flushPromises();
    expect(getSession(runtime)).toMatchObject(CAMERA_ERROR);

    await runtime.commands.startCapture('screen');
    await recordVideoSeconds(runtime, 1);

    expect([camera.resetCount, camera.isRecording()]).toEqual([1, true]);
  });
});

describe('leaving the foreground', () => {
  it.each(['inactive', 'background'] as const)('stops both devices when %s', async (appState) => {
    const runtime = await startVideoRuntime();
    const { appLifecycle, camera, microphone } = runtime.services;
    await recordVideoSeconds(runtime, 4);

    appLifecycle.setState(appState);
    await flushPromises();

    expect(getSession(runtime)).toMatchObject({
      state: 'interrupted',
      interruptionReason: 'background',
    });
    expect([camera.isRecording(), microphone.isStreaming]).toEqual([false, false]);
  });

  it('keeps the buffer saveable when the partial file is lost', async () => {
    const runtime = await startVideoRuntime();
    await recordVideoSeconds(runtime, 5);
    runtime.services.camera.nextFault = 'lostFile';
    await recordVideoSeconds(runtime, 9);

    runtime.services.appLifecycle.setState('background');
    runtime.services.appLifecycle.setState('active');

    const clip = getSavedClip(await runtime.commands.saveClip('screen'));
    expect(clip).toMatchObject({ type: 'video', durationMs: 14_000 });
  });

  it('refuses a start until the app is open', async () => {
    const { commands, services } = await startVideoRuntime();
    services.appLifecycle.setState('background');

    expect(await commands.startCapture('watch')).toEqual({ status: 'needsForeground' });
  });

  it('resumes only after the previous segment has finished', async () => {
    const runtime = await startVideoRuntime();
    runtime.services.camera.getStopDelayMs = () => 500;
    await recordVideoSeconds(runtime, 4);
    runtime.services.appLifecycle.setState('inactive');
    runtime.services.appLifecycle.setState('active');

    await runtime.commands.startCapture('screen');
    await recordVideoSeconds(runtime, 20);

    expect(getSession(runtime).state).toBe('recording');
    expect(runtime.services.camera.segments).toHaveLength(2);
  });
});

describe('switching the camera', () => {
  it('happens between two segments while recording', async () => {
    const runtime = await startVideoRuntime();
    await recordVideoSeconds(runtime, 3);

    runtime.commands.switchCameraFacing();
    await recordVideoSeconds(runtime, 11);

    expect(runtime.services.camera.segments.map(({ facing }) => facing)).toEqual(['back', 'front']);
  });

  it('happens at once while idle', async () => {
    const runtime = await startIdleRuntime();

    runtime.commands.switchCameraFacing();
    await flushPromises();

    expect([getSession(runtime).cameraFacing, runtime.services.camera.facing]).toEqual([
      'front',
      'front',
    ]);
  });
});

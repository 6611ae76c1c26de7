import { createTestServices } from '../../test/helpers/createTestServices';
import {
  expectCountingSignal,
  flushPromises,
  getSavedClip,
  getSession,
  listBufferPaths,
  startIdleRuntime,
  startRecordingRuntime,
} from '../../test/helpers/recordingHelpers';
import { startTestRuntime, type TestRuntime } from '../../test/helpers/startTestRuntime';
import type { PermissionName } from '../permissions/PermissionService';

const MINUTE_MS = 60_000;

async function startWithPrompt(name: PermissionName, promptAnswer: 'granted' | 'denied') {
  const services = await createTestServices();
  services.permissionService.statuses[name] = 'undetermined';
  services.permissionService.promptAnswer = promptAnswer;
  return startTestRuntime({ services, isPremium: true });
}

function getBufferedMs(runtime: TestRuntime): number {
  return runtime.recording.liveStore.getState().bufferedMs;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('start', () => {
  it('shows recording only once samples arrive', async () => {
    const runtime = await startIdleRuntime();

    await runtime.commands.startCapture('screen');
    expect(getSession(runtime)).toMatchObject({ state: 'idle', isStarting: true });

    runtime.services.microphone.emitSeconds(0.1);
    expect(getSession(runtime)).toMatchObject({ state: 'recording', isStarting: false });
  });

  it('starts the microphone once for overlapping triggers', async () => {
    const { commands, services } = await startIdleRuntime();

    const results = await Promise.all([
      commands.startCapture('screen'),
      commands.startCapture('watch'),
    ]);

    expect(results).toEqual([{ status: 'started' }, { status: 'alreadyRecording' }]);
    expect(services.microphone.startCount).toBe(1);
  });

  it('is refused without the microphone permission', async () => {
    const { commands, services } = await startWithPrompt('microphone', 'denied');

    const result = await commands.startCapture('screen');

    expect(result).toEqual({ status: 'permissionDenied', permission: 'microphone' });
    expect(services.microphone.startCount).toBe(0);
  });

  it('asks once for the notification permission, and records after a denial', async () => {
    const { commands, services } = await startWithPrompt('notifications', 'denied');
    const requestPermission = jest.spyOn(services.permissionService, 'requestPermission');

    expect(await commands.startCapture('screen')).toEqual({ status: 'started' });
    await commands.stopCapture();
    await commands.startCapture('screen');

    expect(requestPermission.mock.calls).toEqual([['notifications']]);
  });

  it('reports a refusal as an event', async () => {
    const { commands, services } = await startIdleRuntime();
    const listener = jest.fn();
    commands.addEventListener(listener);
    services.fileStore.setFreeBytes(1e6);

    await commands.startCapture('voice');

    expect(listener.mock.calls).toEqual([
      [{ type: 'startRefused', trigger: 'voice', result: { status: 'insufficientStorage' } }],
    ]);
  });

  it('tells playback before the microphone starts and after it stops', async () => {
    const { commands, services, playback } = await startIdleRuntime();
    const calls: object[] = [];
    jest.spyOn(playback, 'setCaptureActive').mockImplementation((isActive) => {
      calls.push({ isActive, isStreaming: services.microphone.isStreaming });
    });

    await commands.startCapture('screen');
    await commands.stopCapture();

    expect(calls).toEqual([
      { isActive: true, isStreaming: false },
      { isActive: false, isStreaming: false },
    ]);
  });
});

describe('stop', () => {
  it('releases the microphone and keeps the buffer', async () => {
    const runtime = await startRecordingRuntime(20);

    await runtime.commands.stopCapture();

    expect(getSession(runtime)).toMatchObject({ state: 'idle', hasBuffer: true });
    expect(runtime.services.microphone.isStreaming).toBe(false);
  });

  it('lets the next start replace the buffer', async () => {
    const runtime = await startRecordingRuntime(45);
    await runtime.commands.stopCapture();

    await runtime.commands.startCapture('screen');
    runtime.services.microphone.emitSeconds(3);
    await flushPromises();

    expect(getBufferedMs(runtime)).toBe(3000);
    expect(listBufferPaths(runtime)).toHaveLength(1);
  });

  it('keeps the buffer when the next start fails', async () => {
    const runtime = await startRecordingRuntime(45);
    await runtime.commands.stopCapture();
    runtime.services.microphone.isUnavailable = true;

    expect(await runtime.commands.startCapture('screen')).toEqual({
      status: 'microphoneUnavailable',
    });
    expect(getBufferedMs(runtime)).toBe(45_000);
  });

  it('answers notRecording while idle, as a marker does', async () => {
    const { commands } = await startIdleRuntime();

    expect(await commands.stopCapture()).toEqual({ status: 'notRecording' });
    expect(await commands.addMarker()).toEqual({ status: 'notRecording' });
  });
});

describe('an interruption', () => {
  it('lasts after the call has ended', async () => {
    const runtime = await startRecordingRuntime(20);

    runtime.services.microphone.emitInterruption('call');
    runtime.services.microphone.emitInterruptionEnd();
    await flushPromises();

    expect(getSession(runtime)).toMatchObject({
      state: 'interrupted',
      interruptionReason: 'call',
      isStarting: false,
    });
  });

  it('resumes the same buffer, with a marker at the discontinuity', async () => {
    const { commands, services, clips } = await startRecordingRuntime(12.5);
    services.microphone.emitInterruption('call');

    expect(await commands.startCapture('watch')).toEqual({ status: 'resumed' });
    services.microphone.emitSeconds(5);

    const clip = getSavedClip(await commands.saveClip('screen'));
    expect(await clips.listMarkers(clip.id)).toMatchObject([
      { offsetMs: 12_500, label: 'Resumed' },
    ]);
  });

  it('does not age the buffer while it records', async () => {
    const { commands, services } = await startRecordingRuntime(20);
    jest.advanceTimersByTime(60 * MINUTE_MS);
    services.microphone.emitInterruption('call');
    jest.advanceTimersByTime(15 * MINUTE_MS);

    expect(await commands.startCapture('screen')).toEqual({ status: 'resumed' });
  });
});

describe('after more than 15 minutes of interruption', () => {
  async function startStaleRuntime() {
    const runtime = await startRecordingRuntime(100);
    runtime.services.microphone.emitInterruption('call');
    jest.advanceTimersByTime(15 * MINUTE_MS + 1);
    return runtime;
  }

  it('asks what to do with the buffer', async () => {
    const { commands } = await startStaleRuntime();

    expect(await commands.startCapture('screen')).toEqual({ status: 'needsBufferDecision' });
  });

  it('counts from the first interruption when a resume delivered nothing', async () => {
    const { commands, services } = await startRecordingRuntime(100);
    services.microphone.emitInterruption('call');
    jest.advanceTimersByTime(10 * MINUTE_MS);
    await commands.startCapture('screen');
    services.microphone.emitInterruption('noSignal');
    jest.advanceTimersByTime(6 * MINUTE_MS);

    expect(await commands.startCapture('screen')).toEqual({ status: 'needsBufferDecision' });
  });

  it('saves the whole old buffer and starts a new one', async () => {
    const runtime = await startStaleRuntime();

    await runtime.commands.startCapture('screen', { staleBuffer: 'save' });
    runtime.services.microphone.emitSeconds(2);
    await flushPromises();

    const [clip] = await runtime.clips.listClips();
    expectCountingSignal(runtime, clip.filePath, { startFrame: 0, endFrame: 10_000 });
    expect(getBufferedMs(runtime)).toBe(2000);
  });

  it('keeps the old buffer when it cannot be saved', async () => {
    const runtime = await startStaleRuntime();
    runtime.services.fileStore.setFreeBytes(40e6);

    const result = await runtime.commands.startCapture('screen', { staleBuffer: 'save' });

    expect(result).toEqual({ status: 'insufficientStorage' });
    expect(getBufferedMs(runtime)).toBe(100_000);
  });

  it('discards the old buffer on request', async () => {
    const runtime = await startStaleRuntime();

    const result = await runtime.commands.startCapture('screen', { staleBuffer: 'discard' });

    expect(result).toEqual({ status: 'started' });
    expect(listBufferPaths(runtime)).toEqual([]);
  });
});

describe('a mode switch', () => {
  it('asks first when there is a buffer', async () => {
    const runtime = await startRecordingRuntime(20);

    expect(await runtime.commands.switchMode('video')).toEqual({ status: 'needsConfirmation' });
    expect(getSession(runtime)).toMatchObject({ state: 'recording', mode: 'audio' });
  });

  it('continues recording into a new buffer once confirmed', async () => {
    const runtime = await startRecordingRuntime(20);

    await runtime.commands.switchMode('video', { discardsBuffer: true });
    runtime.services.microphone.emitSeconds(1);

    expect(getSession(runtime)).toMatchObject({ state: 'recording', mode: 'video' });
    expect(getBufferedMs(runtime)).toBe(1000);
  });

  it('needs Premium for video', async () => {
    const { commands } = await startIdleRuntime({ isPremium: false });

    expect(await commands.switchMode('video')).toEqual({
      status: 'premiumRequired',
      feature: 'video',
    });
  });

  it('needs the camera permission for video', async () => {
    const { commands } = await startWithPrompt('camera', 'denied');

    expect(await commands.switchMode('video')).toEqual({
      status: 'permissionDenied',
      permission: 'camera',
    });
  });

  it('follows the default mode, and returns to audio after a refund', async () => {
    const runtime = await startIdleRuntime();

    await runtime.settings.updateSettings({ defaultMode: 'video' });
    expect(getSession(runtime).mode).toBe('video');

    await runtime.entitlement.saveEntitlement({
      premium: false,
      verifiedAt: new Date().toISOString(),
    });
    expect(getSession(runtime).mode).toBe('audio');
  });
});
